import {create} from 'zustand';
import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';

import {appStorage} from '@services/storage/storage';

/** Prefix of every storage key that holds the signed-in user's data. */
export const USER_KEY_PREFIX = 'user.';

/** The storage's content at start-up. A store whose module loads later is restored from it synchronously. */
const startupValues = new Map<string, string | null>();
const storeRestorers: (() => unknown)[] = [];
const userStoreResets: (() => unknown)[] = [];

const stateStorage: StateStorage = {
  getItem: key => startupValues.get(key) ?? null,
  setItem: (key, value) => appStorage.setItem(key, value),
  removeItem: key => appStorage.removeItem(key),
};

/** Restores every store, whether its module has loaded yet or not. */
export async function restoreSavedStores(): Promise<void> {
  const values = await appStorage.getMany(await appStorage.getAllKeys());
  for (const [key, value] of Object.entries(values))
    startupValues.set(key, value);
  for (const restoreStore of storeRestorers) restoreStore();
}

/** A store that survives restarts and sign-out. `selectSaved` limits what is written. */
export function createDeviceStore<State extends object>(
  name: string,
  initialState: State,
  selectSaved: (state: State) => Partial<State> = state => state,
) {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage(() => stateStorage),
      partialize: selectSaved,
    }),
  );
  storeRestorers.push(store.persist.rehydrate);
  return store;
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

/** Resets the loaded user stores, then deletes every user key, loaded or not. */
export async function clearUserStorage(): Promise<void> {
  const isUserKey = (key: string) => key.startsWith(USER_KEY_PREFIX);
  for (const key of [...startupValues.keys()].filter(isUserKey))
    startupValues.delete(key);
  await Promise.all(userStoreResets.map(reset => reset()));
  await appStorage.removeMany(
    (await appStorage.getAllKeys()).filter(isUserKey),
  );
}
