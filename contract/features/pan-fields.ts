import {z} from 'zod';

import {
  aadhaarSchema,
  emailSchema,
  mobileSchema,
  panSchema,
} from '../input/identifiers';
import {photoSchema} from '../input/photo';
import {stateSchema} from '../input/states';
import {
  codeSchema,
  createLineSchema,
  normalizeLine,
  rawTextSchema,
} from '../input/text';
import {birthDateSchema} from './pan-birth-date';
import {createLeadingPanNameSchema, createPanNameSchema} from './pan-name';

export const PAN_GENDERS = ['male', 'female', 'transgender'] as const;

/** What a correction can change. */
export const PAN_CHANGES = [
  'name',
  'birth_date',
  'gender',
  'parents',
  'address',
  'contact',
  'photo',
  'signature',
] as const;
export type PanChange = (typeof PAN_CHANGES)[number];

/** Three parts of this length still fit a receipt's `applicant_name`. */
const MAX_NAME_PART_LENGTH = 39;
const MAX_PARENT_NAME_LENGTH = 80;

const namePartSchema = createPanNameSchema(MAX_NAME_PART_LENGTH);
const parentNameSchema = createLeadingPanNameSchema(MAX_PARENT_NAME_LENGTH);

/** `middle_name` and `last_name` may be empty, because some people have one name. */
export const panIdentitySchema = z.object({
  first_name: createLeadingPanNameSchema(MAX_NAME_PART_LENGTH),
  middle_name: namePartSchema,
  last_name: namePartSchema,
  birth_date: birthDateSchema,
  gender: rawTextSchema.pipe(
    z.enum(PAN_GENDERS, {error: 'pan_gender_required'}),
  ),
});

export const panContactSchema = z.object({
  father_name: parentNameSchema,
  mother_name: parentNameSchema,
  mobile: mobileSchema,
  email: emailSchema,
});

export const panAddressSchema = z.object({
  street: createLineSchema(120),
  town: createLineSchema(60),
  postal_code: codeSchema.regex(/^[1-9]\d{5}$/, {error: 'postal_code_format'}),
  state: stateSchema,
});

export const panApplicantSchema = z.object({
  ...panIdentitySchema.shape,
  ...panContactSchema.shape,
  ...panAddressSchema.shape,
  aadhaar: aadhaarSchema,
});
export type PanApplicant = z.output<typeof panApplicantSchema>;

export const panCorrectionSchema = z.object({
  pan: panSchema,
  changes: z
    .array(z.enum(PAN_CHANGES))
    .min(1, {error: 'pan_changes_required'})
    .max(PAN_CHANGES.length)
    .overwrite(changes => [...new Set(changes)]),
});
export type PanCorrection = z.output<typeof panCorrectionSchema>;

const commonDocumentsSchema = z.object({
  identity_proof: photoSchema,
  address_proof: photoSchema,
  birth_proof: photoSchema,
  photo: photoSchema,
  signature: photoSchema,
});

/** The photos that each kind of application needs. */
export const PAN_DOCUMENT_SCHEMAS = {
  new: commonDocumentsSchema,
  correction: commonDocumentsSchema.extend({change_proof: photoSchema}),
};

export type PanKind = keyof typeof PAN_DOCUMENT_SCHEMAS;
export type PanDocumentKind =
  keyof typeof PAN_DOCUMENT_SCHEMAS.correction.shape;

export function listPanDocumentKinds(kind: PanKind): PanDocumentKind[] {
  return PAN_DOCUMENT_SCHEMAS[kind].keyof().options;
}

export function formatApplicantName(
  names: Pick<PanApplicant, 'first_name' | 'middle_name' | 'last_name'>,
): string {
  return normalizeLine(
    `${names.first_name} ${names.middle_name} ${names.last_name}`,
  );
}
