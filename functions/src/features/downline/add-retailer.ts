import type {AgentDetails, User} from '@contract';
import {createAccount} from '@server/access/accounts';
import {recordAudit} from '@server/access/audit';
import type {CallContext, Handler} from '@server/access/handlers';
import {mobilesCollection, usersCollection} from '@server/db/collections';

import {hasSameDetails} from './same-details';

/** The account from an earlier call with the same `details`, if its owner has not signed in yet. */
async function findAddedRetailer(
  {db, caller}: CallContext,
  details: AgentDetails,
): Promise<User | undefined> {
  const claim = (await mobilesCollection(db).doc(details.mobile).get()).data();
  if (!claim) return undefined;
  const user = (await usersCollection(db).doc(claim.user_id).get()).data();
  if (user?.parent_id !== caller.id || user.pin_hash !== null) return undefined;
  return hasSameDetails(user, details) ? user : undefined;
}

export const addRetailer: Handler<'addRetailer'> = async (context, details) => {
  const addedRetailer = await findAddedRetailer(context, details);
  if (addedRetailer) return {id: addedRetailer.id};

  const {id} = await createAccount(context, {
    details,
    role: 'retailer',
    parentId: context.caller.id,
    onCreate: (commit, user) =>
      recordAudit(commit, {
        actor_id: context.caller.id,
        action: 'addRetailer',
        user_id: user.id,
      }),
  });
  return {id};
};
