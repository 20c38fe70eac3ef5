import type {Firestore} from 'firebase-admin/firestore';

import {
  BUSINESS_SETTINGS_ID,
  type BusinessSettings,
  DEFAULT_BUSINESS_SETTINGS,
} from '@contract';

import {settingsCollection} from './collections';

export async function fetchBusinessSettings(
  db: Firestore,
): Promise<BusinessSettings> {
  const snapshot = await settingsCollection(db).doc(BUSINESS_SETTINGS_ID).get();
  return {...DEFAULT_BUSINESS_SETTINGS, ...snapshot.data()};
}
