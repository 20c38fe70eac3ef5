import type {Firestore} from 'firebase-admin/firestore';

import {
  type BillHistory,
  DAY_MS,
  isUnsettled,
  type Transaction,
} from '@contract';
import {Refusal} from '@server/core/refusal';
import {
  billAccountsCollection,
  type BillAttempt,
  billClaimsCollection,
  fetchedBillsCollection,
  type StoredBill,
} from '@server/db/bills.collections';
import {transactionsCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {readWallet} from '@server/money/journal/wallet';

import {
  assertPaymentAllowed,
  buildBillHistory,
  type SuccessfulPayment,
} from './bill-history';

const ATTEMPT_LIFETIME_MS = 90 * DAY_MS;

interface BillQuery {
  userId: string;
  accountId: string;
  /** `null` without a fetch. */
  bill: StoredBill | null;
}

async function listAccountAttempts(
  commit: Commit,
  accountId: string,
): Promise<BillAttempt[]> {
  const account = await commit.get(
    billAccountsCollection(commit.db).doc(accountId),
  );
  return (account?.attempts ?? []).filter(
    ({expires_at}) => commit.now < expires_at,
  );
}

async function listMigratedAttempts(
  commit: Commit,
  bill: StoredBill,
): Promise<BillAttempt[]> {
  const claim = await commit.get(
    billClaimsCollection(commit.db).doc(bill.claim_id),
  );
  if (!claim || commit.now >= claim.expires_at) return [];
  return claim.transaction_ids.map(transaction_id => ({
    transaction_id,
    statement: bill,
    expires_at: claim.expires_at,
  }));
}

/** The `attempts` whose status is now `success`, oldest first. Refuses while any is unsettled. */
async function listSuccessfulPayments(
  commit: Commit,
  attempts: BillAttempt[],
): Promise<SuccessfulPayment[]> {
  // A migrated payment can be in both its account and its claim.
  const statementsById = new Map(
    attempts.map(({transaction_id, statement}) => [transaction_id, statement]),
  );
  const getRef = (id: string) => transactionsCollection(commit.db).doc(id);
  await commit.preload(...[...statementsById.keys()].map(getRef));

  const payments: SuccessfulPayment[] = [];
  for (const [id, statement] of statementsById) {
    const transaction = await commit.getExisting(getRef(id));
    if (isUnsettled(transaction)) throw new Refusal('bill_payment_pending');
    const {status, amount_paise, created_at} = transaction;
    if (status === 'success')
      payments.push({amount_paise, paid_at: created_at, statement});
  }
  return payments.sort((left, right) => left.paid_at - right.paid_at);
}

/** What any shop has paid to the account. Refuses if `bill` is paid in full or a payment is pending. */
export async function readBillHistory(
  commit: Commit,
  {userId, accountId, bill}: BillQuery,
): Promise<BillHistory> {
  // It refuses until the stored claims have been migrated.
  await readWallet(commit, userId);
  const attempts = await Promise.all([
    listAccountAttempts(commit, accountId),
    bill ? listMigratedAttempts(commit, bill) : [],
  ]);
  const payments = await listSuccessfulPayments(commit, attempts.flat());
  return buildBillHistory(payments, bill, commit.now);
}

/** Adds `transactionId` to the account's attempts, unless it is already there. */
export async function recordBillAttempt(
  commit: Commit,
  accountId: string,
  transactionId: string,
  bill: StoredBill | null,
): Promise<void> {
  const attempts = await listAccountAttempts(commit, accountId);
  if (attempts.some(({transaction_id}) => transaction_id === transactionId))
    return;
  const expiresAt = commit.now + ATTEMPT_LIFETIME_MS;
  const statement = bill && {
    bill_number: bill.bill_number,
    due_date: bill.due_date,
    due_paise: bill.due_paise,
  };
  commit.set(billAccountsCollection(commit.db).doc(accountId), {
    attempts: [
      ...attempts,
      {transaction_id: transactionId, statement, expires_at: expiresAt},
    ],
    delete_at: new Date(expiresAt),
  });
}

/** Assigns a fetch to `transaction`. Refuses if its previous payment is unsettled or succeeded. */
async function consumeFetch(
  commit: Commit,
  billId: string,
  transaction: Transaction,
): Promise<StoredBill> {
  const billRef = fetchedBillsCollection(commit.db).doc(billId);
  const bill = await commit.getExisting(billRef);
  if (bill.transaction_id) {
    const previous = await commit.getExisting(
      transactionsCollection(commit.db).doc(bill.transaction_id),
    );
    if (isUnsettled(previous)) throw new Refusal('bill_payment_pending');
    if (previous.status === 'success') throw new Refusal('bill_already_paid');
    if (bill.is_single_use) throw new Refusal('bill_fetch_used');
  }
  commit.update(billRef, {transaction_id: transaction.id});
  commit.update(transactionsCollection(commit.db).doc(transaction.id), {
    fetch_reference: bill.fetch_reference,
  });
  return bill;
}

/** For `Commit.preload`, ahead of `reserveBillPayment`. */
export function listReservationRefs(
  db: Firestore,
  accountId: string,
  bill: StoredBill | null,
): {path: string}[] {
  const accountRef = billAccountsCollection(db).doc(accountId);
  if (!bill) return [accountRef];
  return [
    accountRef,
    fetchedBillsCollection(db).doc(bill.id),
    billClaimsCollection(db).doc(bill.claim_id),
  ];
}

interface BillReservation {
  accountId: string;
  billId: string | null;
  confirmedPaidPaise: number;
}

/**
 * Checks and records `transaction` inside its reserve commit. Every payment writes
 * the account's document, so simultaneous ones conflict and the retry sees the other.
 */
export async function reserveBillPayment(
  commit: Commit,
  transaction: Transaction,
  {accountId, billId, confirmedPaidPaise}: BillReservation,
): Promise<void> {
  const bill = billId ? await consumeFetch(commit, billId, transaction) : null;
  const history = await readBillHistory(commit, {
    userId: transaction.user_id,
    accountId,
    bill,
  });
  assertPaymentAllowed(history, transaction.amount_paise, confirmedPaidPaise);
  await recordBillAttempt(commit, accountId, transaction.id, bill);
}
