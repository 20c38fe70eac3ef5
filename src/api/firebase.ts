import {type FirebaseOptions, getApp, initializeApp} from 'firebase/app';
import {initializeAuth, type Persistence} from 'firebase/auth';
import {initializeFirestore} from 'firebase/firestore';
import {type Functions, getFunctions} from 'firebase/functions';

import {FUNCTIONS_REGION} from '@contract';

/** Creates the default Firebase app. The entry file calls it before rendering. */
export function initializeFirebase(
  settings: FirebaseOptions,
  persistence: Persistence,
): void {
  const app = initializeApp(settings);
  initializeAuth(app, {persistence});
  // React Native's networking does not stream responses.
  initializeFirestore(app, {experimentalForceLongPolling: true});
}

export function getRegionalFunctions(): Functions {
  return getFunctions(getApp(), FUNCTIONS_REGION);
}
