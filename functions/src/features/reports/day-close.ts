import type {Firestore} from 'firebase-admin/firestore';

import {
  DAY_MS,
  type DayClose,
  getIstDayStart,
  getTotalPaise,
  isOpenStatus,
  type LedgerEntry,
  type PendingCash,
  type Transaction,
  TRANSACTION_STATUSES,
  getWalletEffect,
  type WalletMovement,
} from '@contract';
import type {Handler} from '@server/access/handlers';
import {fetchAll} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import {
  fetchBalanceBefore,
  fetchEntriesBetween,
} from '@server/money/journal/ledger-history';

function fetchOpenTransactions(
  db: Firestore,
  userId: string,
  endTime: number,
): Promise<Transaction[]> {
  return fetchAll(
    transactionsCollection(db)
      .where('user_id', '==', userId)
      .where('status', 'in', TRANSACTION_STATUSES.filter(isOpenStatus))
      .where('created_at', '<', endTime)
      .orderBy('created_at', 'desc'),
  );
}

function fetchFollowUps(db: Firestore, userId: string): Promise<Transaction[]> {
  return fetchAll(
    transactionsCollection(db)
      .where('user_id', '==', userId)
      .where('needs_follow_up', '==', true)
      .orderBy('created_at', 'desc'),
  );
}

/** An approved withdrawal or a refunded payment, unless the partner has since contradicted it. */
function isOwedToCustomer({service, status, in_review}: Transaction): boolean {
  if (isOpenStatus(status) || in_review) return false;
  return (
    getWalletEffect(service) === (status === 'success' ? 'credit' : 'debit')
  );
}

function sumOwedCash(followUps: Transaction[], endTime: number): number {
  return followUps
    .filter(isOwedToCustomer)
    .filter(({settled_at}) => settled_at !== null && settled_at < endTime)
    .reduce((sum, transaction) => sum + getTotalPaise(transaction), 0);
}

/** Assigns each of one day's `entries` to exactly one movement, so the movements always add up. */
function sumMovements(
  entries: LedgerEntry[],
  openTransactions: Transaction[],
): DayClose['movements'] {
  const openIds = new Set(openTransactions.map(({id}) => id));
  const sameDayIds = new Set(
    entries.filter(({reason}) => reason === 'txn').map(({ref_id}) => ref_id),
  );
  const getMovement = ({reason, type, ref_id}: LedgerEntry): WalletMovement => {
    if (reason === 'debt' || reason === 'recovery') return 'adjustment';
    if (reason === 'reversal' && type === 'debit') return 'adjustment';
    if (reason === 'reversal')
      return sameDayIds.has(ref_id) ? 'payment' : 'late_refund';
    if (reason !== 'txn') return reason;
    if (type === 'credit') return 'withdrawal';
    return openIds.has(ref_id) ? 'held' : 'payment';
  };

  const movements: DayClose['movements'] = {};
  for (const entry of entries) {
    const movement = getMovement(entry);
    const signedPaise =
      entry.type === 'credit' ? entry.amount_paise : -entry.amount_paise;
    movements[movement] = (movements[movement] ?? 0) + signedPaise;
  }
  return movements;
}

function sumPendingCash(
  openTransactions: Transaction[],
  walletEffect: 'debit' | 'credit',
): PendingCash {
  const amounts = openTransactions
    .filter(({service}) => getWalletEffect(service) === walletEffect)
    .map(getTotalPaise);
  return {
    count: amounts.length,
    total_paise: amounts.reduce((sum, amountPaise) => sum + amountPaise, 0),
  };
}

/**
 * Reads the ledger and not the daily totals: a late result changes the totals of
 * the transaction's own day, but its cash crosses the counter on the day it arrives.
 */
export const getDayClose: Handler<'getDayClose'> = async (
  {db, clock, caller},
  {day},
) => {
  const startTime = getIstDayStart(day);
  const endTime = startTime + DAY_MS;
  const [openingPaise, entries, openTransactions, followUps] =
    await Promise.all([
      fetchBalanceBefore(db, caller.id, startTime),
      fetchEntriesBetween(db, caller.id, startTime, endTime),
      fetchOpenTransactions(db, caller.id, endTime),
      fetchFollowUps(db, caller.id),
    ]);
  return {
    day,
    generated_at: clock.now(),
    opening_paise: openingPaise,
    movements: sumMovements(entries, openTransactions),
    closing_paise: entries[0]?.balance_after_paise ?? openingPaise,
    pending: {
      payments: sumPendingCash(openTransactions, 'debit'),
      withdrawals: sumPendingCash(openTransactions, 'credit'),
    },
    owed_paise: sumOwedCash(followUps, endTime),
  };
};
