import {buildUserSearchTokens, canOverrule} from '@contract';
import {recordAudit} from '@server/access/audit';
import {assertManages} from '@server/access/authorize';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';

import {hasSameDetails} from './same-details';

export const decideKyc: Handler<'decideKyc'> = (
  context,
  {user_id, decision, reason},
) =>
  commitAtomically(context, async commit => {
    const {caller} = context;
    const userRef = usersCollection(context.db).doc(user_id);
    const user = await commit.getExisting(userRef);
    assertManages(caller, user);
    if (user.role === 'admin') throw new Refusal('forbidden');
    if (!canOverrule(caller.role, user.kyc_decided_by_role))
      throw new Refusal('decided_by_admin');

    const isRepeat =
      user.kyc_status === decision && user.kyc_decided_by_role === caller.role;
    if (isRepeat) return;
    commit.update(userRef, {
      kyc_status: decision,
      kyc_reason: decision === 'rejected' ? reason : null,
      kyc_decided_by_role: caller.role,
    });
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'decideKyc',
      user_id,
      reason,
      details: {decision},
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
