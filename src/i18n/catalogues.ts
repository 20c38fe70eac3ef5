import {type Language, RECEIPT_LABELS, type RefusalReason} from '@contract';

import * as en from './en';
import * as hi from './hi';

type FeatureStrings = typeof en;
type SharedSection = 'refusals' | 'invalid';

/** The keys of `Section` across the features that have it. */
type SectionKey<Section extends SharedSection> = {
  [Feature in keyof FeatureStrings]: FeatureStrings[Feature] extends Record<
    Section,
    infer Strings
  >
    ? keyof Strings
    : never;
}[keyof FeatureStrings];

function mergeSection<Section extends SharedSection>(
  features: FeatureStrings,
  section: Section,
): Record<SectionKey<Section>, string> {
  const sections = Object.values(features).map(
    strings => (strings as Partial<Record<SharedSection, object>>)[section],
  );
  return Object.assign({}, ...sections);
}

function buildCatalogue(features: FeatureStrings, language: Language) {
  return {
    ...features,
    refusals: mergeSection(features, 'refusals') satisfies Record<
      RefusalReason,
      string
    >,
    invalid: mergeSection(features, 'invalid'),
    services: RECEIPT_LABELS[language].services,
    statuses: RECEIPT_LABELS[language].statuses,
  };
}

/**
 * Each feature has one file per language. Its `refusals` word the server's refusal
 * reasons, and its `invalid` words the error codes of its schemas.
 */
export const CATALOGUES = {
  en: buildCatalogue(en, 'en'),
  hi: buildCatalogue(hi, 'hi'),
};
