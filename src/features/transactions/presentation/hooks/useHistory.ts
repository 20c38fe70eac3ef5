import {useIsOnline} from '@api/online';
import {useCallQuery} from '@api/useCall';
import {useLivePagedList} from '@api/useLivePagedList';
import {matchesTransactionSearch, type Transaction} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useSavedHistoryStore} from '@shared/activity/saved-history.store';
import type {ListState} from '@shared/layout/PagedList';
import {useDebouncedValue} from '@utils/useDebouncedValue';

import {getHistorySource} from '../../data/transactions.sources';
import {
  type HistoryFilter,
  isFilterEmpty,
  matchesFilter,
} from '../../domain/history-filter';

const SEARCH_DELAY_MS = 600;

function useSearchList(searchText: string | null): ListState<Transaction> {
  const text = useDebouncedValue(searchText, SEARCH_DELAY_MS);
  const isSettled = text !== null && text === searchText;
  const search = useCallQuery('findTransactions', isSettled ? {text} : null);
  return {
    data: search.data?.transactions,
    error: search.error,
    dataUpdatedAt: search.dataUpdatedAt,
    refetch: () => isSettled && search.refetch(),
  };
}

/**
 * The transactions that match `searchText`, or else `filter`. When the server is out
 * of reach, it selects from the saved history.
 */
export function useHistory(
  filter: HistoryFilter,
  searchText: string | null,
): {list: ListState<Transaction>; isFromStorage: boolean} {
  const isOnline = useIsOnline();
  const filteredList = useLivePagedList(
    getHistorySource(useProfile().id, filter),
  );
  const searchList = useSearchList(searchText);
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
      : matchesTransactionSearch(transaction, searchText),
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
