import type {Firestore} from 'firebase-admin/firestore';

import {fetchAll} from '@server/db/collection';
import {ledgerCollection} from '@server/db/money.collections';

/** The wallet's balance in paise just before `time`. */
export async function fetchBalanceBefore(
  db: Firestore,
  userId: string,
  time: number,
): Promise<number> {
  // The entries of one commit share `at`, so `seq` breaks the tie.
  const [entry] = await fetchAll(
    ledgerCollection(db)
      .where('user_id', '==', userId)
      .where('at', '<', time)
      .orderBy('at', 'desc')
      .orderBy('seq', 'desc')
      .limit(1),
  );
  return entry?.balance_after_paise ?? 0;
}
