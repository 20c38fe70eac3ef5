import {z} from 'zod';

import {type CallTable, declareResult} from '../call-definition';
import {documentIdSchema} from '../input/identifiers';

export const SAVED_ACCOUNT_SERVICES = ['bill', 'recharge', 'dth'] as const;
export type SavedAccountService = (typeof SAVED_ACCOUNT_SERVICES)[number];

export const MAX_SAVED_ACCOUNT_QUERY_LENGTH = 100;

/** What a shop sees of a customer's saved account. Its full details stay on the server. */
export interface SavedAccount {
  id: string;
  provider_name: string;
  customer_name: string | null;
  /** It ends with the `customer_ref` of the account's transactions. */
  masked_number: string;
  last_amount_paise: number;
  last_paid_at: number;
}

export const saveConsentFields = {
  /** The customer agrees that this shop saves the account. A payment that fails at once saves nothing. */
  save_account: z.boolean({error: 'format'}).nullish(),
};

export const savedAccountInput = z.object({account_id: documentIdSchema});

const serviceSchema = z.enum(SAVED_ACCOUNT_SERVICES, {error: 'not_in_list'});

export const SAVED_ACCOUNTS_REFUSALS = ['saved_account_outdated'] as const;

export const savedAccountsCalls = {
  /** The caller's most recently paid matches; `match_count` counts all of them. */
  listSavedAccounts: {
    access: 'agent',
    hourlyLimit: 600,
    input: z.object({
      service: serviceSchema,
      /** The start of a name or of the last four characters, or a whole number or mobile. */
      query: z
        .string()
        .max(MAX_SAVED_ACCOUNT_QUERY_LENGTH, {error: 'too_long'}),
    }),
    result: declareResult<{accounts: SavedAccount[]; match_count: number}>(),
  },
  /** Does nothing if the caller has no such account. */
  removeSavedAccount: {
    access: 'agent',
    input: savedAccountInput.extend({service: serviceSchema}),
    result: declareResult(),
  },
} satisfies CallTable;
