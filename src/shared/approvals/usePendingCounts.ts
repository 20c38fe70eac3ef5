import {useLiveCount} from '@api/useLiveCount';
import {useProfile} from '@providers/profile.context';

import {getPendingKycSource, getPendingTopupsSource} from './approvals.sources';
import {useShopChanges} from './useShopChanges';

/** Live counts of what the signed-in distributor or admin has to decide; 0 until loaded. */
export function usePendingCounts(listenerLimit?: number): {
  topups: number;
  kyc: number;
} {
  const profile = useProfile();
  const shopChangeCount = useShopChanges(listenerLimit).length;
  return {
    topups: useLiveCount(getPendingTopupsSource(profile), listenerLimit) ?? 0,
    kyc:
      (useLiveCount(getPendingKycSource(profile), listenerLimit) ?? 0) +
      shopChangeCount,
  };
}
