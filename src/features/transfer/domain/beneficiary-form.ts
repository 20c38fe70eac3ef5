import {z} from 'zod';

import {accountNumberSchema, codeSchema, ifscSchema} from '@contract';

export const beneficiaryFormSchema = z
  .object({
    account_no: accountNumberSchema,
    account_no_repeat: codeSchema,
    ifsc: ifscSchema,
  })
  .refine(values => values.account_no === values.account_no_repeat, {
    path: ['account_no_repeat'],
    error: 'account_mismatch',
  });

/** An account after its name check. `accountName` is `null` if the bank gave none. */
export interface CheckedAccount {
  accountNo: string;
  ifsc: string;
  accountName: string | null;
}
