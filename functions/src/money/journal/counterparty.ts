import {type LedgerEntry, toParty} from '@contract';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';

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
