import {useEffect, useState} from 'react';

import type {Loadable} from '@api/query-client';
import {useLiveList} from '@api/useLive';
import {SAVED_TRANSACTION_COUNT} from '@config/app.config';
import {useProfile} from '@providers/profile.context';
import {useServerUnfinished} from '@shared/cash/useUnfinished';

import {mergeTransactions} from './merge-transactions';
import {getHistorySyncSource} from './saved-history.sources';
import {useSavedHistoryStore} from './saved-history.store';

/**
 * Keeps the saved history current, from the unfinished list and a listener for all other
 * transactions. After the first sign-in on a phone, that listener reads only what has changed.
 */
export function useHistorySync(): Omit<Loadable<unknown>, 'data'> {
  const [startTime, setStartTime] = useState(
    () => useSavedHistoryStore.getState().syncedUntil,
  );
  const unfinished = useServerUnfinished();
  const finished = useLiveList(
    getHistorySyncSource(useProfile().id, startTime),
  );

  useEffect(() => {
    const received = unfinished.data;
    if (!received) return;
    useSavedHistoryStore.setState(saved => ({
      transactions: mergeTransactions(saved.transactions, received),
    }));
  }, [unfinished.data]);

  const hasUnfinishedList = unfinished.data !== undefined;
  const savedAt = Math.max(unfinished.dataUpdatedAt, finished.dataUpdatedAt);
  useEffect(() => {
    const received = finished.data;
    if (!received || !hasUnfinishedList) return;
    const mayOmitChanges =
      startTime !== null && received.length === SAVED_TRANSACTION_COUNT;
    if (mayOmitChanges) {
      setStartTime(null);
      return;
    }
    useSavedHistoryStore.setState(saved => ({
      transactions: mergeTransactions(saved.transactions, received),
      syncedUntil: Math.max(
        startTime ?? 0,
        ...received.map(({updated_at}) => updated_at),
      ),
      savedAt,
    }));
  }, [finished.data, hasUnfinishedList, savedAt, startTime]);

  return {
    error: finished.error ?? unfinished.error,
    refetch() {
      unfinished.refetch();
      finished.refetch();
    },
  };
}
