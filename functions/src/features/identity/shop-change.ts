import {canOverrule, hasShopChanged} from '@contract';
import {recordAudit} from '@server/access/audit';
import {assertCanDecideKyc} from '@server/access/authorize';
import type {Handler} from '@server/access/handlers';
import {NO_KYC_PHOTOS, replaceKycPhotos} from '@server/access/kyc-photos';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';

export const requestShopChange: Handler<'requestShopChange'> = (
  context,
  {photo_id},
) =>
  commitAtomically(context, async commit => {
    const userRef = usersCollection(context.db).doc(context.caller.id);
    const user = await commit.getExisting(userRef);
    if (user.kyc_status !== 'approved') throw new Refusal('kyc_required');
    await replaceKycPhotos(commit, user, {shop_photo_id: photo_id ?? null});
    if (!hasShopChanged(user)) throw new Refusal('already_decided');

    commit.update(userRef, {
      shop_change_status: 'pending',
      is_shop_change_for_admin: !canOverrule(
        'distributor',
        user.kyc_decided_by_role,
      ),
      kyc_reason: null,
      kyc_submitted_at: commit.now,
    });
  });

export const rejectShopChange: Handler<'rejectShopChange'> = (
  context,
  {user_id, reason},
) =>
  commitAtomically(context, async commit => {
    const {caller} = context;
    const userRef = usersCollection(context.db).doc(user_id);
    const user = await commit.getExisting(userRef);
    assertCanDecideKyc(caller, user);
    if (user.shop_change_status === 'rejected') return;
    if (user.shop_change_status !== 'pending')
      throw new Refusal('already_decided');

    await replaceKycPhotos(commit, user, NO_KYC_PHOTOS);
    commit.update(userRef, {
      shop_change_status: 'rejected',
      kyc_reason: reason,
    });
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'rejectShopChange',
      user_id,
      reason,
    });
  });
