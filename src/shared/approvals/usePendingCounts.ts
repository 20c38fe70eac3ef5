import type {ListSource} from '@api/sources';
import {useLiveList} from '@api/useLive';
import {useProfile} from '@providers/profile.context';

import {getPendingKycSource, getPendingTopupsSource} from './approvals.sources';

/** Firestore has no live count, so each count is a listener on at most this many documents. */
const COUNT_LIMIT = 10;

/** Formats a count from `useLiveCount`, or a sum of them: exact below the limit, then `9+`. */
export function formatPendingCount(count: number): string {
  return count < COUNT_LIMIT ? String(count) : `${COUNT_LIMIT - 1}+`;
}

/** The live number of documents in `source`, up to the limit; `undefined` until loaded. */
export function useLiveCount<Data>(
  source: ListSource<Data>,
): number | undefined {
  return useLiveList({...source, limit: COUNT_LIMIT}).data?.length;
}

/** Live counts of what the signed-in distributor or admin has to decide; 0 until loaded. */
export function usePendingCounts(): {topups: number; kyc: number} {
  const profile = useProfile();
  return {
    topups: useLiveCount(getPendingTopupsSource(profile)) ?? 0,
    kyc: useLiveCount(getPendingKycSource(profile)) ?? 0,
  };
}
