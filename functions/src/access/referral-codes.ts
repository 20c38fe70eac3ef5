import type {Firestore} from 'firebase-admin/firestore';

import {generateCode} from '@server/core/crypto';
import {Refusal} from '@server/core/refusal';
import {referralCodesCollection} from '@server/db/admin.collections';
import {fetchAll} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';

const REFERRAL_CODE_LENGTH = 8;

/** Reserves a new code for `userId`. A code that is taken fails the precondition, and the retry draws another. */
export function issueReferralCode(commit: Commit, userId: string): string {
  const referralCode = generateCode(REFERRAL_CODE_LENGTH);
  commit.set(referralCodesCollection(commit.db).doc(referralCode), {
    user_id: userId,
  });
  return referralCode;
}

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
