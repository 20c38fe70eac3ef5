import {useLiveList} from '@api/useLive';
import {useProfile} from '@providers/profile.context';

import {getPendingKycSource, getPendingTopupsSource} from './approvals.sources';

/** Firestore has no live count, so each count is a listener on at most this many documents. */
const COUNT_LIMIT = 10;

/** Formats a count from `usePendingCounts`, or a sum of them: exact below the limit, then `9+`. */
export function formatPendingCount(count: number): string {
  return count < COUNT_LIMIT ? String(count) : `${COUNT_LIMIT - 1}+`;
}

/** Live counts of what the signed-in distributor or admin has to decide; 0 until loaded. */
export function usePendingCounts(): {topups: number; kyc: number} {
  const profile = useProfile();
  const topups = useLiveList({
    ...getPendingTopupsSource(profile),
    limit: COUNT_LIMIT,
  });
  const kyc = useLiveList({
    ...getPendingKycSource(profile),
    limit: COUNT_LIMIT,
  });
  return {topups: topups.data?.length ?? 0, kyc: kyc.data?.length ?? 0};
}
