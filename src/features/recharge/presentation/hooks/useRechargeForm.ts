import {z} from 'zod';

import {rechargeAmountSchema, rupeesSchema} from '@contract';
import {useSchemaForm} from '@shared/forms/useSchemaForm';

export const typedAmountSchema = rupeesSchema.pipe(rechargeAmountSchema);

/** The two typed fields of a mobile or DTH recharge. */
export function useRechargeForm(numberSchema: z.ZodType<string, string>) {
  return useSchemaForm(
    z.object({number: numberSchema, amount_paise: typedAmountSchema}),
    {number: '', amount_paise: ''},
  );
}

export type RechargeForm = ReturnType<typeof useRechargeForm>;
