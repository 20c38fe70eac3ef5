import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

/** Values encrypted by the Android Keystore or the iOS Keychain. They never leave this phone. */
export const secureStorage = {
  /** A value whose key the Keystore has lost counts as absent, so the user can sign in again. */
  async getItem(key: string): Promise<string | null> {
    const entry = await getGenericPassword({service: key}).catch(() => null);
    return entry ? entry.password : null;
  },
  async setItem(key: string, value: string): Promise<void> {
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(key: string): Promise<void> {
    await resetGenericPassword({service: key});
  },
};

/** Moves the sign-in that saved-data format 1 kept unencrypted into `secureStorage`. */
export async function migrateSavedSignIn(): Promise<void> {
  const plainStorage = createAsyncStorage('khidki-auth');
  for (const key of await plainStorage.getAllKeys()) {
    const value = await plainStorage.getItem(key);
    if (value) await secureStorage.setItem(key, value);
    await plainStorage.removeItem(key);
  }
}
