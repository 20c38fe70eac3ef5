import type {ListSource} from '@api/sources';
import {useLiveList} from '@api/useLive';
import {useProfile} from '@providers/profile.context';

import {getPendingKycSource, getPendingTopupsSource} from './approvals.sources';
import {useShopChanges} from './useShopChanges';

/** Firestore has no live count, so each count is a listener on at most this many documents. */
const COUNT_LIMIT = 10;

/** Formats a count from `useLiveCount`, or a sum of them: exact below `limit`, then like `9+`. */
export function formatPendingCount(count: number, limit = COUNT_LIMIT): string {
  return count < limit ? String(count) : `${limit - 1}+`;
}

/** The live number of documents in `source`, up to `limit`; `undefined` until loaded. */
export function useLiveCount<Data>(
  source: ListSource<Data>,
  limit = COUNT_LIMIT,
): number | undefined {
  return useLiveList({...source, limit}).data?.length;
}

/** Live counts of what the signed-in distributor or admin has to decide; 0 until loaded. */
export function usePendingCounts(limit = COUNT_LIMIT): {
  topups: number;
  kyc: number;
} {
  const profile = useProfile();
  const shopChangeCount = useShopChanges().length;
  return {
    topups: useLiveCount(getPendingTopupsSource(profile), limit) ?? 0,
    kyc:
      (useLiveCount(getPendingKycSource(profile), limit) ?? 0) +
      shopChangeCount,
  };
}
