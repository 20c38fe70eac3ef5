import {restoreSavedQueries} from '@api/saved-queries';
import {watchAuthState} from '@api/sign-out';
import {watchNetwork} from '@api/watch-network';
import {initializeTranslations} from '@i18n/i18n';
import type {Devices} from '@services/devices';
import {discardExpiredForms} from '@shared/saved-forms/saved-forms.store';
import {restoreSavedStores} from '@store/persisted.store';
import {initializeLanguage} from '@store/preferences.store';

import {migrateSavedData} from './migrate-saved-data';

async function restoreAndWatch(
  devices: Devices,
  connection: Promise<void>,
): Promise<void> {
  try {
    await Promise.all([migrateSavedData(), connection]);
    await Promise.all([restoreSavedStores(), restoreSavedQueries()]);
  } finally {
    // Also after a failure, so that its screen is in the phone's language.
    initializeLanguage(devices.getLanguageCodes());
  }
  discardExpiredForms(devices.photoCache);
  void devices.photoCache.deletePickerFiles();
  watchNetwork();
  // Last, so that a sign-out also wipes what was restored.
  watchAuthState(devices);
}

/**
 * The whole start-up sequence, of which no step waits for the network. The entry file calls it
 * once. The returned function waits for the sequence, and runs it again if it has failed.
 */
export function startApp(
  devices: Devices,
  connectFirebase: () => void | Promise<void>,
): () => Promise<void> {
  // First, so that the error screen has its translations.
  initializeTranslations();
  let connection = Promise.resolve(connectFirebase());
  let attempt = restoreAndWatch(devices, connection);
  return () => {
    attempt = attempt.catch(() => {
      connection = connection.catch(connectFirebase);
      return restoreAndWatch(devices, connection);
    });
    return attempt;
  };
}
