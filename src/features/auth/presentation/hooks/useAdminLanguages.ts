import {useLayoutEffect} from 'react';

import {LANGUAGES} from '@contract';
import {ADMIN_LANGUAGES} from '@i18n/locales';
import {setAvailableLanguages} from '@store/preferences.store';

/** While `isAdmin`, limits the app to the languages that the admin screens have. */
export function useAdminLanguages(isAdmin: boolean): void {
  useLayoutEffect(() => {
    if (!isAdmin) return;
    setAvailableLanguages(ADMIN_LANGUAGES);
    return () => setAvailableLanguages(LANGUAGES);
  }, [isAdmin]);
}
