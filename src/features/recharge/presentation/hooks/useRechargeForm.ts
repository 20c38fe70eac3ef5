import {z} from 'zod';

import {rechargeAmountSchema, rupeesSchema, toRupeesText} from '@contract';
import {useSchemaForm} from '@shared/forms/useSchemaForm';

export const typedAmountSchema = rupeesSchema.pipe(rechargeAmountSchema);

/** The two typed fields of a mobile or DTH recharge. */
export function useRechargeForm(
  numberSchema: z.ZodType<string, string>,
  initialPaise?: number,
) {
  return useSchemaForm(
    z.object({number: numberSchema, amount_paise: typedAmountSchema}),
    {number: '', amount_paise: initialPaise ? toRupeesText(initialPaise) : ''},
  );
}

export type RechargeForm = ReturnType<typeof useRechargeForm>;
