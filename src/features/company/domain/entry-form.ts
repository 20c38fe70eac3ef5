import {z} from 'zod';

import {
  COMPANY_ACCOUNTS,
  COMPANY_ENTRY_KINDS,
  daySchema,
  ENTRY_PARTNER_RULES,
  reasonSchema,
  rupeesSchema,
} from '@contract';

/** The value of the form's `account` for the bank; any other is a partner's id. */
export const BANK_OPTION = COMPANY_ACCOUNTS.bank;

export const entryFormSchema = z
  .object({
    kind: z.enum(COMPANY_ENTRY_KINDS),
    account: z.string(),
    amount_paise: rupeesSchema,
    day: daySchema,
    reason: reasonSchema,
  })
  .refine(
    ({kind, account}) =>
      ENTRY_PARTNER_RULES[kind] !== 'required' || account !== BANK_OPTION,
    {path: ['account'], error: 'not_in_list'},
  )
  .transform(({account, ...entry}) => ({
    ...entry,
    partner_id:
      account === BANK_OPTION || ENTRY_PARTNER_RULES[entry.kind] === 'none'
        ? null
        : account,
  }));
