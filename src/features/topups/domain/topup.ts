import {z} from 'zod';

import {
  paiseSchema,
  rupeesSchema,
  type TopupMode,
  upiAmountSchema,
  utrSchema,
} from '@contract';

/** `terms` asks the distributor for cash or credit, without a UTR. */
export type TopupFormMode = TopupMode | 'terms';

/** The Add money form. A field that `mode` hides is not validated. */
export function createTopupFormSchema(mode: TopupFormMode) {
  return z.object({
    amount_paise: rupeesSchema.pipe(
      mode === 'online' ? upiAmountSchema : paiseSchema,
    ),
    utr: mode === 'manual' ? utrSchema : z.string(),
    slip: z.string(),
  });
}
