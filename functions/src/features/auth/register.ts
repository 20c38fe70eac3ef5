import type {User} from '@contract';
import {createAccount, type NewAccount} from '@server/access/accounts';
import type {Handler, PublicContext} from '@server/access/handlers';
import {getClaimOtpScope, releaseMobile} from '@server/access/mobiles';
import {assertOtpValid, consumeVerifiedOtp} from '@server/access/otp';
import {resolveParentId} from '@server/access/referral-codes';
import {usersCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';

/** The OTP is consumed last, so an interrupted claim can be repeated with it. */
async function createAccountByClaim(
  context: PublicContext,
  account: NewAccount,
  otp: string,
): Promise<User> {
  const {mobile} = account.details;
  const scope = getClaimOtpScope(mobile);
  await assertOtpValid(context, scope, otp);
  await commitAtomically(context, commit =>
    releaseMobile(commit, context.secrets, mobile),
  );
  const user = await createAccount(context, {
    ...account,
    onCreate: (commit, {id}) =>
      commit.update(usersCollection(commit.db).doc(id), {
        mobile_verified_at: commit.now,
      }),
  });
  await commitAtomically(context, commit =>
    consumeVerifiedOtp(commit, context, scope),
  );
  return user;
}

export const register: Handler<'register'> = async (
  context,
  {password, referral_code, otp, ...details},
) => {
  const account: NewAccount = {
    details,
    password,
    role: 'retailer',
    parentId: await resolveParentId(context.db, referral_code),
  };
  const {id} = otp
    ? await createAccountByClaim(context, account, otp)
    : await createAccount(context, account);
  return {id};
};
