import {z} from 'zod';

import {idDocumentSchema, otpSchema, personNameSchema} from '@contract';

/** A field that is not shown has no value, so it is not validated. */
export const remitterFormSchema = z.object({
  name: personNameSchema.optional(),
  id_document: idDocumentSchema.optional(),
  otp: otpSchema,
});
export type RemitterFormValues = z.input<typeof remitterFormSchema>;

export const EMPTY_ID_DOCUMENT = {
  type: 'aadhaar',
  number: '',
  birth_date: '',
  address: '',
} as const;

export function getEmptyRemitterForm(fields: {
  needsName: boolean;
  needsIdDocument: boolean;
}): RemitterFormValues {
  return {
    ...(fields.needsName && {name: ''}),
    ...(fields.needsIdDocument && {id_document: EMPTY_ID_DOCUMENT}),
    otp: '',
  };
}
