import {createActivation} from '@contract';
import {recordAudit} from '@server/access/audit';
import {assertManages} from '@server/access/authorize';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';

/** An expired reset is not renewed here: an admin repeats `resetCredentials`. */
export const renewInvitation: Handler<'renewInvitation'> = (
  context,
  {user_id},
) =>
  commitAtomically(context, async commit => {
    const userRef = usersCollection(context.db).doc(user_id);
    const user = await commit.getExisting(userRef);
    assertManages(context.caller, user);
    if (user.activation?.kind !== 'invitation')
      throw new Refusal('already_decided');

    commit.update(userRef, {
      activation: createActivation('invitation', commit.now),
    });
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'renewInvitation',
      user_id,
    });
  });
