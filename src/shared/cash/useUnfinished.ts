import {type LiveResult, useLiveList} from '@api/useLive';
import {isUnfinished, type Transaction} from '@contract';
import {useProfile} from '@providers/profile.context';

import {useLocalCash} from './useLocalCash';
import {getUnfinishedSource} from './unfinished.sources';

/** The signed-in user's unfinished transactions as the server records them. Newest first. */
export function useServerUnfinished(): LiveResult<Transaction[]> {
  return useLiveList(getUnfinishedSource(useProfile().id));
}

/** Every transaction of the signed-in user that is pending, or whose cash is unknown or due. Newest first. */
export function useUnfinished(): LiveResult<Transaction[]> {
  const list = useServerUnfinished();
  const applyLocalCash = useLocalCash();
  return {...list, data: list.data?.map(applyLocalCash).filter(isUnfinished)};
}
