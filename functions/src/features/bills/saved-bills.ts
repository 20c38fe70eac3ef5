import type {Handler, PrefetchingHandler} from '@server/access/handlers';
import {runWithSavedDetails} from '@server/access/saved-accounts';
import {
  executeTransaction,
  type PrefetchedOrder,
  prefetchOrder,
} from '@server/money/payments/execute';

import {resolveAccount} from './account';
import {fetchAccountBill} from './fetch-bill';
import {fetchAccountHistory} from './get-bill-history';
import {prepareBillOrder} from './pay-bill';

export const fetchSavedBill: Handler<'fetchSavedBill'> = (
  context,
  {account_id},
) =>
  runWithSavedDetails(context, 'bill', account_id, async details => {
    const account = await resolveAccount(context, details);
    const {biller} = account;
    if (biller.fetch_mode === 'unsupported') {
      const history = await fetchAccountHistory(context, account);
      return {payable: {biller, bill: null, history}};
    }
    const result = await fetchAccountBill(context, account);
    return {payable: result.bill ? {biller, ...result} : null};
  });

export const paySavedBill: PrefetchingHandler<'paySavedBill', PrefetchedOrder> =
  {
    prefetch: (context, input) =>
      prefetchOrder(
        context,
        'bill',
        runWithSavedDetails(context, 'bill', input.account_id, details =>
          prepareBillOrder(context, {...input, ...details}, 'refresh'),
        ),
      ),

    async handle(context, input, prefetched) {
      const transaction = await executeTransaction(context, {
        service: 'bill',
        clientRef: input.client_ref,
        businessFields: [
          input.account_id,
          input.bill_id ?? null,
          input.amount_paise,
        ],
        ...prefetched,
      });
      return {transaction};
    },
  };
