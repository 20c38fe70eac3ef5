import {useLiveCount} from '@api/useLiveCount';
import {useProfile} from '@providers/profile.context';

import {
  getPendingKycSource,
  getPendingTopupsSource,
  getShopChangesSource,
} from './approvals.sources';

/** Live counts of what the signed-in distributor or admin has to decide; 0 until loaded. */
export function usePendingCounts(listenerLimit?: number): {
  topups: number;
  kyc: number;
} {
  const profile = useProfile();
  const shopChangeCount =
    useLiveCount(getShopChangesSource(profile), listenerLimit) ?? 0;
  return {
    topups: useLiveCount(getPendingTopupsSource(profile), listenerLimit) ?? 0,
    kyc:
      (useLiveCount(getPendingKycSource(profile), listenerLimit) ?? 0) +
      shopChangeCount,
  };
}
