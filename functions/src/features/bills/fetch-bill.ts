import {randomUUID} from 'node:crypto';

import {
  type Biller,
  type CallResult,
  daySchema,
  type FetchedBill,
  MINUTE_MS,
} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {computeKeyedHash} from '@server/core/crypto';
import {Refusal} from '@server/core/refusal';
import {
  fetchedBillsCollection,
  type StoredBill,
} from '@server/db/bills.collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {sanitizePartnerText} from '@server/money/payments/payload';
import type {PartnerBill} from '@server/partners/bills.partner';
import {requirePartner, runLookup} from '@server/partners/lookup';

import {resolveAccount, type ResolvedAccount} from './account';
import {readBillHistory} from './attempts';

const FETCH_LIFETIME_MS = 15 * MINUTE_MS;

function toFetchedBill(bill: PartnerBill, biller: Biller): FetchedBill {
  return {
    id: randomUUID(),
    customer_name: sanitizePartnerText(bill.customerName ?? '') || null,
    bill_number: sanitizePartnerText(bill.billNumber ?? '') || null,
    due_paise: bill.duePaise,
    due_date: daySchema.safeParse(bill.dueDate).data ?? null,
    amount_rule: bill.amountRule ?? biller.amount_rule,
  };
}

export async function fetchAccountBill(
  context: CallContext,
  {biller, request, digest, accountId}: ResolvedAccount,
): Promise<CallResult<'fetchBill'>> {
  const partner = requirePartner(context.partners.bills);
  if (biller.fetch_mode === 'unsupported')
    throw new Refusal('bill_fetch_unsupported');

  const outcome = await runLookup('bills.fetchBill', () =>
    partner.fetchBill(request),
  );
  if (outcome.status === 'unknown_account')
    throw new Refusal('bill_account_unknown');
  if (outcome.status === 'nothing_due' || outcome.bill.duePaise <= 0)
    return {bill: null};

  const bill = toFetchedBill(outcome.bill, biller);
  const expiresAt = context.clock.now() + FETCH_LIFETIME_MS;
  const stored: StoredBill = {
    ...bill,
    user_id: context.caller.id,
    account_digest: digest,
    claim_id: computeKeyedHash(context.secrets, 'bill-claim', [
      digest,
      bill.bill_number,
      bill.due_date,
      bill.due_paise,
    ]),
    fetch_reference: outcome.bill.fetchReference,
    is_single_use: outcome.bill.isSingleUse ?? false,
    transaction_id: null,
    expires_at: expiresAt,
    delete_at: new Date(expiresAt),
  };
  return commitAtomically(context, async commit => {
    const history = await readBillHistory(commit, {
      userId: context.caller.id,
      accountId,
      bill: stored,
    });
    commit.set(fetchedBillsCollection(commit.db).doc(bill.id), stored);
    return {bill, history};
  });
}

export const fetchBill: Handler<'fetchBill'> = async (context, input) =>
  fetchAccountBill(context, await resolveAccount(context, input));
