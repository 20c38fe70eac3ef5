import type {Firestore, Query} from 'firebase-admin/firestore';

import type {LedgerEntry} from '@contract';
import {fetchAll} from '@server/db/collection';
import {ledgerCollection} from '@server/db/money.collections';

/** Newest first. The entries of one commit share `at`, so `seq` breaks the tie. */
function queryEntriesBefore(
  db: Firestore,
  userId: string,
  endTime: number,
): Query<LedgerEntry> {
  return ledgerCollection(db)
    .where('user_id', '==', userId)
    .where('at', '<', endTime)
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc');
}

/** The wallet's balance in paise just before `time`. */
export async function fetchBalanceBefore(
  db: Firestore,
  userId: string,
  time: number,
): Promise<number> {
  const [entry] = await fetchAll(queryEntriesBefore(db, userId, time).limit(1));
  return entry?.balance_after_paise ?? 0;
}

/** The entries from `startTime` (inclusive) to `endTime` (exclusive), newest first. */
export function fetchEntriesBetween(
  db: Firestore,
  userId: string,
  startTime: number,
  endTime: number,
): Promise<LedgerEntry[]> {
  return fetchAll(
    queryEntriesBefore(db, userId, endTime).where('at', '>=', startTime),
  );
}
