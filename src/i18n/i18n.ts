import {createInstance, type TFunction} from 'i18next';
import {initReactI18next} from 'react-i18next';

import type {Language} from '@contract';
import {formatInteger} from '@contract/format';

import {buildCatalogue} from './catalogues';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: ReturnType<typeof buildCatalogue>};
  }
}

export const i18n = createInstance();

/** Synchronous. It also makes `i18n` the instance behind `useTranslation`. */
export function initializeTranslations(): void {
  void i18n.use(initReactI18next).init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    resources: {en: {translation: buildCatalogue('en')}},
    interpolation: {escapeValue: false},
  });
  // The built-in format gives native digits for bn, mr and as, and no lakhs for kn.
  i18n.services.formatter?.add('number', formatInteger);
}

function loadCatalogue(language: Language): void {
  if (!i18n.hasResourceBundle(language, 'translation'))
    i18n.addResourceBundle(language, 'translation', buildCatalogue(language));
}

/** Synchronous. */
export function switchTranslations(language: Language): void {
  loadCatalogue(language);
  void i18n.changeLanguage(language);
}

/** Returns a `t` for `language`, which can differ from the app's. */
export function getTranslator(language: Language): TFunction {
  loadCatalogue(language);
  return i18n.getFixedT(language);
}
