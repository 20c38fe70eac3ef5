import {type Query, useInfiniteQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';

import {type Cursor, fetchPage, type PagedSource} from './fetch-page';
import {reconnectFirestore} from './firestore-connection';
import {getQueryScope, queryClient} from './query-client';
import {trimPages} from './saved-queries';

export type {PagedSource};

const isPagedQuery = ({queryKey}: Query) => queryKey[1] === 'paged';

/** A refetch reloads every cached page, so lists that are no longer shown keep only their first pages. */
function trimInactiveLists(): void {
  for (const {queryKey, state} of queryClient
    .getQueryCache()
    .findAll({predicate: isPagedQuery, type: 'inactive'})) {
    queryClient.setQueryData(queryKey, trimPages(state.data), {
      updatedAt: state.dataUpdatedAt,
    });
  }
}

/** Reloads the paged lists that are mounted. */
export function refreshPagedLists(): void {
  void queryClient.invalidateQueries({predicate: isPagedQuery});
}

/** Loads `source` one page at a time, by cursor. `data` is all the loaded items. */
export function usePagedList<Data>(source: PagedSource<Data>) {
  const {
    data,
    error,
    dataUpdatedAt,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: [getQueryScope(source.isSaved), 'paged', source],
    queryFn: ({pageParam}) => fetchPage(source, pageParam),
    initialPageParam: null as Cursor,
    getNextPageParam: page => page.nextCursor,
  });
  useEffect(() => trimInactiveLists, []);

  return {
    data: useMemo(() => data?.pages.flatMap(page => page.items), [data]),
    error,
    dataUpdatedAt,
    isFetchingNextPage,
    refetch() {
      if (error) reconnectFirestore();
      return refetch();
    },
    loadNextPage() {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
    hasNextPage,
  };
}

export type PagedResult<Data> = ReturnType<typeof usePagedList<Data>>;
