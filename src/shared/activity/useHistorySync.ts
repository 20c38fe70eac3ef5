import {useEffect, useState} from 'react';

import {useLiveList} from '@api/useLive';
import {SAVED_TRANSACTION_COUNT} from '@config/app.config';
import {useProfile} from '@providers/profile.context';

import {mergeTransactions} from './merge-transactions';
import {getHistorySyncSource} from './saved-history.sources';
import {useSavedHistoryStore} from './saved-history.store';

/** Keeps the saved history current. After the first sign-in on a phone, it reads only what has changed. */
export function useHistorySync(): void {
  const [startTime, setStartTime] = useState(
    () => useSavedHistoryStore.getState().syncedUntil,
  );
  const {data, dataUpdatedAt} = useLiveList(
    getHistorySyncSource(useProfile().id, startTime),
  );

  useEffect(() => {
    if (!data) return;
    const mayOmitChanges =
      startTime !== null && data.length === SAVED_TRANSACTION_COUNT;
    if (mayOmitChanges) {
      setStartTime(null);
      return;
    }
    useSavedHistoryStore.setState(saved => ({
      transactions: mergeTransactions(saved.transactions, data),
      syncedUntil: Math.max(
        startTime ?? 0,
        ...data.map(({updated_at}) => updated_at),
      ),
      savedAt: dataUpdatedAt,
    }));
  }, [data, dataUpdatedAt, startTime]);
}
