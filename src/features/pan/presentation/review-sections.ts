import type {TFunction} from 'i18next';

import {
  formatApplicantName,
  formatDay,
  getLabels,
  type Language,
  type ReceiptRow,
} from '@contract';

import type {InputStep, PanTextField, ParsedPanForm} from '../domain/pan-form';

interface ReviewSection {
  step: InputStep;
  rows: ReceiptRow[];
}

/** The application as it will be sent, by step. The Aadhaar number is in full so that it can be read back. */
export function listReviewSections(
  {applicant, correction, documents}: ParsedPanForm,
  t: TFunction,
  language: Language,
): ReviewSection[] {
  const buildRow = (field: PanTextField | 'changes', value: string) => ({
    label: t(`pan.fields.${field}`),
    value,
  });
  const sections: ReviewSection[] = [
    {
      step: 'identity',
      rows: [
        {label: t('common.fields.name'), value: formatApplicantName(applicant)},
        buildRow('birth_date', formatDay(applicant.birth_date, language)),
        buildRow('gender', t(`pan.genders.${applicant.gender}`)),
      ],
    },
    {
      step: 'contact',
      rows: [
        buildRow('father_name', applicant.father_name),
        buildRow('mother_name', applicant.mother_name),
        buildRow('mobile', applicant.mobile),
        buildRow('email', applicant.email),
      ],
    },
    {
      step: 'address',
      rows: [
        buildRow('street', applicant.street),
        buildRow('town', applicant.town),
        buildRow('postal_code', applicant.postal_code),
        buildRow('state', getLabels(language).states[applicant.state]),
      ],
    },
    {
      step: 'documents',
      rows: [
        buildRow('aadhaar', applicant.aadhaar.replace(/\d{4}(?=\d)/g, '$& ')),
        {label: t('pan.photos'), value: String(Object.keys(documents).length)},
      ],
    },
  ];
  if (!correction) return sections;
  const changeLabels = correction.changes.map(change =>
    t(`pan.changes.${change}`),
  );
  return [
    {
      step: 'correction',
      rows: [
        buildRow('pan', correction.pan),
        buildRow('changes', changeLabels.join(', ')),
      ],
    },
    ...sections,
  ];
}
