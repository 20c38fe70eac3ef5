import pTimeout from 'p-timeout';

import {HOUR_MS, SECOND_MS} from '@contract';
import type {Clock} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {Refusal} from '@server/core/refusal';

const LOOKUP_TIMEOUT_MS = 45 * SECOND_MS;
const LIST_CACHE_MS = HOUR_MS;

/** Refuses with `service_unavailable` if `partner` is not connected. */
export function requirePartner<Partner>(partner: Partner | undefined): Partner {
  if (!partner) throw new Refusal('service_unavailable');
  return partner;
}

/**
 * Runs a partner call that moves no money. An error or a timeout becomes the
 * refusal `partner_unreachable`.
 */
export async function runLookup<Result>(
  operation: string,
  callPartner: () => Promise<Result>,
): Promise<Result> {
  try {
    return await pTimeout(callPartner(), {milliseconds: LOOKUP_TIMEOUT_MS});
  } catch (error) {
    logError('partner_lookup_failed', error, {operation});
    throw new Refusal('partner_unreachable');
  }
}

/** Wraps a lookup of a slowly changing list; each instance caches it for an hour. */
export function defineCachedLookup<Partner extends object, Result>(
  operation: string,
  callPartner: (partner: Partner) => Promise<Result>,
) {
  const cache = new WeakMap<Partner, {result: Result; expiresAt: number}>();
  return async (partner: Partner, clock: Clock): Promise<Result> => {
    const cached = cache.get(partner);
    if (cached && clock.now() < cached.expiresAt) return cached.result;
    const result = await runLookup(operation, () => callPartner(partner));
    cache.set(partner, {result, expiresAt: clock.now() + LIST_CACHE_MS});
    return result;
  };
}
