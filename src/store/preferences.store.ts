import {create} from 'zustand';

import {type Language, LANGUAGES} from '@contract/locales';
import {switchTranslations} from '@i18n/i18n';

import {createDeviceStore} from './persisted.store';

/** `language` is `null` until the user chooses one. */
const usePreferencesStore = createDeviceStore<{language: Language | null}>(
  'preferences',
  {language: null},
);

interface LanguageState {
  activeLanguage: Language;
  availableLanguages: Language[];
  phoneLanguageCodes: string[];
}

const useLanguageStore = create<LanguageState>(() => ({
  activeLanguage: 'en',
  availableLanguages: LANGUAGES,
  phoneLanguageCodes: [],
}));

/** Activates the first that is available of the user's choice, the phone's languages and English. */
function updateActiveLanguage(): void {
  const {availableLanguages, phoneLanguageCodes} = useLanguageStore.getState();
  const isAvailable = (code: string | null): code is Language =>
    availableLanguages.some(language => language === code);
  const chosenLanguage = usePreferencesStore.getState().language;
  const activeLanguage =
    [chosenLanguage, ...phoneLanguageCodes].find(isAvailable) ?? 'en';
  if (activeLanguage === useLanguageStore.getState().activeLanguage) return;
  switchTranslations(activeLanguage);
  useLanguageStore.setState({activeLanguage});
}

/** Call it after the saved stores are restored. */
export function initializeLanguage(phoneLanguageCodes: string[]): void {
  useLanguageStore.setState({phoneLanguageCodes});
  updateActiveLanguage();
}

/** Limits the app to `availableLanguages`, and keeps the user's saved choice. */
export function setAvailableLanguages(availableLanguages: Language[]): void {
  useLanguageStore.setState({availableLanguages});
  updateActiveLanguage();
}

export function setLanguage(language: Language): void {
  usePreferencesStore.setState({language});
  updateActiveLanguage();
}

export function useLanguage(): Language {
  return useLanguageStore(state => state.activeLanguage);
}

export function useAvailableLanguages(): Language[] {
  return useLanguageStore(state => state.availableLanguages);
}
