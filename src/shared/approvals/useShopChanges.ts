import {useLiveList} from '@api/useLive';
import type {UserProfile} from '@contract';
import {useProfile} from '@providers/profile.context';

import {getShopChangesSource} from './approvals.sources';

const MAX_SHOP_CHANGE_COUNT = 50;

/** The agents whose shop change the signed-in user can decide; empty until loaded. */
export function useShopChanges(): UserProfile[] {
  const source = getShopChangesSource(useProfile());
  return useLiveList({...source, limit: MAX_SHOP_CHANGE_COUNT}).data ?? [];
}
