import type {Firestore} from 'firebase-admin/firestore';

import {type LedgerEntry, toParty} from '@contract';
import {updateDocuments} from '@server/db/bulk-writes';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {ledgerCollection} from '@server/db/money.collections';

export type Counterparty = Pick<LedgerEntry, 'party_id' | 'party'>;

/** The ledger fields that name `userId` as the other party; none without a user. */
export async function readCounterparty(
  commit: Commit,
  userId: string | undefined,
): Promise<Counterparty> {
  if (!userId) return {};
  const user = await commit.getExisting(usersCollection(commit.db).doc(userId));
  return {party_id: userId, party: toParty(user)};
}

/** Removes the names of `userId` from other agents' ledger rows. */
export function eraseCounterparty(
  db: Firestore,
  userId: string,
): Promise<void> {
  return updateDocuments(
    ledgerCollection(db).where('party_id', '==', userId),
    () => ({party: null}),
  );
}
