import type {User} from '@contract';
import {mobilesCollection, usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {hasUnsettledEarnings} from '@server/money/earnings/unsettled-earnings';
import {readWallet, updateWallet} from '@server/money/journal/wallet';

import {deletionsCollection} from './deletions.collection';

const ANONYMISED_USER_FIELDS: Partial<User> = {
  status: 'deleted',
  name: '',
  shop_name: '',
  mobile: '',
  email: '',
  pan: '',
  search_tokens: [],
  parent_id: null,
  referral_code: null,
  kyc_reason: null,
  pin_hash: null,
};

/**
 * Closes an account in stage `closing` once nothing is open, and returns whether
 * it did. If money came back, as after a rejected payout, or a debt or earnings arose, the deletion is cancelled.
 */
export async function closeAccountIfSettled(
  commit: Commit,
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
  const mobileRef = mobilesCollection(db).doc(user.mobile);
  await commit.preload(mobileRef);
  commit.delete(mobileRef);
  commit.update(userRef, {
    ...ANONYMISED_USER_FIELDS,
    pin_epoch: user.pin_epoch + 1,
    sessions_revoked_at: commit.now,
  });
  commit.update(deletionRef, {stage: 'erasing', stage_started_at: commit.now});
  updateWallet(commit, wallet, {closure: 'closed'});
  return true;
}
