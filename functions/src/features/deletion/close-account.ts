import {closeAccount} from '@server/access/close-account';
import type {Secrets} from '@server/core/dependencies';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {deletionsCollection} from '@server/db/identity.collections';
import {hasUnsettledEarnings} from '@server/money/earnings/unsettled-earnings';
import {readWallet, updateWallet} from '@server/money/journal/wallet';

/**
 * Closes an account in stage `closing` once nothing is open, and returns whether
 * it did. If money came back, as after a rejected payout, or a debt or earnings arose, the deletion is cancelled.
 */
export async function closeAccountIfSettled(
  commit: Commit,
  secrets: Secrets,
  userId: string,
): Promise<boolean> {
  const {db} = commit;
  const deletionRef = deletionsCollection(db).doc(userId);
  const wallet = await readWallet(commit, userId);
  const deletion = await commit.get(deletionRef);
  if (deletion?.stage !== 'closing' || wallet.open_item_count > 0) return false;

  if (
    wallet.balance_paise > 0 ||
    wallet.debt_paise > 0 ||
    (await hasUnsettledEarnings(commit, userId))
  ) {
    updateWallet(commit, wallet, {closure: null});
    commit.delete(deletionRef);
    return false;
  }

  const userRef = usersCollection(db).doc(userId);
  const user = await commit.getExisting(userRef);
  if (user.status === 'deleted') return false;
  await closeAccount(commit, secrets, user);
  return true;
}
