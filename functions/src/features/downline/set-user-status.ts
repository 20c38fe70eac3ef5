import {canOverrule, type ParsedInput, type User} from '@contract';
import {retainOtherAdmin} from '@server/access/admins';
import {recordAudit} from '@server/access/audit';
import {assertManages} from '@server/access/authorize';
import type {CallContext, Handler} from '@server/access/handlers';
import {updateUserAndEndSessions} from '@server/access/sessions';
import {Refusal} from '@server/core/refusal';
import {fetchExisting} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';

type StatusInput = ParsedInput<'setUserStatus'>;

function assertCanSetStatus(caller: User, user: User): void {
  assertManages(caller, user);
  if (!canOverrule(caller.role, user.status_set_by_role))
    throw new Refusal('decided_by_admin');
}

function recordStatusAudit(
  commit: Commit,
  caller: User,
  user: User,
  {user_id, status, reason}: StatusInput,
): void {
  recordAudit(commit, {
    actor_id: caller.id,
    action: 'setUserStatus',
    user_id,
    reason,
    details: {status},
    previous: {status: user.status},
  });
}

async function disableUser(
  context: CallContext,
  input: StatusInput,
): Promise<void> {
  await updateUserAndEndSessions(
    context,
    input.user_id,
    async (user, commit) => {
      assertCanSetStatus(context.caller, user);
      if (user.role === 'admin') await retainOtherAdmin(commit, user.id);
      recordStatusAudit(commit, context.caller, user, input);
      return {status: 'disabled', status_set_by_role: context.caller.role};
    },
  );
  await context.auth.updateUser(input.user_id, {disabled: true});
}

/** Updates Auth before the User document, so a failure leaves the account disabled and the call can be repeated. */
async function enableUser(
  context: CallContext,
  input: StatusInput,
): Promise<void> {
  const {caller} = context;
  const userRef = usersCollection(context.db).doc(input.user_id);
  const storedUser = await fetchExisting(userRef);
  assertCanSetStatus(caller, storedUser);
  await context.auth.updateUser(input.user_id, {disabled: false});

  await commitAtomically(context, async commit => {
    const user = await commit.getExisting(userRef);
    assertCanSetStatus(caller, user);
    if (user.status === 'active') return;
    // Undoing one's own decision overrules nobody, so it does not bind the distributor.
    const isOverruling = user.status_set_by_role !== caller.role;
    commit.update(userRef, {
      status: 'active',
      status_set_by_role: isOverruling ? caller.role : null,
    });
    recordStatusAudit(commit, caller, user, input);
  });
}

export const setUserStatus: Handler<'setUserStatus'> = (context, input) =>
  input.status === 'disabled'
    ? disableUser(context, input)
    : enableUser(context, input);
