import {useLiveCount} from '@api/useLiveCount';
import {useProfile} from '@providers/profile.context';

import {
  getPendingKycSource,
  getPendingTopupsSource,
  getShopChangesSource,
} from './approvals.sources';

/** The `listenerLimit` of each queue's `useLiveCount`. */
type ListenerLimits = Record<'topups' | 'kyc' | 'shopChanges', number>;

/** Live counts of what the signed-in distributor or admin has to decide; 0 until loaded. */
export function usePendingCounts(limits?: ListenerLimits): {
  topups: number;
  kyc: number;
} {
  const profile = useProfile();
  const topupCount =
    useLiveCount(getPendingTopupsSource(profile), limits?.topups) ?? 0;
  const kycCount = useLiveCount(getPendingKycSource(profile), limits?.kyc) ?? 0;
  const shopChangeCount =
    useLiveCount(getShopChangesSource(profile), limits?.shopChanges) ?? 0;
  return {topups: topupCount, kyc: kycCount + shopChangeCount};
}
