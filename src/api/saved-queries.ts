import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {InfiniteData} from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClient,
} from '@tanstack/react-query-persist-client';

import {MAX_SAVED_PAGE_COUNT, MAX_SAVED_QUERY_COUNT} from '@config/app.config';
import {appStorage} from '@services/storage/storage';
import {USER_KEY_PREFIX} from '@store/persisted.store';

import {queryClient, SAVED_SCOPE} from './query-client';

/** Drops the pages after `MAX_SAVED_PAGE_COUNT`. Other data is returned unchanged. */
export function trimPages<Data>(data: Data): Data {
  const {pages, pageParams} = Object(data) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams || pages.length <= MAX_SAVED_PAGE_COUNT)
    return data;
  return {
    pages: pages.slice(0, MAX_SAVED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_SAVED_PAGE_COUNT),
  } as Data;
}

/** Serialises the most recently updated queries only, which bounds the storage used. */
function serializeSavedQueries(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_SAVED_QUERY_COUNT)
    .map(query => ({
      ...query,
      state: {
        ...query.state,
        data: trimPages(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }));
  return JSON.stringify({...client, clientState: {queries, mutations: []}});
}

/** Restores the saved queries, and saves each later change to them. */
export async function restoreSavedQueries(): Promise<void> {
  queryClient.setQueryDefaults([SAVED_SCOPE], {gcTime: Infinity});
  const [, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: appStorage,
      key: `${USER_KEY_PREFIX}queries`,
      serialize: serializeSavedQueries,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      // A failed refetch keeps its data, which must stay saved.
      shouldDehydrateQuery: ({queryKey, state}) =>
        queryKey[0] === SAVED_SCOPE && state.data !== undefined,
    },
  });
  await restoration;
}
