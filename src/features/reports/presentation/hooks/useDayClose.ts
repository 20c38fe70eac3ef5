import {useState} from 'react';

import type {Loadable} from '@api/query-client';
import {useCallQuery} from '@api/useCall';
import {type DayClose, summarizeUnfinished} from '@contract';
import {useWallet} from '@shared/business/useWallet';
import {useServerUnfinished} from '@shared/cash/useUnfinished';

/**
 * Today's figures are saved, and reload when the wallet or an unfinished transaction changes.
 * The phone sums the unfinished transactions, which it already follows. A past day never changes.
 */
export function useDayClose(day: string, isToday: boolean): Loadable<DayClose> {
  const wallet = useWallet();
  // The drawer's figures lack this phone's unsent reports, so the list must lack them too.
  const unfinished = useServerUnfinished();
  const revision = [
    wallet.data?.last_seq,
    unfinished.data?.map(({updated_at}) => updated_at),
  ];
  const sums = useCallQuery(
    'getDayClose',
    {day, omit_unfinished: true},
    isToday ? {isSaved: true, revision} : {},
  );

  // Saved figures are hidden during the first load, so they never appear to be current.
  const [openedAt] = useState(Date.now);
  if (sums.isFetching && sums.dataUpdatedAt < openedAt)
    return {data: undefined, error: null, refetch: sums.refetch};
  if (!isToday) return sums;
  return {
    data: sums.data &&
      unfinished.data && {
        ...sums.data,
        ...summarizeUnfinished(unfinished.data),
      },
    error: sums.error ?? unfinished.error,
    refetch() {
      unfinished.refetch();
      void sums.refetch();
    },
  };
}
