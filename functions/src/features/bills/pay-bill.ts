import {z} from 'zod';

import {createBillAmountSchema, type ParsedInput} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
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
import {requirePartner} from '@server/partners/lookup';

import {resolveAccount} from './account';
import {reserveBillPayment} from './attempts';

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

async function prepareBillOrder(
  context: CallContext,
  input: ParsedInput<'payBill'>,
): Promise<SubmittableOrder> {
  const partner = requirePartner(context.partners.bills);
  const {biller, request, digest, accountId} = await resolveAccount(
    context,
    input,
  );
  const bill = input.bill_id
    ? await readFetchedBill(context, input.bill_id, digest)
    : null;
  if (!bill && biller.fetch_mode === 'mandatory')
    throw new Refusal('bill_fetch_required');
  const {amount_paise} = parseInput(
    z.object({amount_paise: createBillAmountSchema(bill)}),
    input,
  );

  return {
    amountPaise: amount_paise,
    customerNumber: request.parameters[0]?.value ?? request.customerMobile,
    payload: {
      biller_name: biller.name,
      customer_name: bill?.customer_name ?? undefined,
      bill_number: bill?.bill_number ?? undefined,
    },
    onReserve: (commit, transaction) =>
      reserveBillPayment(commit, transaction, {
        accountId,
        billId: bill?.id ?? null,
        confirmedPaidPaise: input.confirmed_paid_paise ?? 0,
      }),
    submit: moneyRequest =>
      partner.submit({
        ...request,
        ...moneyRequest,
        fetchReference: bill?.fetch_reference ?? null,
        customerName: bill?.customer_name ?? null,
      }),
  };
}

export const payBill: Handler<'payBill'> = async (context, input) => {
  const transaction = await executeTransaction(context, {
    service: 'bill',
    clientRef: input.client_ref,
    businessFields: [
      input.biller_id,
      input.values,
      input.bill_id ?? null,
      input.amount_paise,
    ],
    prepareOrder: () => prepareBillOrder(context, input),
  });
  return {transaction};
};
