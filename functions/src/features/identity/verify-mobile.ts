import {isMobileProvisional, type User} from '@contract';
import {saveAuthUser} from '@server/access/auth-user';
import type {Handler} from '@server/access/handlers';
import {
  findClaimableHolder,
  getClaimOtpScope,
  moveMobileClaim,
  releaseMobile,
} from '@server/access/mobiles';
import {
  assertOtpValid,
  consumeVerifiedOtp,
  issueOtp,
  type OtpScope,
} from '@server/access/otp';
import {assertSameEpoch, createSessionToken} from '@server/access/sessions';
import {Refusal} from '@server/core/refusal';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';

function getMobileOtpScope({id}: User, mobile: string): OtpScope {
  return {purpose: 'mobile_verification', mobile, binding: [id]};
}

function assertCanCorrectMobile(user: User): void {
  if (!isMobileProvisional(user))
    throw new Refusal('mobile_fixed', {field: 'mobile'});
}

export const sendClaimOtp: Handler<'sendClaimOtp'> = async (
  context,
  {mobile},
) => {
  const holder = await commitAtomically(context, commit =>
    findClaimableHolder(commit, mobile),
  );
  if (!holder) throw new Refusal('mobile_unknown', {field: 'mobile'});
  await issueOtp(context, getClaimOtpScope(mobile), context.ipAddress);
};

export const sendMobileOtp: Handler<'sendMobileOtp'> = async (
  context,
  {mobile},
) => {
  const {caller} = context;
  if (mobile !== caller.mobile) {
    assertCanCorrectMobile(caller);
    await commitAtomically(context, commit =>
      findClaimableHolder(commit, mobile),
    );
  }
  await issueOtp(context, getMobileOtpScope(caller, mobile), caller.id);
};

/** A repeat needs no OTP. It completes a first call that failed before it updated the Auth user. */
export const verifyMobile: Handler<'verifyMobile'> = async (
  context,
  {mobile, otp},
) => {
  const {caller, db, secrets} = context;
  const isRepeat =
    mobile === caller.mobile && Boolean(caller.mobile_verified_at);
  if (!isRepeat) {
    const scope = getMobileOtpScope(caller, mobile);
    await assertOtpValid(context, scope, otp);
    await commitAtomically(context, async commit => {
      const userRef = usersCollection(db).doc(caller.id);
      const user = await commit.getExisting(userRef);
      assertSameEpoch(user, caller);
      await consumeVerifiedOtp(commit, context, scope);
      commit.update(userRef, {mobile_verified_at: commit.now});
      if (mobile === user.mobile) return;

      assertCanCorrectMobile(user);
      await releaseMobile(commit, secrets, mobile);
      commit.update(userRef, {
        ...(await moveMobileClaim(commit, user, mobile)),
        recovered_at: commit.now,
      });
    });
  }
  await saveAuthUser(context, {id: caller.id, mobile}, undefined);
  return createSessionToken(context, caller);
};
