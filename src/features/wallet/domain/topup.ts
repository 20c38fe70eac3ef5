import {z} from 'zod';

import {
  paiseSchema,
  rupeesSchema,
  type TopupMode,
  type TopupRequest,
  upiAmountSchema,
  utrSchema,
} from '@contract';

/** The status in more detail: `unpaid` is a pending QR, and a rejection without an approver names its cause. */
export function getTopupState({status, closed_as, qr}: TopupRequest) {
  if (closed_as) return closed_as;
  return status === 'pending' && qr ? 'unpaid' : status;
}
export type TopupState = ReturnType<typeof getTopupState>;

/** The Add money form. A field that `mode` hides is not validated. */
export function createTopupFormSchema(mode: TopupMode) {
  return z.object({
    amount_paise: rupeesSchema.pipe(
      mode === 'online' ? upiAmountSchema : paiseSchema,
    ),
    utr: mode === 'manual' ? utrSchema : z.string(),
    slip: z.string(),
  });
}
