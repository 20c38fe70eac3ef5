import type {Firestore} from 'firebase-admin/firestore';

import {getCashState, getWalletEffect, type Transaction} from '@contract';
import {fetchAll} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';

export function listUnfinishedTransactions(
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

/** A payment that was refunded late counts until the agent says whether they hold its cash. */
export function mayOweCustomer(transaction: Transaction): boolean {
  const state = getCashState(transaction);
  const isLateRefund =
    transaction.status === 'reversed' &&
    getWalletEffect(transaction.service) === 'debit';
  return state === 'owed_to_customer' || (state === 'unknown' && isLateRefund);
}
