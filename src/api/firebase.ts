import {type FirebaseOptions, getApp, initializeApp} from 'firebase/app';
import {
  type Auth,
  getAuth,
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';

import type {FunctionName} from '@contract';

const PASSWORD_CHECK_APP_NAME = 'password-check';

export interface FirebaseSettings extends FirebaseOptions {
  /**
   * The address under which the functions are served. The SDK cannot derive it from a
   * region: React Native's `URL` accepts any text, so it takes the region for a domain.
   */
  functionsUrl: string;
}

/** Creates the default Firebase app. */
export function initializeFirebase(
  settings: FirebaseSettings,
  persistence: Persistence,
): void {
  const app = initializeApp(settings);
  initializeAuth(app, {persistence});
  initializeAuth(initializeApp(settings, PASSWORD_CHECK_APP_NAME), {
    persistence: inMemoryPersistence,
  });
}

/** The address of the function `functionName`. */
export function getCallableUrl(functionName: FunctionName): string {
  return `${(getApp().options as FirebaseSettings).functionsUrl}/${functionName}`;
}

/** A second Auth instance, so that checking a password leaves the PIN-verified session intact. */
export function getPasswordCheckAuth(): Auth {
  return getAuth(getApp(PASSWORD_CHECK_APP_NAME));
}
