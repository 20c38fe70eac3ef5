import {type Query, QueryClient} from '@tanstack/react-query';

import type {CallName} from '@contract';

export const queryClient = new QueryClient({
  defaultOptions: {
    // In the default mode, an offline mutation is held and sent on reconnect.
    mutations: {networkMode: 'always', gcTime: 0},
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      refetchOnWindowFocus: false,
    },
  },
});

/** First element of the keys of queries that are saved on the phone. */
export const SAVED_SCOPE = 'saved';

export function getQueryScope(isSaved: boolean | undefined): string {
  return isSaved ? SAVED_SCOPE : 'memory';
}

/** Matches every query of callable `name`. */
export function getCallFilter(name: CallName) {
  return {predicate: ({queryKey}: Query) => queryKey[1] === name};
}

/** What `QueryView` needs. React Query's results and the live hooks both provide it. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}
