import {
  getDailyTotalsId,
  istDay,
  type LedgerEntry,
  type WalletMovement,
  ZERO_TOTALS,
} from '@contract';
import type {Commit} from '@server/db/commit';
import {
  dailyTotalsCollection,
  dayBooksCollection,
} from '@server/db/money.collections';

export function getSignedPaise({
  type,
  amount_paise,
}: Pick<LedgerEntry, 'type' | 'amount_paise'>): number {
  return type === 'credit' ? amount_paise : -amount_paise;
}

export function getWalletMovement({
  reason,
  type,
  ref_type,
}: LedgerEntry): WalletMovement {
  if (reason === 'debt' || reason === 'recovery') return 'adjustment';
  if (ref_type === 'payout') return 'payout';
  if (reason === 'reversal') return type === 'credit' ? 'refund' : 'adjustment';
  if (reason === 'txn') return type === 'credit' ? 'withdrawal' : 'payment';
  return reason;
}

/** Adds a ledger row to the sums of its day, so that Day close need not read the ledger. */
export function addDayMovement(commit: Commit, row: LedgerEntry): void {
  const {user_id, service} = row;
  const day = istDay(row.at);
  const id = getDailyTotalsId(user_id, day);
  const movements = {[getWalletMovement(row)]: getSignedPaise(row)};
  if (service === null) {
    commit.increment(dayBooksCollection(commit.db).doc(id), {movements});
    return;
  }
  // A transaction's commit usually writes this document anyway. If not, the zeros give it its `services`.
  commit.increment(dailyTotalsCollection(commit.db).doc(id), {
    user_id,
    day,
    services: {[service]: {pending: {...ZERO_TOTALS}}},
    movements,
  });
}
