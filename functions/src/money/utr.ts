import {Refusal} from '@server/core/refusal';
import type {Commit} from '@server/db/commit';
import {type UtrClaim, utrsCollection} from '@server/db/wallet.collections';

import {isSameVariant, listUtrKeys} from './utr-keys';

/** For each key of `utr`, its document and the claims in it other than `owner`. */
async function readClaimsByKey(commit: Commit, utr: string, owner: UtrClaim) {
  const keys = listUtrKeys(utr).map(({id, variant}) => ({
    ref: utrsCollection(commit.db).doc(id),
    variant,
  }));
  await commit.preload(...keys.map(({ref}) => ref));
  return Promise.all(
    keys.map(async key => {
      const claims = (await commit.get(key.ref))?.claims ?? [];
      const otherClaims = claims.filter(
        ({ref_type, ref_id}) =>
          ref_type !== owner.ref_type || ref_id !== owner.ref_id,
      );
      return {...key, otherClaims};
    }),
  );
}

/** The records other than `owner` that quote `utr`, in any spelling. */
export async function listConflictingClaims(
  commit: Commit,
  utr: string,
  owner: UtrClaim,
): Promise<UtrClaim[]> {
  return (await readClaimsByKey(commit, utr, owner)).flatMap(
    ({variant, otherClaims}) =>
      otherClaims.filter(claim => isSameVariant(claim.variant, variant)),
  );
}

/** Records the claim, whatever else claims `utr`. */
export async function addUtrClaim(
  commit: Commit,
  utr: string,
  owner: UtrClaim,
): Promise<void> {
  for (const {ref, variant, otherClaims} of await readClaimsByKey(
    commit,
    utr,
    owner,
  ))
    commit.set(ref, {claims: [...otherClaims, {...owner, variant}]});
}

/** Assigns `utr` to one record. Refuses with `utr_used` if it belongs to another. */
export async function claimUtr(
  commit: Commit,
  utr: string,
  owner: UtrClaim,
): Promise<void> {
  if ((await listConflictingClaims(commit, utr, owner)).length > 0)
    throw new Refusal('utr_used', {field: 'utr'});
  await addUtrClaim(commit, utr, owner);
}

/** Removes the claim of `owner` on `utr`. */
export async function releaseUtr(
  commit: Commit,
  utr: string,
  owner: UtrClaim,
): Promise<void> {
  for (const {ref, otherClaims} of await readClaimsByKey(commit, utr, owner))
    commit.set(ref, {claims: otherClaims});
}
