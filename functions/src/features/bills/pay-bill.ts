import {z} from 'zod';

import {
  computeBillFee,
  createBillAmountSchema,
  type ParsedInput,
} from '@contract';
import type {CallContext, PrefetchingHandler} from '@server/access/handlers';
import {type SaveMode, savePaidAccount} from '@server/access/saved-accounts';
import {encryptText} from '@server/core/encryption';
import {parseInput} from '@server/core/parse-input';
import {Refusal} from '@server/core/refusal';
import {
  fetchedBillsCollection,
  type StoredBill,
} from '@server/db/bills.collections';
import {
  executeTransaction,
  type PrefetchedOrder,
  prefetchOrder,
  type SubmittableOrder,
} from '@server/money/payments/execute';
import {requirePartner} from '@server/partners/lookup';

import {resolveAccount} from './account';
import {listReservationRefs, reserveBillPayment} from './attempts';
import {createConfirmation} from './confirmations';

/** Refuses unless `bill` is the caller's own unexpired fetch of the account with `accountDigest`. */
function requireOwnFetch(
  {caller, clock}: CallContext,
  bill: StoredBill | undefined,
  accountDigest: string,
): StoredBill {
  // The TTL policy deletes expired fetches, so a missing one counts as expired.
  if (!bill || clock.now() >= bill.expires_at)
    throw new Refusal('bill_expired');
  if (bill.user_id !== caller.id || bill.account_digest !== accountDigest)
    throw new Refusal('bill_fetch_required');
  return bill;
}

export async function prepareBillOrder(
  context: CallContext,
  input: ParsedInput<'payBill'>,
  saveMode: SaveMode,
): Promise<SubmittableOrder> {
  const partner = requirePartner(context.partners.bills);
  const [account, billSnapshot] = await Promise.all([
    resolveAccount(context, input),
    input.bill_id &&
      fetchedBillsCollection(context.db).doc(input.bill_id).get(),
  ]);
  const {biller, details, request, customerNumber, digest, accountId} = account;
  const bill = billSnapshot
    ? requireOwnFetch(context, billSnapshot.data(), digest)
    : null;
  if (!bill && biller.fetch_mode === 'mandatory')
    throw new Refusal('bill_fetch_required');
  const {amount_paise} = parseInput(
    z.object({amount_paise: createBillAmountSchema(bill)}),
    input,
  );
  const feePaise = computeBillFee(biller, amount_paise);
  if (feePaise !== (input.charge_paise ?? 0))
    throw new Refusal('bill_fee_changed', {charge_paise: feePaise});
  const needsConfirmation =
    context.partners.sms !== undefined && !partner.sendsConfirmationSms;

  return {
    amountPaise: amount_paise,
    chargePaise: feePaise,
    customerNumber,
    payload: {
      biller_name: biller.name,
      customer_name: bill?.customer_name ?? undefined,
      bill_number: bill?.bill_number ?? undefined,
    },
    preloadRefs: listReservationRefs(context.db, accountId, bill),
    onReserve: async (commit, transaction) => {
      await reserveBillPayment(commit, transaction, {
        accountId,
        billId: bill?.id ?? null,
        confirmedPaidPaise: input.confirmed_paid_paise ?? 0,
      });
      if (needsConfirmation)
        createConfirmation(
          commit,
          transaction,
          encryptText(context.secrets, request.customerMobile),
        );
    },
    submit: moneyRequest =>
      partner.submit({
        ...request,
        ...moneyRequest,
        fetchReference: bill?.fetch_reference ?? null,
        customerName: bill?.customer_name ?? null,
        feePaise,
      }),
    onFirstResult: transaction =>
      savePaidAccount(context, transaction, {
        mode: saveMode,
        service: 'bill',
        identity: accountId,
        details,
        numbers: [customerNumber, details.customer_mobile],
      }),
  };
}

export const payBill: PrefetchingHandler<'payBill', PrefetchedOrder> = {
  prefetch: (context, input) =>
    prefetchOrder(
      context,
      'bill',
      prepareBillOrder(context, input, input.save_account ? 'create' : 'none'),
    ),

  async handle(context, input, prefetched) {
    const transaction = await executeTransaction(context, {
      service: 'bill',
      clientRef: input.client_ref,
      businessFields: [
        input.biller_id,
        input.values,
        input.bill_id ?? null,
        input.amount_paise,
      ],
      ...prefetched,
    });
    return {transaction};
  },
};
