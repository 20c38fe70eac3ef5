import {isIP} from 'node:net';

import ipaddr from 'ipaddr.js';

import {HOUR_MS} from '@contract';
import {computeKeyedHash} from '@server/core/crypto';
import type {Secrets} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';
import {defineCollection, type Expiring} from '@server/db/collection';
import type {Commit} from '@server/db/commit';

/** A mobile carrier puts many subscribers behind one IPv4 address. */
export const SHARED_ADDRESS_FACTOR = 5;

/** One subscriber holds a whole /64. */
const IPV6_PREFIX_BYTE_COUNT = 8;

const rateLimitsCollection = defineCollection<
  Expiring & {count: number; window_end_at: number}
>('rateLimits');

export interface RateLimit {
  operation: string;
  /** The user id, mobile or IP address that is limited. It is stored hashed. */
  subject: string;
  hourlyLimit: number;
}

/** Raises the limit of an IPv4 `subject`, and reduces an IPv6 `subject` to its prefix. */
function adjustForAddress(limit: RateLimit): RateLimit {
  if (!isIP(limit.subject)) return limit;
  const address = ipaddr.process(limit.subject);
  if (address.kind() === 'ipv4') {
    return {
      ...limit,
      subject: address.toString(),
      hourlyLimit: limit.hourlyLimit * SHARED_ADDRESS_FACTOR,
    };
  }
  const prefixBytes = address.toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT);
  return {...limit, subject: prefixBytes.join('.')};
}

/** Counts one use, or refuses with `rate_limited`. A window starts at its first use. */
export async function consumeRateLimit(
  commit: Commit,
  secrets: Secrets,
  limit: RateLimit,
): Promise<void> {
  const {operation, subject, hourlyLimit} = adjustForAddress(limit);
  const id = computeKeyedHash(secrets, 'rate-limit', [operation, subject]);
  const ref = rateLimitsCollection(commit.db).doc(id);
  const stored = await commit.get(ref);
  const {count, window_end_at} =
    stored && commit.now < stored.window_end_at
      ? stored
      : {count: 0, window_end_at: commit.now + HOUR_MS};
  if (count >= hourlyLimit)
    throw new Refusal('rate_limited', {retry_at: window_end_at});
  commit.set(ref, {
    count: count + 1,
    window_end_at,
    delete_at: new Date(window_end_at),
  });
}
