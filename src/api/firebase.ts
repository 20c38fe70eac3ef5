import {type FirebaseOptions, getApp, initializeApp} from 'firebase/app';
import {
  type Auth,
  getAuth,
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import {initializeFirestore} from 'firebase/firestore';
import {type Functions, getFunctions} from 'firebase/functions';

import {FUNCTIONS_REGION} from '@contract';

const PASSWORD_CHECK_APP_NAME = 'password-check';

/** Creates the default Firebase app. The entry file calls it before rendering. */
export function initializeFirebase(
  settings: FirebaseOptions,
  persistence: Persistence,
): void {
  const app = initializeApp(settings);
  initializeAuth(app, {persistence});
  initializeAuth(initializeApp(settings, PASSWORD_CHECK_APP_NAME), {
    persistence: inMemoryPersistence,
  });
  // React Native's networking does not stream responses.
  initializeFirestore(app, {experimentalForceLongPolling: true});
}

export function getRegionalFunctions(): Functions {
  return getFunctions(getApp(), FUNCTIONS_REGION);
}

/** A second Auth instance, so that checking a password leaves the PIN-verified session intact. */
export function getPasswordCheckAuth(): Auth {
  return getAuth(getApp(PASSWORD_CHECK_APP_NAME));
}
