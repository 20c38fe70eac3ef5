import type {DocumentReference} from 'firebase-admin/firestore';

import {getTransactionId, type Transaction} from '@contract';
import {Refusal} from '@server/core/refusal';
import {transactionsCollection} from '@server/db/collections';

import type {CallContext} from './handlers';

/** Refuses with `not_found` unless `transactionId` belongs to the caller. */
export function getOwnTransactionRef(
  {db, caller}: CallContext,
  transactionId: string,
): DocumentReference<Transaction> {
  if (!transactionId.startsWith(getTransactionId(caller.id, '')))
    throw new Refusal('not_found');
  return transactionsCollection(db).doc(transactionId);
}
