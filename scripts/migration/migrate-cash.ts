import type {DocumentReference} from 'firebase-admin/firestore';

import {
  getExpectedCashPaise,
  getMigratedCashFields,
  type Transaction,
} from '@contract';
import type {Commit} from '@server/db/commit';
import {addDayCash} from '@server/money/cash/day-cash';

/** Gives a transaction its cash record, and adds that cash to the days on which it moved. */
export async function migrateCash(
  commit: Commit,
  ref: DocumentReference<Transaction>,
): Promise<void> {
  const transaction = await commit.getExisting(ref);
  const fields = getMigratedCashFields(transaction);
  commit.update(ref, fields);
  if (fields.cash_paise === null || fields.cash_at === null) return;

  const userId = transaction.user_id;
  const addCash = (at: number, changePaise: number) =>
    addDayCash(commit, {userId, at, changePaise, operation: 'record'});
  const collectedPaise =
    transaction.status === 'failed'
      ? Math.max(0, fields.cash_paise)
      : getExpectedCashPaise(transaction, 'pending');
  addCash(transaction.created_at, collectedPaise);
  addCash(fields.cash_at, fields.cash_paise - collectedPaise);
}
