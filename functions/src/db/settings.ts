import type {Firestore} from 'firebase-admin/firestore';

import {
  BUSINESS_SETTINGS_ID,
  type BusinessSettings,
  DEFAULT_BUSINESS_SETTINGS,
} from '@contract';

import {settingsCollection} from './collections';
import type {Commit} from './commit';

export function getBusinessSettingsRef(db: Firestore) {
  return settingsCollection(db).doc(BUSINESS_SETTINGS_ID);
}

export async function fetchBusinessSettings(
  db: Firestore,
): Promise<BusinessSettings> {
  const snapshot = await getBusinessSettingsRef(db).get();
  return {...DEFAULT_BUSINESS_SETTINGS, ...snapshot.data()};
}

export async function readBusinessSettings(
  commit: Commit,
): Promise<BusinessSettings> {
  const stored = await commit.get(getBusinessSettingsRef(commit.db));
  return {...DEFAULT_BUSINESS_SETTINGS, ...stored};
}
