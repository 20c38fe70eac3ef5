import {useEffect, useRef} from 'react';

import {useCallQuery} from '@api/useCall';
import {useSavedHistoryStore} from '@shared/activity/saved-history.store';
import {useWallet} from '@shared/business/useWallet';

/** Today's figures are saved, and reload when the wallet or any transaction changes. A past day's never change. */
export function useDayClose(day: string, isToday: boolean) {
  const {data, error, isFetching, isFetchedAfterMount, refetch} = useCallQuery(
    'getDayClose',
    {day},
    {isSaved: isToday},
  );
  const historySavedAt = useSavedHistoryStore(state => state.savedAt);
  const revision = `${useWallet().data?.last_seq}/${historySavedAt}`;
  const loadedRevision = useRef(revision);
  useEffect(() => {
    if (!isToday || isFetching || loadedRevision.current === revision) return;
    loadedRevision.current = revision;
    void refetch();
  }, [isToday, isFetching, revision, refetch]);

  // Saved figures are hidden during the first load, so they never appear to be current.
  const isFirstLoad = isFetching && !isFetchedAfterMount;
  return isFirstLoad
    ? {data: undefined, error: null, refetch}
    : {data, error, refetch};
}
