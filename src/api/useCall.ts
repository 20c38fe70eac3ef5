import {
  hashKey,
  notifyManager,
  type QueryFunctionContext,
  skipToken,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

import type {CallInput, CallName, CallResult, RefusalReason} from '@contract';

import {callFunction} from './call';
import {getCallFilter, getQueryScope, queryClient} from './query-client';

/**
 * A callable as a mutation. `onSuccess` runs even if a listener saw the change
 * first and unmounted the component.
 */
export function useCall<Name extends CallName>(
  name: Name,
  onSuccess?: () => void,
) {
  return useMutation({
    mutationFn: (input: CallInput<Name>) => callFunction(name, input),
    onSuccess,
  });
}

interface CallQueryOptions<Name extends CallName> {
  /** Saves the input and the result on the phone. */
  isSaved?: boolean;
  staleTime?: number;
  /**
   * Live data that changes whenever the result may have. Each new value repeats the
   * call, and the previous result shows meanwhile.
   */
  revision?: unknown;
  /** A refusal of any call which shows that the result is outdated. */
  reloadOnRefusal?: RefusalReason;
  /** Replaces the direct call, for example to batch it with others. */
  sendCall?(): Promise<CallResult<Name>>;
}

/** A read-only callable as a query. A `null` input disables it. */
export function useCallQuery<Name extends CallName>(
  name: Name,
  input: CallInput<Name> | null,
  {
    isSaved,
    staleTime = 0,
    revision,
    reloadOnRefusal,
    sendCall,
  }: CallQueryOptions<Name> = {},
) {
  const getCallKey = (isInSavedScope?: boolean) => [
    getQueryScope(isInSavedScope),
    name,
    input,
  ];
  const hasRevision = revision !== undefined;
  const isSameCall = (queryKey: readonly unknown[] = []) =>
    hashKey(queryKey.slice(1, 3)) === hashKey([name, input]);
  // Each revision is a query in memory, so the latest result is saved under the key without one.
  const savedKey = isSaved && hasRevision ? getCallKey(true) : null;
  const savedState =
    savedKey && queryClient.getQueryState<CallResult<Name>>(savedKey);

  async function fetchResult(
    callInput: CallInput<Name>,
    context: QueryFunctionContext,
  ) {
    const result = await (sendCall?.() ?? callFunction(name, callInput));
    // A sign-out aborts the query, and its result must then not be saved.
    if (savedKey && !context.signal.aborted)
      queryClient.setQueryData(savedKey, result);
    return result;
  }

  return useQuery<CallResult<Name>>({
    queryKey: hasRevision ? [...getCallKey(), revision] : getCallKey(isSaved),
    queryFn:
      input === null ? skipToken : context => fetchResult(input, context),
    initialData: savedState?.data,
    initialDataUpdatedAt: savedState?.dataUpdatedAt,
    placeholderData: (previousData, previousQuery) =>
      isSameCall(previousQuery?.queryKey) ? previousData : undefined,
    staleTime,
    meta: {reloadOnRefusal},
  });
}

/** Reloads every query of callable `name`. */
export function refreshCallQuery(name: CallName): Promise<void> {
  return queryClient.invalidateQueries(getCallFilter(name));
}

const subscribeToQueries = (onChange: () => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));

/** The error of any mounted query of callable `name`, for a list whose rows each have one. */
export function useCallQueryError(name: CallName): unknown {
  return useSyncExternalStore(
    subscribeToQueries,
    () =>
      queryClient
        .getQueryCache()
        .findAll({...getCallFilter(name), type: 'active'})
        .find(({state}) => state.error)?.state.error,
  );
}
