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
  type SubmittableOrder,
} from '@server/money/payments/execute';
import {
  fetchServiceTerms,
  type ServiceTerms,
} from '@server/money/payments/service-terms';
import {requirePartner} from '@server/partners/lookup';

import {resolveAccount} from './account';
import {listReservationRefs, reserveBillPayment} from './attempts';
import {createConfirmation} from './confirmations';

/** The caller's own unexpired fetch of the account with `accountDigest`. */
async function readFetchedBill(
  {db, caller, clock}: CallContext,
  billId: string,
  accountDigest: string,
): Promise<StoredBill> {
  const bill = (await fetchedBillsCollection(db).doc(billId).get()).data();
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
  const {biller, details, request, customerNumber, digest, accountId} =
    await resolveAccount(context, input);
  const bill = input.bill_id
    ? await readFetchedBill(context, input.bill_id, digest)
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

export const payBill: PrefetchingHandler<'payBill', ServiceTerms> = {
  prefetch: ({db}) => fetchServiceTerms(db, 'bill'),

  async handle(context, input, terms) {
    const transaction = await executeTransaction(context, {
      service: 'bill',
      clientRef: input.client_ref,
      businessFields: [
        input.biller_id,
        input.values,
        input.bill_id ?? null,
        input.amount_paise,
      ],
      terms,
      prepareOrder: () =>
        prepareBillOrder(
          context,
          input,
          input.save_account ? 'create' : 'none',
        ),
    });
    return {transaction};
  },
};
