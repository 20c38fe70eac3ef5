import {DAY_MS, MINUTE_MS} from '@contract';
import {Refusal} from '@server/core/refusal';
import {defineCollection, type Expiring} from '@server/db/collection';
import type {Commit} from '@server/db/commit';

/** Longer than the timeout of `runLookup`, so only the claim of a crashed call expires. */
const CLAIM_DURATION_MS = MINUTE_MS;

/** One document for each requested message. Its id is a keyed hash. */
export const smsClaimsCollection = defineCollection<
  Expiring & {is_sent: boolean; expires_at: number}
>('smsClaims');

/**
 * Reserves the message `claimId` for this call, or returns false if it was already sent.
 * Refuses with `partner_unreachable` while another call is sending it.
 */
export async function claimMessage(
  commit: Commit,
  claimId: string,
): Promise<boolean> {
  const ref = smsClaimsCollection(commit.db).doc(claimId);
  const claim = await commit.get(ref);
  if (claim?.is_sent) return false;
  if (claim && commit.now < claim.expires_at)
    throw new Refusal('partner_unreachable');
  commit.set(ref, {
    is_sent: false,
    expires_at: commit.now + CLAIM_DURATION_MS,
    delete_at: new Date(commit.now + DAY_MS),
  });
  return true;
}
