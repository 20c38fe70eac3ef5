import type {Language} from '@contract';
import {i18n} from '@i18n/i18n';

import {createDeviceStore} from './persisted.store';

const usePreferencesStore = createDeviceStore<{language: Language}>(
  'preferences',
  {language: 'en'},
);

usePreferencesStore.subscribe(({language}) => i18n.changeLanguage(language));

export function useLanguage(): Language {
  return usePreferencesStore(state => state.language);
}

export function setLanguage(language: Language): void {
  usePreferencesStore.setState({language});
}
