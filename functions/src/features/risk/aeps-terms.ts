import {getAepsDailyLimit, type User} from '@contract';
import {needsAepsApproval} from '@server/access/aeps-approval';
import {recordAudit} from '@server/access/audit';
import {assertManages} from '@server/access/authorize';
import type {Handler} from '@server/access/handlers';
import {getRiskAlertRef, raiseRiskAlert} from '@server/access/risk-alerts';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';

/** Applies `changes` to the agent with `userId`, and returns the agent as they were. */
async function updateAgent(
  commit: Commit,
  admin: User,
  userId: string,
  changes: Partial<User>,
): Promise<User> {
  const ref = usersCollection(commit.db).doc(userId);
  const agent = await commit.getExisting(ref);
  assertManages(admin, agent);
  if (agent.role === 'admin') throw new Refusal('forbidden');
  commit.update(ref, changes);
  return agent;
}

export const setAepsDailyLimit: Handler<'setAepsDailyLimit'> = (
  context,
  {user_id, limit_paise, reason},
) =>
  commitAtomically(context, async commit => {
    const changes = {aeps_daily_limit_paise: limit_paise};
    const agent = await updateAgent(commit, context.caller, user_id, changes);
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'setAepsDailyLimit',
      user_id,
      reason,
      details: changes,
      previous: {aeps_daily_limit_paise: getAepsDailyLimit(agent)},
    });
  });

export const requestAepsApproval: Handler<
  'requestAepsApproval'
> = async context => {
  const userId = context.caller.id;
  if (!(await needsAepsApproval(context))) return;
  await commitAtomically(context, commit =>
    raiseRiskAlert(commit, {
      kind: 'aeps_idle',
      subject: userId,
      user_ids: [userId],
    }),
  );
};

export const approveAeps: Handler<'approveAeps'> = (
  context,
  {user_id, reason},
) =>
  commitAtomically(context, async commit => {
    await updateAgent(commit, context.caller, user_id, {
      aeps_approved_at: commit.now,
    });
    const requestRef = getRiskAlertRef(commit.db, 'aeps_idle', user_id);
    if (await commit.get(requestRef))
      commit.update(requestRef, {status: 'closed'});
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'approveAeps',
      user_id,
      reason,
    });
  });
