import type {HolderNameStatus, User} from '@contract';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {
  type NameDecision,
  payoutAccountsCollection,
  type PayoutDestination,
} from '@server/db/wallet.collections';

import {matchHolderName} from './compare-names';

/** The latest decision about this pair of names overrides the comparison. */
export function getNameStatus(
  holderName: string,
  agent: User,
  decisions: NameDecision[] = [],
): HolderNameStatus {
  const latest = decisions
    .filter(
      ({holder_name, agent_name}) =>
        holder_name === holderName && agent_name === agent.name,
    )
    .at(-1);
  if (latest) return latest.decision;
  return matchHolderName(holderName, agent) === 'same'
    ? 'matched'
    : 'unconfirmed';
}

export async function readNameStatus(
  commit: Commit,
  {user_id, holder_name}: PayoutDestination,
): Promise<HolderNameStatus> {
  const agent = await commit.getExisting(
    usersCollection(commit.db).doc(user_id),
  );
  const account = await commit.get(
    payoutAccountsCollection(commit.db).doc(user_id),
  );
  return getNameStatus(holder_name, agent, account?.name_decisions);
}
