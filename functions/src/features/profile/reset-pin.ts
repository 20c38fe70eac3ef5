import type {User} from '@contract';
import type {Handler} from '@server/access/handlers';
import {
  assertOtpValid,
  consumeVerifiedOtp,
  issueOtp,
  type OtpScope,
} from '@server/access/otp';
import {
  assertAcceptablePin,
  assertNotLocked,
  computePinHash,
} from '@server/access/pin';
import {
  assertSameEpoch,
  createSessionToken,
  updateUserAndEndSessions,
} from '@server/access/sessions';

import {assertPasswordProof} from './password-proof';

function getPinOtpScope({id, mobile, pin_epoch}: User): OtpScope {
  return {purpose: 'pin_reset', mobile, binding: [id, pin_epoch]};
}

export const sendPinOtp: Handler<'sendPinOtp'> = async (
  context,
  {password_proof},
) => {
  const {caller} = context;
  await assertPasswordProof(context, password_proof);
  await issueOtp(context, getPinOtpScope(caller), caller.id);
  return {mobile: caller.mobile};
};

/** A session is not enough, because whoever holds a locked phone also receives its SMS. */
export const resetPin: Handler<'resetPin'> = async (
  context,
  {password_proof, otp, new_pin},
) => {
  await assertPasswordProof(context, password_proof);
  const otpScope = getPinOtpScope(context.caller);
  await assertOtpValid(context, otpScope, otp);
  await assertAcceptablePin(context, context.caller, new_pin, 'new_pin');
  const pinHash = await computePinHash(context, new_pin);
  const user = await updateUserAndEndSessions(
    context,
    context.caller.id,
    async (current, commit) => {
      await consumeVerifiedOtp(commit, context, otpScope);
      assertSameEpoch(current, context.caller);
      assertNotLocked(current, commit.now);
      return {
        pin_hash: pinHash,
        pin_fail_count: 0,
        activation: null,
        mobile_verified_at: commit.now,
        recovered_at: commit.now,
      };
    },
  );
  return createSessionToken(context, user);
};
