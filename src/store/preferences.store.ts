import type {Language} from '@contract';
import {i18n} from '@i18n/i18n';

import {createDeviceStore} from './persisted.store';

const usePreferencesStore = createDeviceStore<{language: Language}>(
  'preferences',
  {language: 'en'},
);

export function applySavedLanguage(): void {
  void i18n.changeLanguage(usePreferencesStore.getState().language);
}

export function useLanguage(): Language {
  return usePreferencesStore(state => state.language);
}

export function setLanguage(language: Language): void {
  usePreferencesStore.setState({language});
  applySavedLanguage();
}
