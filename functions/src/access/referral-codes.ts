import type {Firestore} from 'firebase-admin/firestore';

import {Refusal} from '@server/core/refusal';
import {fetchAll} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';

/** The id of the active, KYC-approved distributor with `referralCode`, or `null` if the code is empty. */
export async function resolveParentId(
  db: Firestore,
  referralCode: string | null | undefined,
): Promise<string | null> {
  if (!referralCode) return null;
  const [user] = await fetchAll(
    usersCollection(db).where('referral_code', '==', referralCode).limit(1),
  );
  if (
    user?.role !== 'distributor' ||
    user.status !== 'active' ||
    user.kyc_status !== 'approved'
  )
    throw new Refusal('referral_code_unknown', {field: 'referral_code'});
  return user.id;
}
