import type {z} from 'zod';

import {
  aadhaarSchema,
  PAN_DOCUMENT_SCHEMAS,
  panAddressSchema,
  type PanApplicant,
  panApplicantSchema,
  type PanChange,
  panContactSchema,
  panCorrectionSchema,
  type PanDocumentKind,
  panIdentitySchema,
  type PanKind,
} from '@contract';

export type PanTextField = keyof PanApplicant | 'pan';

/** The form as typed. A field that was never shown is absent. */
export type PanFormValues = Partial<
  Record<PanTextField | PanDocumentKind, string> & {changes: PanChange[]}
>;

export type InputStep =
  'correction' | 'identity' | 'contact' | 'address' | 'documents';
export type PanStep = InputStep | 'review';

/** The steps that a draft keeps. The Aadhaar number and the photos belong to `documents`. */
const DRAFT_SCHEMAS = {
  correction: panCorrectionSchema,
  identity: panIdentitySchema,
  contact: panContactSchema,
  address: panAddressSchema,
};
const DRAFT_FIELDS = Object.values(DRAFT_SCHEMAS).flatMap(schema =>
  Object.keys(schema.shape),
);

const COMMON_STEPS = [
  'identity',
  'contact',
  'address',
  'documents',
  'review',
] as const;

/** The fields whose schemas need an empty value, not an absent one. */
export const EMPTY_PAN_FORM: PanFormValues = {
  middle_name: '',
  last_name: '',
  gender: '',
  changes: [],
};

export function listSteps(kind: PanKind): readonly PanStep[] {
  return kind === 'correction' ? ['correction', ...COMMON_STEPS] : COMMON_STEPS;
}

export function getStepSchema(
  kind: PanKind,
  step: InputStep,
): z.ZodType<unknown, PanFormValues> {
  return step === 'documents'
    ? PAN_DOCUMENT_SCHEMAS[kind].extend({aadhaar: aadhaarSchema})
    : DRAFT_SCHEMAS[step];
}

/** The first step that `values` does not satisfy, or `review` if there is none. */
export function findIncompleteStep(
  kind: PanKind,
  values: PanFormValues,
): PanStep {
  const isIncomplete = (step: PanStep) =>
    step !== 'review' && !getStepSchema(kind, step).safeParse(values).success;
  return listSteps(kind).find(isIncomplete) ?? 'review';
}

/** The non-empty values that may be saved on the phone. */
export function selectDraftValues(values: PanFormValues): PanFormValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => DRAFT_FIELDS.includes(field) && value?.length,
    ),
  );
}

/** Whether `values` holds something that a draft does not keep. */
export function hasUnsavedValues(values: PanFormValues): boolean {
  return Object.entries(values).some(
    ([field, value]) => !DRAFT_FIELDS.includes(field) && value?.length,
  );
}

/** Parses a complete form into the application fields of `submitPan`. Throws if a step is incomplete. */
export function parsePanForm(kind: PanKind, values: PanFormValues) {
  const applicant = panApplicantSchema.parse(values);
  if (kind === 'new')
    return {kind, applicant, documents: PAN_DOCUMENT_SCHEMAS.new.parse(values)};
  return {
    kind,
    applicant,
    correction: panCorrectionSchema.parse(values),
    documents: PAN_DOCUMENT_SCHEMAS.correction.parse(values),
  };
}

export type ParsedPanForm = ReturnType<typeof parsePanForm>;
