// Named imports only: a release build then evaluates a language at its first use.
import {as} from './as.json';
import {bn} from './bn.json';
import {en} from './en';
import {gu} from './gu.json';
import {hi} from './hi';
import {kn} from './kn.json';
import {ml} from './ml.json';
import {mr} from './mr.json';
import {or} from './or.json';
import {pa} from './pa.json';
import {ta} from './ta.json';
import {te} from './te.json';

/** Each language by its ISO 639-1 code, in the picker's order. */
const LOCALES = {
  en: {name: 'English', englishName: 'English', loadLabels: () => en},
  hi: {name: 'हिन्दी', englishName: 'Hindi', loadLabels: () => hi},
  bn: {name: 'বাংলা', englishName: 'Bengali', loadLabels: () => bn},
  mr: {name: 'मराठी', englishName: 'Marathi', loadLabels: () => mr},
  te: {name: 'తెలుగు', englishName: 'Telugu', loadLabels: () => te},
  ta: {name: 'தமிழ்', englishName: 'Tamil', loadLabels: () => ta},
  gu: {name: 'ગુજરાતી', englishName: 'Gujarati', loadLabels: () => gu},
  kn: {name: 'ಕನ್ನಡ', englishName: 'Kannada', loadLabels: () => kn},
  ml: {name: 'മലയാളം', englishName: 'Malayalam', loadLabels: () => ml},
  or: {name: 'ଓଡ଼ିଆ', englishName: 'Odia', loadLabels: () => or},
  pa: {name: 'ਪੰਜਾਬੀ', englishName: 'Punjabi', loadLabels: () => pa},
  as: {name: 'অসমীয়া', englishName: 'Assamese', loadLabels: () => as},
};

export type Language = keyof typeof LOCALES;
export const LANGUAGES = Object.keys(LOCALES) as Language[];

/** Returns the name of `language` in its own script and in English. */
export function getLanguageNames(language: Language) {
  const {name, englishName} = LOCALES[language];
  return {name, englishName};
}

/** Returns the wording that the app and the server's documents share. */
export function getLabels(language: Language): typeof en {
  return LOCALES[language].loadLabels();
}
