import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import {appStorage} from './storage';

const RETRY_DELAYS_MS = [100, 400, 1500];

/** The iOS Keychain outlives an uninstall and `appStorage` does not, so a marker there identifies this installation's values. */
function getMarkerKey(key: string): string {
  return `secure.${key}`;
}

/** A busy Keystore fails in the same way as one that has lost its key. */
async function retryKeystoreCall<Result>(
  call: () => Promise<Result>,
): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await call();
    } catch {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
  }
  return call();
}

async function readValue(key: string): Promise<string | null> {
  if (!(await appStorage.getItem(getMarkerKey(key)))) {
    await resetGenericPassword({service: key});
    return null;
  }
  const entry = await retryKeystoreCall(() =>
    getGenericPassword({service: key}),
  );
  return entry ? entry.password : null;
}

/** Values encrypted by the Android Keystore or the iOS Keychain. They never leave this phone. */
export const secureStorage = {
  /** A value whose key the Keystore has lost counts as absent, so the user can sign in again. */
  getItem(key: string): Promise<string | null> {
    return readValue(key).catch(() => null);
  },
  async setItem(key: string, value: string): Promise<void> {
    await retryKeystoreCall(() =>
      setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      }),
    );
    await appStorage.setItem(getMarkerKey(key), 'saved');
  },
  async removeItem(key: string): Promise<void> {
    await appStorage.removeItem(getMarkerKey(key));
    await resetGenericPassword({service: key});
  },
};

/** Moves the sign-in that saved-data format 1 kept unencrypted into `secureStorage`. */
export async function migrateSavedSignIn(): Promise<void> {
  const plainStorage = createAsyncStorage('khidki-auth');
  for (const key of await plainStorage.getAllKeys()) {
    const value = await plainStorage.getItem(key);
    // If the Keystore does not work, the user signs in again.
    if (value) await secureStorage.setItem(key, value).catch(() => undefined);
    await plainStorage.removeItem(key);
  }
}
