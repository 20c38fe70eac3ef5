import type {DeletionBlocker} from '@contract';
import {closeAccount} from '@server/access/close-account';
import type {Secrets} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {deletionsCollection} from '@server/db/identity.collections';
import {readWallet, updateWallet} from '@server/money/journal/wallet';

import {listBlockers} from './blockers';

/** Ends the closing of an account, if it is closing. The user is shown `blocker` as the cause. */
export async function reopenAccount(
  commit: Commit,
  userId: string,
  blocker: DeletionBlocker | null,
): Promise<void> {
  const userRef = usersCollection(commit.db).doc(userId);
  const deletionRef = deletionsCollection(commit.db).doc(userId);
  const wallet = await readWallet(commit, userId);
  if (wallet.closure === 'closed') throw new Refusal('session_ended');
  await commit.preload(userRef, deletionRef);
  commit.update(userRef, {deletion_blocker: blocker});
  commit.delete(deletionRef);
  updateWallet(commit, wallet, {closure: null});
}

export interface ClosingOutcome {
  /** False if the account was reopened. */
  isClosed: boolean;
  /** The mobile before the account was anonymised. */
  mobile: string;
}

/**
 * Closes a closing account once nothing is open or in review; until then it returns `null`.
 * A blocker that arose meanwhile, such as a rejected payout's refund, reopens the account.
 */
export async function finishClosing(
  commit: Commit,
  secrets: Secrets,
  userId: string,
): Promise<ClosingOutcome | null> {
  const wallet = await readWallet(commit, userId);
  if (wallet.closure !== 'closing' || wallet.open_item_count > 0) return null;

  const user = await commit.getExisting(usersCollection(commit.db).doc(userId));
  const [blocker] = await listBlockers(commit, user);
  if (blocker) await reopenAccount(commit, userId, blocker);
  else await closeAccount(commit, secrets, user);
  return {isClosed: !blocker, mobile: user.mobile};
}
