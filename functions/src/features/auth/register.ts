import {createAccount} from '@server/access/accounts';
import type {Handler} from '@server/access/handlers';
import {resolveParentId} from '@server/access/referral-codes';

export const register: Handler<'register'> = async (
  context,
  {password, referral_code, ...details},
) => {
  const user = await createAccount(context, {
    details,
    password,
    role: 'retailer',
    parentId: await resolveParentId(context.db, referral_code),
  });
  return {id: user.id};
};
