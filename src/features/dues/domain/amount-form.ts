import {z} from 'zod';

import {rupeesSchema} from '@contract';

interface AmountLimits {
  /** Omitted if the amount does not lower dues. */
  duePaise?: number;
  /** Omitted if the amount does not leave the wallet, or the balance is unknown. */
  spendablePaise?: number;
}

export function createAmountFormSchema({
  duePaise = Infinity,
  spendablePaise = Infinity,
}: AmountLimits) {
  return z.object({
    amount_paise: rupeesSchema
      .refine(amountPaise => amountPaise <= duePaise, {error: 'over_dues'})
      .refine(amountPaise => amountPaise <= spendablePaise, {
        error: 'over_spendable',
      }),
  });
}
