import type {RefusalReason} from '@contract';
import {getLabels, type Language} from '@contract/locales';

import {SECTION_LOADERS} from './locales';
import type {en} from './locales/en';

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

/**
 * Each feature has one section. Its `refusals` word the server's refusal reasons, and its
 * `invalid` words the error codes of its schemas.
 */
export function buildCatalogue(language: Language) {
  // English defines the type. i18next falls back to it for the admin sections.
  const features = SECTION_LOADERS[language]() as FeatureStrings;
  return {
    ...features,
    refusals: mergeSection(features, 'refusals') satisfies Record<
      RefusalReason,
      string
    >,
    invalid: mergeSection(features, 'invalid'),
    services: getLabels(language).receipt.services,
    statuses: getLabels(language).receipt.statuses,
  };
}
