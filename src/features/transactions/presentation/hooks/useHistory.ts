import {useEffect} from 'react';

import {useIsOnline} from '@api/online';
import {refreshCallQuery} from '@api/useCall';
import {useLivePages, usePagedList} from '@api/usePagedList';
import {
  type DayRange,
  matchesTransactionSearch,
  type Transaction,
} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useSavedHistoryStore} from '@shared/activity/saved-history.store';
import {createSearchLoader} from '@shared/activity/search-loader';
import type {ListState} from '@shared/layout/PagedList';
import {useDebouncedValue} from '@utils/useDebouncedValue';

import {getHistorySource} from '../../data/transactions.sources';
import {
  type HistoryFilter,
  isFilterEmpty,
  isInRange,
  matchesFilter,
} from '../../domain/history-filter';

const SEARCH_DELAY_MS = 600;

/** Only the server can tell whether a new transaction matches a search. */
function repeatSearchOnNewTransaction(): () => void {
  return useSavedHistoryStore.subscribe((next, previous) => {
    if (next.transactions[0]?.id !== previous.transactions[0]?.id)
      void refreshCallQuery('findTransactions');
  });
}

function useSearchList(
  searchText: string | null,
  range: DayRange | null,
): ListState<Transaction> {
  const userId = useProfile().id;
  const text = useDebouncedValue(searchText, SEARCH_DELAY_MS);
  const isSettled = text !== null && text === searchText;
  useEffect(repeatSearchOnNewTransaction, []);
  return useLivePages(
    isSettled ? createSearchLoader(userId, text, range) : null,
  );
}

/**
 * The transactions that match `searchText` within `filter.range`, or else `filter`.
 * When the server is out of reach, it selects from the saved history.
 */
export function useHistory(
  filter: HistoryFilter,
  searchText: string | null,
): {list: ListState<Transaction>; isFromStorage: boolean} {
  const isOnline = useIsOnline();
  const filteredList = usePagedList(getHistorySource(useProfile().id, filter));
  const searchList = useSearchList(searchText, filter.range);
  const list = searchText === null ? filteredList : searchList;

  const saved = useSavedHistoryStore();
  const hasFailed = Boolean(list.error) && list.dataUpdatedAt <= saved.savedAt;
  const canShowSavedWhileLoading =
    list.data === undefined &&
    searchText === null &&
    isFilterEmpty(filter) &&
    saved.transactions.length > 0;
  const prefersSaved = !isOnline || hasFailed || canShowSavedWhileLoading;
  if (!prefersSaved || saved.savedAt === 0) return {list, isFromStorage: false};

  const data = saved.transactions.filter(transaction =>
    searchText === null
      ? matchesFilter(transaction, filter)
      : matchesTransactionSearch(transaction, searchText) &&
        isInRange(transaction, filter.range),
  );
  return {
    list: {
      data,
      error: list.error,
      dataUpdatedAt: saved.savedAt,
      refetch: list.refetch,
    },
    isFromStorage: true,
  };
}
