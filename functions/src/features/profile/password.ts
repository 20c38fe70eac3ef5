import {isMobileProvisional, type User} from '@contract';
import {saveAuthUser} from '@server/access/auth-user';
import type {Handler} from '@server/access/handlers';
import {
  assertOtpValid,
  consumeVerifiedOtp,
  issueOtp,
  type OtpScope,
} from '@server/access/otp';
import {assertNotLocked, verifyUserPin} from '@server/access/pin';
import {
  assertSameEpoch,
  createSessionToken,
  updateUserAndEndSessions,
} from '@server/access/sessions';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {mobilesCollection, usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';

import {assertPanProof, needsPanProof} from './pan-proof';
import {assertPasswordProof} from './password-proof';

/** Without a PIN, an OTP alone opens the account, so it needs a current invitation or reset. */
function assertActivationValid(user: User, now: number): void {
  if (user.activation && now < user.activation.expires_at) return;
  const canRegisterAgain = !user.activation && isMobileProvisional(user);
  throw new Refusal(
    canRegisterAgain ? 'registration_incomplete' : 'activation_expired',
  );
}

async function findRecoverableUser(
  {db, clock}: ServerDependencies,
  mobile: string,
): Promise<User> {
  const claim = (await mobilesCollection(db).doc(mobile).get()).data();
  const user =
    claim && (await usersCollection(db).doc(claim.user_id).get()).data();
  if (!user) throw new Refusal('mobile_unknown', {field: 'mobile'});
  if (user.status !== 'active') throw new Refusal('account_disabled');
  if (user.pin_hash === null) assertActivationValid(user, clock.now());
  return user;
}

function getPasswordOtpScope({
  id,
  mobile,
  pin_hash,
  pin_epoch,
}: User): OtpScope {
  return {
    purpose: pin_hash === null ? 'account_activation' : 'password_reset',
    mobile,
    binding: [id, pin_epoch],
  };
}

/** The password is replaced first, so no sign-in with the old one can follow the end of the sessions. */
async function replacePassword(
  dependencies: ServerDependencies,
  user: User,
  password: string,
  changes: Partial<User> = {},
): Promise<User> {
  await saveAuthUser(dependencies, user, password);
  return updateUserAndEndSessions(dependencies, user.id, current => {
    assertSameEpoch(current, user);
    return changes;
  });
}

export const changePassword: Handler<'changePassword'> = async (
  context,
  {password_proof, new_password},
) => {
  await assertPasswordProof(context, password_proof);
  return createSessionToken(
    context,
    await replacePassword(context, context.caller, new_password),
  );
};

export const sendPasswordOtp: Handler<'sendPasswordOtp'> = async (
  context,
  {mobile},
) => {
  const user = await findRecoverableUser(context, mobile);
  await issueOtp(context, getPasswordOtpScope(user), context.ipAddress);
  return {needs_pin: user.pin_hash !== null, needs_pan: needsPanProof(user)};
};

/** The OTP is checked before the PIN, so a caller without the OTP cannot raise the PIN failure count. */
export const resetPassword: Handler<'resetPassword'> = async (
  context,
  {mobile, otp, pin, pan, new_password},
) => {
  const user = await findRecoverableUser(context, mobile);
  const scope = getPasswordOtpScope(user);
  await assertOtpValid(context, scope, otp);
  assertNotLocked(user, context.clock.now());
  if (user.pin_hash !== null) {
    if (!pin)
      throw new Refusal('invalid_input', {field: 'pin', code: 'required'});
    await verifyUserPin(context, user, pin);
  }
  if (needsPanProof(user)) await assertPanProof(context, user, pan);
  await commitAtomically(context, commit =>
    consumeVerifiedOtp(commit, context, scope),
  );
  const now = context.clock.now();
  await replacePassword(context, user, new_password, {
    mobile_verified_at: now,
    recovered_at: now,
  });
};
