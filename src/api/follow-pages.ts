import {hashKey, type InfiniteData, type QueryKey} from '@tanstack/react-query';
import type {Unsubscribe} from 'firebase/firestore';

import type {RequestError} from './errors';
import type {Page} from './fetch-page';
import {listenToList} from './listeners';
import {queryClient} from './query-client';
import type {Cursor, ListSource} from './sources';

/** How the pages of one list are fetched and then kept current. */
export interface PageLoader<Data> {
  queryKey: QueryKey;
  fetchPage(cursor: Cursor): Promise<Page<Data>>;
  /** The query that covers `page`, which follows `cursor`; `null` if the page cannot change. */
  getPageSource(page: Page<Data>, cursor: Cursor): ListSource<Data> | null;
  /** Converts the result of that query to the page's items. */
  selectItems(documents: Data[]): Data[];
}

interface PageListener<Data> {
  unsubscribe: Unsubscribe;
  /** The latest snapshot, until it is written to the cache. */
  pendingItems?: Data[];
  error?: RequestError;
}

/**
 * Keeps one listener on each cached page of `loader`, and writes its snapshots to that
 * page, so a change costs only the documents that changed.
 */
export function followPages<Data>(
  {queryKey, getPageSource, selectItems}: PageLoader<Data>,
  onErrorChange: (error: RequestError | null) => void,
): Unsubscribe {
  type Pages = InfiniteData<Page<Data>, Cursor>;
  const listenersByHash = new Map<string, PageListener<Data>>();

  function listCachedPages() {
    const cached = queryClient.getQueryData<Pages>(queryKey);
    return (cached?.pages ?? []).map((page, index) => {
      const source = getPageSource(page, cached?.pageParams[index] ?? null);
      return {page, source, sourceHash: hashKey([source])};
    });
  }

  function writePendingItems() {
    // A fetch ends by overwriting every page, which would lose a write made during it.
    if (queryClient.isFetching({queryKey, exact: true})) return;
    const listeners = [...listenersByHash.values()];
    if (!listeners.some(({pendingItems}) => pendingItems)) return;
    const pages = listCachedPages().map(({page, sourceHash}) => ({
      ...page,
      items: listenersByHash.get(sourceHash)?.pendingItems ?? page.items,
    }));
    for (const listener of listeners) listener.pendingItems = undefined;
    queryClient.setQueryData<Pages>(
      queryKey,
      cached => cached && {...cached, pages},
    );
  }

  function setError(listener: PageListener<Data>, error?: RequestError) {
    listener.error = error;
    const listeners = [...listenersByHash.values()];
    onErrorChange(listeners.find(other => other.error)?.error ?? null);
  }

  function startListener(source: ListSource<Data>) {
    const listener: PageListener<Data> = {
      unsubscribe: listenToList(source, {
        onData(documents) {
          listener.pendingItems = selectItems(documents);
          setError(listener, undefined);
          writePendingItems();
        },
        onError: error => setError(listener, error),
      }),
    };
    return listener;
  }

  function updateListeners() {
    const obsoleteHashes = new Set(listenersByHash.keys());
    for (const {source, sourceHash} of listCachedPages()) {
      obsoleteHashes.delete(sourceHash);
      if (source && !listenersByHash.has(sourceHash))
        listenersByHash.set(sourceHash, startListener(source));
    }
    for (const sourceHash of obsoleteHashes) {
      listenersByHash.get(sourceHash)?.unsubscribe();
      listenersByHash.delete(sourceHash);
    }
  }

  const queryHash = hashKey(queryKey);
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || event.query.queryHash !== queryHash) return;
    updateListeners();
    writePendingItems();
  });
  updateListeners();

  return () => {
    unsubscribeFromCache();
    for (const {unsubscribe} of listenersByHash.values()) unsubscribe();
  };
}
