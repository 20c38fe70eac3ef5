import type {Firestore} from 'firebase-admin/firestore';

import {createAccount} from '@server/access/accounts';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {fetchAll} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';

async function findDistributorId(
  db: Firestore,
  referralCode: string,
): Promise<string> {
  const [user] = await fetchAll(
    usersCollection(db).where('referral_code', '==', referralCode).limit(1),
  );
  if (user?.role !== 'distributor' || user.status !== 'active') {
    throw new Refusal('referral_code_unknown', {field: 'referral_code'});
  }
  return user.id;
}

export const register: Handler<'register'> = async (
  context,
  {password, referral_code, ...details},
) => {
  const parentId = referral_code
    ? await findDistributorId(context.db, referral_code)
    : null;
  const user = await createAccount(context, {
    details,
    password,
    role: 'retailer',
    parentId,
  });
  return {id: user.id};
};
