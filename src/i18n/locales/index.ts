import type {Language} from '@contract';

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

/** The languages that also have the sections of `admin-index.ts`. */
export const ADMIN_LANGUAGES: Language[] = ['en', 'hi'];

export const SECTION_LOADERS: Record<Language, () => object> = {
  en: () => en,
  hi: () => hi,
  bn: () => bn,
  mr: () => mr,
  te: () => te,
  ta: () => ta,
  gu: () => gu,
  kn: () => kn,
  ml: () => ml,
  or: () => or,
  pa: () => pa,
  as: () => as,
};
