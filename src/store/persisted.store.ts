import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import {appStorage} from '@services/storage/storage';

const userStoreResets: (() => unknown)[] = [];

/** A store that survives restarts and sign-out. `selectSaved` limits what is written. */
export function createDeviceStore<State extends object>(
  name: string,
  initialState: State,
  selectSaved: (state: State) => Partial<State> = state => state,
) {
  return create<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage(() => appStorage),
      partialize: selectSaved,
    }),
  );
}

/** A store that survives restarts and is reset at sign-out. */
export function createUserStore<State extends object>(
  name: string,
  initialState: State,
  selectSaved?: (state: State) => Partial<State>,
) {
  const store = createDeviceStore(
    `${USER_KEY_PREFIX}${name}`,
    initialState,
    selectSaved,
  );
  userStoreResets.push(() => store.setState(initialState, true));
  return store;
}

/** Prefix of every storage key that holds the signed-in user's data. */
export const USER_KEY_PREFIX = 'user.';

/** Resets the loaded user stores, then deletes every user key, loaded or not. */
export async function clearUserStorage(): Promise<void> {
  await Promise.all(userStoreResets.map(reset => reset()));
  const keys = await appStorage.getAllKeys();
  await appStorage.removeMany(
    keys.filter(key => key.startsWith(USER_KEY_PREFIX)),
  );
}
