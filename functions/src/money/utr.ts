import {getUtrIdentity} from '@contract';
import {Refusal} from '@server/core/refusal';
import type {Commit} from '@server/db/commit';
import {type UtrClaim, utrsCollection} from '@server/db/wallet.collections';

function getClaimRef(commit: Commit, utr: string) {
  return utrsCollection(commit.db).doc(getUtrIdentity(utr));
}

function isSameClaim(
  stored: UtrClaim | undefined,
  {ref_type, ref_id}: UtrClaim,
): boolean {
  return stored?.ref_type === ref_type && stored.ref_id === ref_id;
}

export function readUtrClaim(
  commit: Commit,
  utr: string,
): Promise<UtrClaim | undefined> {
  return commit.get(getClaimRef(commit, utr));
}

/** Assigns `utr` to one record. Refuses with `utr_used` if it belongs to another. */
export async function claimUtr(
  commit: Commit,
  utr: string,
  claim: UtrClaim,
): Promise<void> {
  const existing = await readUtrClaim(commit, utr);
  if (existing && !isSameClaim(existing, claim))
    throw new Refusal('utr_used', {field: 'utr'});
  commit.set(getClaimRef(commit, utr), claim);
}

/** Makes `utr` available again, if it belongs to `claim`. */
export async function releaseUtr(
  commit: Commit,
  utr: string,
  claim: UtrClaim,
): Promise<void> {
  if (isSameClaim(await readUtrClaim(commit, utr), claim))
    commit.delete(getClaimRef(commit, utr));
}
