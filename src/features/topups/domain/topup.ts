import {z} from 'zod';

import {
  paiseSchema,
  rupeesSchema,
  type TopupMode,
  upiAmountSchema,
  utrSchema,
} from '@contract';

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
