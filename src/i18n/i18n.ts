// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {CATALOGUES} from './catalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof CATALOGUES.en};
  }
}

export const i18n = createInstance();

/** Synchronous. It also makes `i18n` the instance behind `useTranslation`. */
export function initializeTranslations(): void {
  void i18n.use(initReactI18next).init({
    lng: 'en',
    initAsync: false,
    resources: {
      en: {translation: CATALOGUES.en},
      hi: {translation: CATALOGUES.hi},
    },
    interpolation: {escapeValue: false},
  });
}
