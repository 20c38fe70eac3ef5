import Config from 'react-native-config';

import {FUNCTIONS_REGION} from '@contract/call-routing';

function readSetting(key: string): string {
  const value = Config[key]?.trim();
  if (!value) {
    throw new Error(
      `${key} is missing from .env; set it and rebuild the native app`,
    );
  }
  return value;
}

/** The Firebase project that `.env` named when the native app was built. */
export function readFirebaseSettings() {
  const projectId = readSetting('FIREBASE_PROJECT_ID');
  return {
    apiKey: readSetting('FIREBASE_API_KEY'),
    projectId,
    appId: readSetting('FIREBASE_APP_ID'),
    functionsUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
  };
}

/** The app's number in the App Store; `null` if `.env` had none. */
export function readAppStoreId(): string | null {
  return Config.APP_STORE_ID?.trim() || null;
}
