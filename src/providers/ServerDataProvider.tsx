import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {onlineManager} from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import type {ReactNode} from 'react';

import {reconnectFirestore} from '@api/firestore-connection';
import {queryClient, SAVED_SCOPE} from '@api/query-client';
import {serializeSavedQueries} from '@api/saved-queries';
import {subscribeToNetwork} from '@services/network/network';
import {appStorage} from '@services/storage/storage';
import {USER_KEY_PREFIX} from '@store/persisted.store';

onlineManager.setEventListener(subscribeToNetwork);
onlineManager.subscribe(isOnline => {
  if (isOnline) reconnectFirestore();
});

const PERSIST_OPTIONS: PersistQueryClientProviderProps['persistOptions'] = {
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
};

/** Provides React Query, and restores the saved history at start. */
export function ServerDataProvider({children}: {children: ReactNode}) {
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={PERSIST_OPTIONS}>
      {children}
    </PersistQueryClientProvider>
  );
}
