import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

import {
  migrateSavedSignIn,
  secureStorage,
} from '@services/storage/secure-storage';

import {type FirebaseSettings, initializeFirebase} from './firebase';

declare module 'firebase/auth' {
  /** Exported by the SDK's React Native build, but missing from its published types. */
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}

/** Initialises Firebase with a sign-in that survives restarts. */
export async function initializePhoneFirebase(
  settings: FirebaseSettings,
): Promise<void> {
  await migrateSavedSignIn();
  initializeFirebase(settings, getReactNativePersistence(secureStorage));
}
