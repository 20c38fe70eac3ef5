import {skipToken, useMutation, useQuery} from '@tanstack/react-query';

import type {CallInput, CallName} from '@contract';

import {callFunction} from './call';
import {getQueryScope, queryClient} from './query-client';
import {refreshPagedLists} from './usePagedList';

/**
 * A callable as a mutation. Mounted paged lists reload after it. `onSuccess` runs
 * even if a listener saw the change first and unmounted the component.
 */
export function useCall<Name extends CallName>(
  name: Name,
  onSuccess?: () => void,
) {
  return useMutation({
    mutationFn: (input: CallInput<Name>) => callFunction(name, input),
    onSuccess,
    onSettled: refreshPagedLists,
  });
}

interface CallQueryOptions {
  /** Saves the input and the result on the phone. */
  isSaved?: boolean;
  staleTime?: number;
}

/** A read-only callable as a query. A `null` input disables it. */
export function useCallQuery<Name extends CallName>(
  name: Name,
  input: CallInput<Name> | null,
  {isSaved, staleTime = 0}: CallQueryOptions = {},
) {
  return useQuery({
    queryKey: [getQueryScope(isSaved), name, input],
    queryFn: input === null ? skipToken : () => callFunction(name, input),
    staleTime,
  });
}

/** Reloads every `useCallQuery` of callable `name`. */
export function refreshCallQuery(name: CallName): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({queryKey}) => queryKey[1] === name,
  });
}
