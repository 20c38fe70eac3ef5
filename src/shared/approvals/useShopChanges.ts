import {useLiveList} from '@api/useLive';
import {canOverrule, type UserProfile} from '@contract';
import {useProfile} from '@providers/profile.context';

import {getShopChangesSource} from './approvals.sources';

/** The agents whose shop change the signed-in user can decide, among the first `limit`; empty until loaded. */
export function useShopChanges(limit?: number): UserProfile[] {
  const profile = useProfile();
  const source = getShopChangesSource(profile);
  const users =
    useLiveList({...source, limit: limit ?? source.limit}).data ?? [];
  return users.filter(user =>
    canOverrule(profile.role, user.kyc_decided_by_role),
  );
}
