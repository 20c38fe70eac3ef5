import {DAY_MS, isOpenStatus, type Transaction} from '@contract';
import {Refusal} from '@server/core/refusal';
import {
  billClaimsCollection,
  fetchedBillsCollection,
  type StoredBill,
} from '@server/db/bills.collections';
import {transactionsCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {readWallet} from '@server/money/journal/wallet';

/** A biller may keep reporting a paid bill as due for some days. */
const CLAIM_LIFETIME_MS = 7 * DAY_MS;

/** The amount that `transactionId` paid to the biller. Refuses while its outcome is open. */
async function readPaidPaise(
  commit: Commit,
  transactionId: string,
): Promise<number> {
  const transaction = await commit.get(
    transactionsCollection(commit.db).doc(transactionId),
  );
  if (!transaction) return 0;
  if (isOpenStatus(transaction.status) || transaction.in_review)
    throw new Refusal('bill_payment_pending');
  return transaction.status === 'success' ? transaction.amount_paise : 0;
}

async function listClaimedIds(
  commit: Commit,
  bill: StoredBill,
): Promise<string[]> {
  const claim = await commit.get(
    billClaimsCollection(commit.db).doc(bill.claim_id),
  );
  return claim && commit.now < claim.expires_at ? claim.transaction_ids : [];
}

/** Refuses if this fetch was paid, or if any fetch of the bill is pending or was paid in full. */
export async function assertBillUnpaid(
  commit: Commit,
  bill: StoredBill,
): Promise<void> {
  // It refuses until the stored claims have been migrated.
  await readWallet(commit, bill.user_id);
  if (bill.transaction_id) {
    const paidPaise = await readPaidPaise(commit, bill.transaction_id);
    if (paidPaise > 0) throw new Refusal('bill_already_paid');
  }
  for (const transactionId of await listClaimedIds(commit, bill)) {
    const paidPaise = await readPaidPaise(commit, transactionId);
    if (paidPaise >= bill.due_paise) throw new Refusal('bill_already_paid');
  }
}

/** Records `transaction` as the bill's payment, inside the reserve commit. */
export async function claimBill(
  commit: Commit,
  billId: string,
  transaction: Transaction,
): Promise<void> {
  const billRef = fetchedBillsCollection(commit.db).doc(billId);
  const bill = await commit.getExisting(billRef);
  await assertBillUnpaid(commit, bill);

  const expiresAt = commit.now + CLAIM_LIFETIME_MS;
  commit.update(billRef, {transaction_id: transaction.id});
  commit.set(billClaimsCollection(commit.db).doc(bill.claim_id), {
    transaction_ids: [...(await listClaimedIds(commit, bill)), transaction.id],
    expires_at: expiresAt,
    delete_at: new Date(expiresAt),
  });
}
