import {
  type BooksViolation,
  getDailyTotalsId,
  getIstDayStart,
  istDay,
  type Transaction,
} from '@contract';
import {transactionsCollection} from '@server/db/collections';
import {dailyTotalsCollection} from '@server/db/money.collections';

import {checkLedger} from './check-ledger';
import {type EntrySummary, hasExpectedEntries} from './expected-entries';
import {
  addStoredTotals,
  countTransaction,
  listDifferingDays,
  type TotalsByKey,
} from './recount';
import type {Snapshot} from './snapshot';

/** The first IST day with a transaction that was created or settled from `changedSince`. */
async function findFirstChangedDay(
  snapshot: Snapshot,
  userId: string,
  changedSince: number,
): Promise<string> {
  let earliestAt = changedSince;
  if (changedSince > 0) {
    const settledQuery = transactionsCollection(snapshot.db)
      .where('user_id', '==', userId)
      .where('settled_at', '>=', changedSince)
      .orderBy('settled_at');
    for await (const {created_at} of snapshot.iterate(settledQuery))
      earliestAt = Math.min(earliestAt, created_at);
  }
  return istDay(earliestAt);
}

/** Checks one user's ledger, transactions and daily totals, passing each checked transaction to `onTransaction`. */
export async function checkWallet(
  snapshot: Snapshot,
  userId: string,
  changedSince: number,
  onTransaction: (transaction: Transaction) => void,
): Promise<BooksViolation[]> {
  const {db} = snapshot;
  const firstDay = await findFirstChangedDay(snapshot, userId, changedSince);
  const startAt = getIstDayStart(firstDay);

  const entriesByTransaction = new Map<string, EntrySummary[]>();
  const violations = await checkLedger(
    snapshot,
    userId,
    startAt,
    ({ref_type, ref_id, reason, type, amount_paise, at}) => {
      if (ref_type !== 'transaction') return;
      entriesByTransaction.set(ref_id, [
        ...(entriesByTransaction.get(ref_id) ?? []),
        {reason, type, amount_paise, at},
      ]);
    },
  );
  const reportEntries = (transactionId: string) =>
    violations.push({
      kind: 'transaction_entries',
      path: `transactions/${transactionId}`,
    });

  const recounted: TotalsByKey = new Map();
  const transactionsQuery = transactionsCollection(db)
    .where('user_id', '==', userId)
    .where('created_at', '>=', startAt)
    .orderBy('created_at', 'desc');
  for await (const transaction of snapshot.iterate(transactionsQuery)) {
    if (
      !hasExpectedEntries(
        transaction,
        entriesByTransaction.get(transaction.id) ?? [],
      )
    )
      reportEntries(transaction.id);
    entriesByTransaction.delete(transaction.id);
    countTransaction(recounted, transaction);
    onTransaction(transaction);
  }
  // A new entry that is left over has no transaction that was created or settled with it.
  for (const [transactionId, entries] of entriesByTransaction) {
    if (entries.some(({at}) => at >= changedSince))
      reportEntries(transactionId);
  }

  const stored: TotalsByKey = new Map();
  const totalsQuery = dailyTotalsCollection(db)
    .where('user_id', '==', userId)
    .where('day', '>=', firstDay)
    .orderBy('day');
  for await (const dailyTotals of snapshot.iterate(totalsQuery))
    addStoredTotals(stored, dailyTotals);
  for (const day of listDifferingDays(stored, recounted)) {
    violations.push({
      kind: 'daily_totals',
      path: `dailyTotals/${getDailyTotalsId(userId, day)}`,
    });
  }
  return violations;
}
