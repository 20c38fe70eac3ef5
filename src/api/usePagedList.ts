import {hashKey, skipToken, useInfiniteQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';

import {useSessionStore} from '@store/session.store';

import type {RequestError} from './errors';
import type {Page, PagedSource} from './fetch-page';
import {reconnectFirestore} from './firestore-connection';
import {followPages, type PageLoader} from './follow-pages';
import {getQueryScope, queryClient} from './query-client';
import {trimPages} from './saved-queries';
import {createSourceLoader} from './source-loader';
import type {Cursor} from './sources';
import {useRestartOnUnlock} from './useRestartOnUnlock';

export type {PagedSource};

/** A refetch reloads every cached page, so lists that are no longer shown keep only their first pages. */
function trimInactiveLists(): void {
  for (const {queryKey, state} of queryClient
    .getQueryCache()
    .findAll({type: 'inactive'})) {
    const trimmedData = trimPages(state.data);
    if (trimmedData !== state.data)
      queryClient.setQueryData(queryKey, trimmedData, {
        updatedAt: state.dataUpdatedAt,
      });
  }
}

/** An item that moves between two pages is in both until the second listener reports. */
function listUniqueItems<Data extends {id: string}>(pages: Page<Data>[]) {
  const items = pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id, item])).values()];
}

function usePageListeners<Data>(loader: PageLoader<Data> | null) {
  const [error, setError] = useState<RequestError | null>(null);
  const [restartCount, setRestartCount] = useState(0);
  const isRenewing = useSessionStore(state => state.isRenewing);

  const startListening = useEffectEvent(() =>
    loader && !isRenewing ? followPages(loader, setError) : undefined,
  );
  const queryHash = loader && hashKey(loader.queryKey);
  useEffect(() => {
    setError(null);
    return startListening();
  }, [queryHash, restartCount, isRenewing]);

  const restart = () => setRestartCount(count => count + 1);
  useRestartOnUnlock(error, restart);
  return {error, restart};
}

/** Loads one page at a time and keeps the loaded pages live. `data` is all their items. A `null` loader disables it. */
export function useLivePages<Data extends {id: string}>(
  loader: PageLoader<Data> | null,
) {
  const {
    data,
    error: fetchError,
    dataUpdatedAt,
    hasNextPage,
    isFetchedAfterMount,
    isFetching,
    isFetchingNextPage,
    isRefetchError,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: loader?.queryKey ?? [getQueryScope(false), 'disabled'],
    queryFn: loader ? ({pageParam}) => loader.fetchPage(pageParam) : skipToken,
    initialPageParam: null as Cursor,
    getNextPageParam: (page: Page<Data>) => page.nextCursor,
    // The listeners of a loaded list resume by themselves.
    refetchOnReconnect: ({state}) => state.status !== 'success',
  });
  // Any number of documents may have entered the ranges of pages that an earlier visit cached.
  const isCurrent = isFetchedAfterMount && !isRefetchError;
  const listeners = usePageListeners(isCurrent ? loader : null);
  const error = fetchError ?? listeners.error;
  const items = useMemo(() => data && listUniqueItems(data.pages), [data]);

  // An empty list cannot be scrolled to its end, which is what loads the next page.
  const needsNextPage =
    items?.length === 0 && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);
  useEffect(() => trimInactiveLists, []);

  return {
    data: items,
    error,
    dataUpdatedAt,
    isFetchingNextPage,
    async refetch() {
      if (error) reconnectFirestore();
      if (listeners.error) listeners.restart();
      if (loader) await refetch();
    },
    loadNextPage() {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
    hasNextPage,
  };
}

/** `useLivePages` for a Firestore query. */
export function usePagedList<Data extends {id: string}>(
  source: PagedSource<Data>,
) {
  return useLivePages(createSourceLoader(source));
}
