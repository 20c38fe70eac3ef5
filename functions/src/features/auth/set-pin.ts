import type {User} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {computePinHash, verifyUserPin} from '@server/access/pin';
import {
  assertSameEpoch,
  createSessionToken,
  updateUserAndEndSessions,
} from '@server/access/sessions';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';

function setFirstPin(context: CallContext, pinHash: string): Promise<User> {
  const userRef = usersCollection(context.db).doc(context.caller.id);
  return commitAtomically(context, async commit => {
    const user = await commit.getExisting(userRef);
    assertSameEpoch(user, context.caller);
    if (user.pin_hash !== null)
      throw new Refusal('current_pin_required', {field: 'current_pin'});
    commit.update(userRef, {pin_hash: pinHash, activation: null});
    return user;
  });
}

async function replacePin(
  context: CallContext,
  pinHash: string,
  currentPin: string,
): Promise<User> {
  await verifyUserPin(context, context.caller, currentPin);
  return updateUserAndEndSessions(context, context.caller.id, user => {
    assertSameEpoch(user, context.caller);
    return {pin_hash: pinHash};
  });
}

export const setPin: Handler<'setPin'> = async (
  context,
  {pin, current_pin},
) => {
  const pinHash = await computePinHash(context, pin);
  const user = current_pin
    ? await replacePin(context, pinHash, current_pin)
    : await setFirstPin(context, pinHash);
  return createSessionToken(context, user);
};
