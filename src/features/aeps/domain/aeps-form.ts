import {z} from 'zod';

import {
  aadhaarOrVirtualIdSchema,
  aadhaarSchema,
  aepsAmountSchema,
  type AepsService,
  documentIdSchema,
  isEnquiryService,
  mobileSchema,
  normalizeCode,
  type PartnerSteps,
  rupeesSchema,
  VIRTUAL_ID_LENGTH,
} from '@contract';

const AADHAAR_LENGTH = 12;

export const accountFormSchema = z.object({
  aadhaar: aadhaarSchema,
  bank_id: documentIdSchema,
});

/** The customer form. A field that `service` or `steps` hides is not validated. */
export function createAepsFormSchema(
  service: AepsService,
  steps: PartnerSteps,
) {
  return accountFormSchema.extend({
    aadhaar: aadhaarOrVirtualIdSchema,
    amount_paise: isEnquiryService(service)
      ? z.string().transform(() => 0)
      : rupeesSchema.pipe(aepsAmountSchema),
    customer_mobile: steps.aeps_customer_mobile
      ? mobileSchema
      : z.string().transform(() => null),
  });
}

export type AepsFormValues = z.output<ReturnType<typeof createAepsFormSchema>>;

export function isAadhaarComplete(text: string): boolean {
  return normalizeCode(text).length >= AADHAAR_LENGTH;
}

export function isVirtualIdComplete(text: string): boolean {
  return normalizeCode(text).length >= VIRTUAL_ID_LENGTH;
}

/** Whether typing more digits can no longer make `text` a valid amount, so its error may be shown. */
export function isAmountComplete(text: string): boolean {
  const amountSchema = rupeesSchema.pipe(aepsAmountSchema);
  return !['', '0', '00', '000'].some(
    suffix => amountSchema.safeParse(text + suffix).success,
  );
}
