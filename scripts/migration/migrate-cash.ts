import type {DocumentReference} from 'firebase-admin/firestore';

import {
  getDailyTotalsId,
  getExpectedCashPaise,
  getMigratedCashFields,
  istDay,
  type Transaction,
} from '@contract';
import type {Commit} from '@server/db/commit';
import {dayBooksCollection} from '@server/db/money.collections';

/** Gives a transaction its cash record, and adds that cash to the days on which it moved. */
export async function migrateCash(
  commit: Commit,
  ref: DocumentReference<Transaction>,
): Promise<void> {
  const transaction = await commit.getExisting(ref);
  const fields = getMigratedCashFields(transaction);
  commit.update(ref, fields);
  if (fields.cash_paise === null || fields.cash_at === null) return;

  const addCash = (time: number, changePaise: number) => {
    if (changePaise === 0) return;
    commit.increment(
      dayBooksCollection(commit.db).doc(
        getDailyTotalsId(transaction.user_id, istDay(time)),
      ),
      changePaise > 0
        ? {cash_in_paise: changePaise}
        : {cash_out_paise: -changePaise},
    );
  };
  const collectedPaise =
    transaction.status === 'failed'
      ? Math.max(0, fields.cash_paise)
      : getExpectedCashPaise(transaction, 'pending');
  addCash(transaction.created_at, collectedPaise);
  addCash(fields.cash_at, fields.cash_paise - collectedPaise);
}
