import type {Firestore} from 'firebase-admin/firestore';

import type {User} from '@contract';
import type {Handler} from '@server/access/handlers';
import {usersCollection} from '@server/db/collections';

import {fetchOwnTopup} from './own-topup';

/** The distributor with `userId`, if they are able to decide a request. */
export async function findActiveDistributor(
  db: Firestore,
  userId: string | null,
): Promise<User | null> {
  if (!userId) return null;
  const user = (await usersCollection(db).doc(userId).get()).data();
  const canDecide =
    user?.role === 'distributor' &&
    user.status === 'active' &&
    user.kyc_status === 'approved';
  return canDecide ? user : null;
}

export const getTopupDistributor: Handler<'getTopupDistributor'> = async (
  context,
  {topup_id},
) => {
  const distributorId = topup_id
    ? (await fetchOwnTopup(context, topup_id)).approver_id
    : context.caller.parent_id;
  const distributor = await findActiveDistributor(context.db, distributorId);
  if (!distributor) return {distributor: null};
  const {name, shop_name, mobile} = distributor;
  return {distributor: {name, shop_name, mobile}};
};
