import type {InfiniteData} from '@tanstack/react-query';
import type {PersistedClient} from '@tanstack/react-query-persist-client';

import {MAX_SAVED_PAGE_COUNT, MAX_SAVED_QUERY_COUNT} from '@config/app.config';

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

/** Serialises the most recently updated queries only, which bounds the saved history. */
export function serializeSavedQueries(client: PersistedClient): string {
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
