import {HOUR_MS} from '@contract';
import {computeKeyedHash} from '@server/core/crypto';
import type {Secrets} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {defineCollection, type Expiring} from '@server/db/collection';
import type {Commit} from '@server/db/commit';

const rateLimitsCollection = defineCollection<
  Expiring & {count: number; window_end_at: number}
>('rateLimits');

export interface RateLimit {
  operation: string;
  /** The user id, mobile or IP address that is limited. It is stored hashed. */
  subject: string;
  hourlyLimit: number;
}

/** Counts one use, or refuses with `rate_limited`. A window starts at its first use. */
export async function consumeRateLimit(
  commit: Commit,
  secrets: Secrets,
  limit: RateLimit,
): Promise<void> {
  const id = computeKeyedHash(secrets, 'rate-limit', [
    limit.operation,
    limit.subject,
  ]);
  const ref = rateLimitsCollection(commit.db).doc(id);
  const stored = await commit.get(ref);
  const {count, window_end_at} =
    stored && commit.now < stored.window_end_at
      ? stored
      : {count: 0, window_end_at: commit.now + HOUR_MS};
  if (count >= limit.hourlyLimit)
    throw new Refusal('rate_limited', {retry_at: window_end_at});
  commit.set(ref, {
    count: count + 1,
    window_end_at,
    delete_at: new Date(window_end_at),
  });
}
