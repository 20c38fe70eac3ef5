import type {Language} from '@contract';
import {createDeviceStore} from '@store/persisted.store';
import {useLanguage} from '@store/preferences.store';

interface ReceiptPreferences {
  /** `null` follows the app's language. */
  language: Language | null;
  isSpeechEnabled: boolean;
}

export const useReceiptPreferencesStore = createDeviceStore<ReceiptPreferences>(
  'receipt-preferences',
  {language: null, isSpeechEnabled: true},
);

/** The language in which every receipt starts, and its setter. */
export function useDefaultReceiptLanguage() {
  const appLanguage = useLanguage();
  const savedLanguage = useReceiptPreferencesStore(state => state.language);
  const setDefaultLanguage = (language: Language) =>
    useReceiptPreferencesStore.setState({
      language: language === appLanguage ? null : language,
    });
  return [savedLanguage ?? appLanguage, setDefaultLanguage] as const;
}
