import Config from 'react-native-config';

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
export function readFirebaseSettings(): {
  apiKey: string;
  projectId: string;
  appId: string;
} {
  return {
    apiKey: readSetting('FIREBASE_API_KEY'),
    projectId: readSetting('FIREBASE_PROJECT_ID'),
    appId: readSetting('FIREBASE_APP_ID'),
  };
}
