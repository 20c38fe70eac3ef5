import {useLiveList} from '@api/useLive';
import {canOverrule, type UserProfile} from '@contract';
import {useProfile} from '@providers/profile.context';

import {getShopChangesSource} from './approvals.sources';

/** The agents whose shop change the signed-in user can decide; empty until loaded. */
export function useShopChanges(): UserProfile[] {
  const profile = useProfile();
  const users = useLiveList(getShopChangesSource(profile)).data ?? [];
  return users.filter(user =>
    canOverrule(profile.role, user.kyc_decided_by_role),
  );
}
