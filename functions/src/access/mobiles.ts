import {buildUserSearchTokens, isMobileProvisional, type User} from '@contract';
import type {Secrets} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {mobilesCollection, usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {readWallet} from '@server/money/journal/wallet';

import {closeAccount} from './close-account';
import type {OtpScope} from './otp';

export function getClaimOtpScope(mobile: string): OtpScope {
  return {purpose: 'mobile_verification', mobile, binding: []};
}

/** Gives `mobile` to `userId`, until `leaseUntil` if that is set. Refuses if another account holds it. */
export async function setMobileClaim(
  commit: Commit,
  mobile: string,
  userId: string,
  leaseUntil: number | null,
): Promise<void> {
  const claimRef = mobilesCollection(commit.db).doc(mobile);
  const claim = await commit.get(claimRef);
  const isHeld =
    claim && (claim.lease_until === null || commit.now < claim.lease_until);
  if (isHeld && claim.user_id !== userId)
    throw new Refusal('mobile_taken', {field: 'mobile'});
  commit.set(claimRef, {user_id: userId, lease_until: leaseUntil});
}

/** Moves the claim of `user` to `mobile`, and returns the changes to their User document. */
export async function moveMobileClaim(
  commit: Commit,
  user: User,
  mobile: string,
): Promise<Partial<User>> {
  const previousClaimRef = mobilesCollection(commit.db).doc(user.mobile);
  await commit.preload(previousClaimRef);
  commit.delete(previousClaimRef);
  await setMobileClaim(commit, mobile, user.id, null);
  return {mobile, search_tokens: buildUserSearchTokens({...user, mobile})};
}

/** The account that holds `mobile`, if any. Refuses if the number's owner cannot take it from that account. */
export async function findClaimableHolder(
  commit: Commit,
  mobile: string,
): Promise<User | undefined> {
  const claim = await commit.get(mobilesCollection(commit.db).doc(mobile));
  const holder =
    claim && (await commit.get(usersCollection(commit.db).doc(claim.user_id)));
  if (!holder) return undefined;

  const wallet = await readWallet(commit, holder.id);
  const isWalletUnused =
    wallet.last_seq === 0 &&
    wallet.open_item_count === 0 &&
    wallet.debt_paise === 0;
  if (
    holder.role !== 'retailer' ||
    !isMobileProvisional(holder) ||
    !isWalletUnused
  )
    throw new Refusal('mobile_not_claimable', {field: 'mobile'});
  return holder;
}

/** Closes the account that holds `mobile`, if any. The caller must have verified an OTP that was sent to `mobile`. */
export async function releaseMobile(
  commit: Commit,
  secrets: Secrets,
  mobile: string,
): Promise<void> {
  const holder = await findClaimableHolder(commit, mobile);
  if (holder) await closeAccount(commit, secrets, holder);
}
