import {
  buildUserSearchTokens,
  createKycApproval,
  hasKycEvidence,
  hasShopChanged,
  isSameShop,
} from '@contract';
import {claimPan, retainPanRestriction} from '@server/access/agent-pans';
import {recordAudit} from '@server/access/audit';
import {assertCanDecideKyc} from '@server/access/authorize';
import type {Handler} from '@server/access/handlers';
import {NO_KYC_PHOTOS, replaceKycPhotos} from '@server/access/kyc-photos';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';

import {hasSameDetails} from './same-details';

export const decideKyc: Handler<'decideKyc'> = (
  context,
  {user_id, decision, reason, reviewed_shop},
) =>
  commitAtomically(context, async commit => {
    const {caller} = context;
    const userRef = usersCollection(context.db).doc(user_id);
    const user = await commit.getExisting(userRef);
    assertCanDecideKyc(caller, user);

    const isApproval = decision === 'approved';
    const hasShopChange =
      hasShopChanged(user) || user.shop_change_status === 'pending';
    const isRepeat =
      user.kyc_status === decision && user.kyc_decided_by_role === caller.role;
    if (isRepeat && !(isApproval && hasShopChange)) return;

    if (isApproval) {
      if (reviewed_shop && !isSameShop(reviewed_shop, user))
        throw new Refusal('details_changed');
      if (user.kyc_status !== 'approved')
        await claimPan(commit, context.secrets, user, caller);
      if (!reason && !hasKycEvidence(user))
        throw new Refusal('kyc_evidence_missing');
      commit.update(userRef, {
        kyc_approval: createKycApproval(user, commit.now),
      });
    }
    await replaceKycPhotos(commit, user, NO_KYC_PHOTOS);
    commit.update(userRef, {
      kyc_status: decision,
      kyc_reason: decision === 'rejected' ? reason : null,
      kyc_decided_by_role: caller.role,
      shop_change_status: null,
    });
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'decideKyc',
      user_id,
      reason,
      details: isApproval
        ? {
            decision,
            kyc_evidence: hasKycEvidence(user) ? 'photos' : 'in_person',
          }
        : {decision},
      previous: {decision: user.kyc_status},
    });
  });

export const resubmitKyc: Handler<'resubmitKyc'> = (context, details) =>
  commitAtomically(context, async commit => {
    const userRef = usersCollection(context.db).doc(context.caller.id);
    const user = await commit.getExisting(userRef);
    if (user.status !== 'active') throw new Refusal('session_ended');
    if (user.kyc_status === 'approved') throw new Refusal('already_decided');
    if (user.kyc_status === 'pending') {
      if (hasSameDetails(user, details)) return;
      throw new Refusal('kyc_under_review');
    }

    if (details.pan !== user.pan)
      await retainPanRestriction(commit, context.secrets, user);
    commit.update(userRef, {
      ...details,
      search_tokens: buildUserSearchTokens({...user, ...details}),
      kyc_status: 'pending',
      kyc_reason: null,
      kyc_submitted_at: commit.now,
      // After an admin's rejection, the resubmission is also an admin's to decide.
      kyc_decided_by_role:
        user.kyc_decided_by_role === 'admin' ? 'admin' : null,
    });
  });
