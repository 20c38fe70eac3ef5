import {hashKey, skipToken, useQuery} from '@tanstack/react-query';
import type {Unsubscribe} from 'firebase/firestore';
import {useEffect, useEffectEvent, useState} from 'react';

import {useSessionStore} from '@store/session.store';

import {RequestError} from './errors';
import {reconnectFirestore} from './firestore-connection';
import {listenToDocument, listenToList, type Observer} from './listeners';
import {useIsOnline} from './online';
import {getQueryScope, type Loadable, queryClient} from './query-client';
import type {DocumentSource, ListSource} from './sources';
import {useRestartOnUnlock} from './useRestartOnUnlock';

type Subscribe<Data> = (observer: Observer<Data>) => Unsubscribe;

export interface LiveResult<Data> extends Loadable<Data> {
  /** When the server last confirmed `data`. */
  dataUpdatedAt: number;
}

function getLiveQueryKey(source: {isSaved?: boolean} | null) {
  return [getQueryScope(source?.isSaved), 'live', source];
}

/** Shows `data` from a callable's reply, unless the listener already has a later version. */
export function updateLiveDocument<Data extends {updated_at: number}>(
  source: DocumentSource<Data>,
  data: Data,
): void {
  queryClient.setQueryData<Data | null>(getLiveQueryKey(source), cached =>
    cached && cached.updated_at >= data.updated_at ? cached : data,
  );
}

function useSubscription<Data>(
  source: {isSaved?: boolean} | null,
  subscribe: Subscribe<Data> | null,
): LiveResult<Data> {
  const queryKey = getLiveQueryKey(source);
  const query = useQuery<Data>({queryKey, queryFn: skipToken});
  const [error, setError] = useState<RequestError | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const isRenewing = useSessionStore(state => state.isRenewing);
  const isOnline = useIsOnline();

  const startListening = useEffectEvent(() =>
    subscribe?.({
      onData(nextData) {
        setError(null);
        queryClient.setQueryData(queryKey, nextData);
      },
      onError: setError,
    }),
  );
  const keyHash = hashKey(queryKey);
  useEffect(() => {
    setError(null);
    return isRenewing ? undefined : startListening();
  }, [keyHash, retryCount, isRenewing]);

  const restart = () => setRetryCount(count => count + 1);
  useRestartOnUnlock(error, restart);

  return {
    data: query.data,
    // React Query re-renders only for the fields that were read, and every snapshot changes this one.
    get dataUpdatedAt() {
      return query.dataUpdatedAt;
    },
    error: isOnline ? error : new RequestError('offline'),
    refetch() {
      if (error) reconnectFirestore();
      restart();
    },
  };
}

/** Follows one document; `data` is `null` if it does not exist. */
export function useLiveDocument<Data>(
  source: DocumentSource<Data> | null,
): LiveResult<Data | null> {
  return useSubscription<Data | null>(
    source,
    source && (observer => listenToDocument(source, observer)),
  );
}

/** Follows a short list. */
export function useLiveList<Data>(
  source: ListSource<Data> | null,
): LiveResult<Data[]> {
  return useSubscription<Data[]>(
    source,
    source && (observer => listenToList(source, observer)),
  );
}
