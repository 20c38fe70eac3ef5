import type {Firestore} from 'firebase-admin/firestore';

import type {Transaction} from '@contract';
import {fetchAll} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';

/** The transactions of `userId` that need follow-up, newest first. */
export function fetchUnfinishedTransactions(
  db: Firestore,
  userId: string,
): Promise<Transaction[]> {
  return fetchAll(
    transactionsCollection(db)
      .where('user_id', '==', userId)
      .where('needs_follow_up', '==', true)
      .orderBy('created_at', 'desc'),
  );
}
