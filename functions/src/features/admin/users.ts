import {createActivation, isPromotable} from '@contract';
import {recordAudit} from '@server/access/audit';
import {saveAuthUser} from '@server/access/auth-user';
import {assertManages} from '@server/access/authorize';
import type {Handler} from '@server/access/handlers';
import {
  issueReferralCode,
  resolveParentId,
} from '@server/access/referral-codes';
import {updateUserAndEndSessions} from '@server/access/sessions';
import {generateCode} from '@server/core/crypto';
import {Refusal} from '@server/core/refusal';
import {fetchExisting} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';

const RANDOM_PASSWORD_LENGTH = 40;

/** The network has two levels, so a new distributor leaves their own distributor's downline. */
export const promoteToDistributor: Handler<'promoteToDistributor'> = (
  context,
  {user_id, reason},
) =>
  commitAtomically(context, async commit => {
    const userRef = usersCollection(commit.db).doc(user_id);
    const user = await commit.getExisting(userRef);
    if (!isPromotable(user)) throw new Refusal('not_promotable');

    commit.update(userRef, {
      role: 'distributor',
      referral_code: issueReferralCode(commit, user_id),
      parent_id: null,
    });
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'promoteToDistributor',
      user_id,
      reason,
      details: {role: 'distributor', parent_id: null},
      previous: {role: user.role, parent_id: user.parent_id},
    });
  });

/** A pending top-up keeps its `approver_id`, because that distributor was paid. */
export const moveRetailer: Handler<'moveRetailer'> = (
  context,
  {user_id, referral_code, reason},
) =>
  commitAtomically(context, async commit => {
    const userRef = usersCollection(commit.db).doc(user_id);
    const user = await commit.getExisting(userRef);
    assertManages(context.caller, user);
    if (user.role !== 'retailer') throw new Refusal('forbidden');

    const parentId = await resolveParentId(commit.db, referral_code);
    if (parentId === user.parent_id) return;
    commit.update(userRef, {parent_id: parentId});
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'moveRetailer',
      user_id,
      reason,
      details: {parent_id: parentId},
      previous: {parent_id: user.parent_id},
    });
  });

/** Leaves `locked_until` and `pin_fail_count` unchanged, so a running lock continues. */
export const resetCredentials: Handler<'resetCredentials'> = async (
  context,
  {user_id, reason},
) => {
  const {caller, db} = context;
  const user = await fetchExisting(usersCollection(db).doc(user_id));
  assertManages(caller, user);

  // The password goes first: once `pin_hash` is null, a password alone can set a PIN.
  await saveAuthUser(context, user, generateCode(RANDOM_PASSWORD_LENGTH));
  await updateUserAndEndSessions(context, user_id, (_current, commit) => {
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'resetCredentials',
      user_id,
      reason,
    });
    return {
      pin_hash: null,
      activation: createActivation('reset', commit.now),
      recovered_at: commit.now,
    };
  });
};
