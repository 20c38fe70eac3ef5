import {restoreSavedQueries} from '@api/saved-queries';
import {watchAuthState} from '@api/sign-out';
import {watchNetwork} from '@api/watch-network';
import {initializeTranslations} from '@i18n/i18n';
import type {Devices} from '@services/devices';
import {discardExpiredForms} from '@shared/saved-forms/saved-forms.store';
import {restoreSavedStores} from '@store/persisted.store';
import {applySavedLanguage} from '@store/preferences.store';

import {migrateSavedData} from './migrate-saved-data';

/**
 * The whole start-up sequence. The entry file calls it once, and `App` shows no screen
 * until it has finished. No step waits for the network.
 */
export async function startApp(
  devices: Devices,
  connectFirebase: () => void | Promise<void>,
): Promise<void> {
  // First, so that a failure of a later step can be put into words.
  initializeTranslations();
  await Promise.all([migrateSavedData(), connectFirebase()]);
  await Promise.all([restoreSavedStores(), restoreSavedQueries()]);
  applySavedLanguage();
  discardExpiredForms(devices.photoCache);
  watchNetwork();
  // Last, so that a sign-out also wipes what was restored.
  watchAuthState(devices);
}
