import type {User} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {
  assertAcceptablePin,
  computePinHash,
  verifyUserPin,
} from '@server/access/pin';
import {
  assertSameEpoch,
  createSessionToken,
  updateUserAndEndSessions,
} from '@server/access/sessions';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';

async function setFirstPin(context: CallContext, pin: string): Promise<User> {
  const pinHash = await computePinHash(context, pin);
  const userRef = usersCollection(context.db).doc(context.caller.id);
  return commitAtomically(context, async commit => {
    const user = await commit.getExisting(userRef);
    assertSameEpoch(user, context.caller);
    if (user.pin_hash !== null)
      throw new Refusal('current_pin_required', {field: 'current_pin'});
    await assertAcceptablePin(context, user, pin, 'pin');
    commit.update(userRef, {pin_hash: pinHash, activation: null});
    return user;
  });
}

async function replacePin(
  context: CallContext,
  pin: string,
  currentPin: string,
): Promise<User> {
  await verifyUserPin(context, context.caller, currentPin);
  await assertAcceptablePin(context, context.caller, pin, 'pin');
  const pinHash = await computePinHash(context, pin);
  return updateUserAndEndSessions(context, context.caller.id, user => {
    assertSameEpoch(user, context.caller);
    return {pin_hash: pinHash};
  });
}

export const setPin: Handler<'setPin'> = async (
  context,
  {pin, current_pin},
) => {
  const user = current_pin
    ? await replacePin(context, pin, current_pin)
    : await setFirstPin(context, pin);
  return createSessionToken(context, user);
};
