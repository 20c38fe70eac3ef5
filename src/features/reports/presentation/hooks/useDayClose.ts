import {useState} from 'react';

import type {Loadable} from '@api/query-client';
import {useCallQuery} from '@api/useCall';
import {type DayClose, isUnfinished, summarizeUnfinished} from '@contract';
import {listLatestVersions} from '@shared/activity/merge-transactions';
import {useSavedHistoryStore} from '@shared/activity/saved-history.store';
import {useWallet} from '@shared/business/useWallet';
import {useConfirmedCash} from '@shared/cash/useLocalCash';
import {useServerUnfinished} from '@shared/cash/useUnfinished';

/**
 * Today's figures are saved, and reload when the wallet or a cash record changes.
 * The phone sums the unfinished transactions, which it already follows. A past day never changes.
 */
export function useDayClose(day: string, isToday: boolean): Loadable<DayClose> {
  const wallet = useWallet();
  const unfinished = useServerUnfinished();
  // The listener can lag behind the drawer's figures, so the replies of this phone's calls are added.
  const savedHistory = useSavedHistoryStore(state => state.transactions);
  const applyConfirmedCash = useConfirmedCash();
  const transactions =
    unfinished.data &&
    listLatestVersions([...savedHistory, ...unfinished.data])
      .map(applyConfirmedCash)
      .filter(isUnfinished);
  const revision = [
    wallet.data?.last_seq,
    transactions?.map(({id, cash_paise}) => [id, cash_paise]),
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
      transactions && {...sums.data, ...summarizeUnfinished(transactions)},
    error: sums.error ?? unfinished.error,
    refetch() {
      unfinished.refetch();
      void sums.refetch();
    },
  };
}
