import type {User} from '@contract';
import type {Secrets} from '@server/core/dependencies';
import {mobilesCollection, usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {deletionsCollection} from '@server/db/identity.collections';
import {readWallet, updateWallet} from '@server/money/journal/wallet';
import {retainDeductee} from '@server/money/tax/deductees';

import {retainPanRestriction} from './agent-pans';
import {NO_KYC_PHOTOS} from './kyc-photos';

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
  kyc_approval: null,
  shop_change_status: null,
  has_shared_pan: false,
  activation: null,
  pin_hash: null,
  enrolments: {},
  ...NO_KYC_PHOTOS,
};

/** Anonymises `user`, whom `commit` has read, frees their mobile, and schedules the erasure of their records. */
export async function closeAccount(
  commit: Commit,
  secrets: Secrets,
  user: User,
): Promise<void> {
  const {db} = commit;
  const mobileRef = mobilesCollection(db).doc(user.mobile);
  const deletionRef = deletionsCollection(db).doc(user.id);
  await commit.preload(mobileRef, deletionRef);

  await retainPanRestriction(commit, secrets, user);
  commit.delete(mobileRef);
  commit.update(usersCollection(db).doc(user.id), {
    ...ANONYMISED_USER_FIELDS,
    pin_epoch: user.pin_epoch + 1,
    sessions_revoked_at: commit.now,
  });
  commit.set(deletionRef, {
    user_id: user.id,
    client_ref: (await commit.get(deletionRef))?.client_ref ?? null,
    stage: 'erasing',
    stage_started_at: commit.now,
  });
  const wallet = await readWallet(commit, user.id);
  retainDeductee(commit, user, wallet);
  updateWallet(commit, wallet, {closure: 'closed'});
}
