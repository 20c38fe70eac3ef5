import type {LiveResult} from '@api/useLive';
import type {Transaction} from '@contract';
import {useLiveTransaction} from '@shared/activity/useActivity';

import {useLocalCash} from './useLocalCash';

/** The later of the live transaction and `knownCopy`, with this phone's cash report and answer applied. */
export function useCurrentTransaction(
  transactionId: string,
  knownCopy: Transaction | undefined,
): LiveResult<Transaction | null> {
  const live = useLiveTransaction(transactionId);
  const applyLocalCash = useLocalCash();
  const isLiveStale =
    knownCopy && (live.data?.updated_at ?? 0) < knownCopy.updated_at;
  const latest = isLiveStale ? knownCopy : live.data;
  return {...live, data: latest && applyLocalCash(latest)};
}
