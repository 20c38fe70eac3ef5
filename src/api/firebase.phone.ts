import type {FirebaseOptions} from 'firebase/app';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

import {authStorage} from '@services/storage/storage';

import {initializeFirebase} from './firebase';

declare module 'firebase/auth' {
  /** Exported by the SDK's React Native build, but missing from its published types. */
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}

/** Initialises Firebase with a sign-in that survives restarts. */
export function initializePhoneFirebase(settings: FirebaseOptions): void {
  initializeFirebase(settings, getReactNativePersistence(authStorage));
}
