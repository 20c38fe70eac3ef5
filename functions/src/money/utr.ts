import {Refusal} from '@server/core/refusal';
import type {Commit} from '@server/db/commit';
import {type UtrClaim, utrsCollection} from '@server/db/wallet.collections';

/** A typed label and leading zeros do not make a different reference. */
const NON_IDENTIFYING_PREFIX = /^(UTR|RRN|UPI|IMPS|NEFT|RTGS|REF|NO)*0*(?=.)/;

function getClaimRef(commit: Commit, utr: string) {
  return utrsCollection(commit.db).doc(utr.replace(NON_IDENTIFYING_PREFIX, ''));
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
  if (
    existing &&
    (existing.ref_type !== claim.ref_type || existing.ref_id !== claim.ref_id)
  )
    throw new Refusal('utr_used', {field: 'utr'});
  commit.set(getClaimRef(commit, utr), claim);
}

export async function releaseUtr(commit: Commit, utr: string): Promise<void> {
  const ref = getClaimRef(commit, utr);
  await commit.preload(ref);
  commit.delete(ref);
}
