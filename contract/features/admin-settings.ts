import {z} from 'zod';

import {appVersionSchema} from '../app-version';
import {accountNumberSchema, ifscSchema} from '../input/identifiers';
import {paiseSchema} from '../input/rupees';
import {
  createLineSchema,
  normalizeCode,
  normalizeTyped,
  rawTextSchema,
} from '../input/text';
import {RATE_VALUE_SCHEMAS} from './admin-slabs';
import {taxAmountSchema} from './tax';

const MAX_PAN_FEE_PAISE = 500_000;

/** The most that one IMPS transfer can carry. */
const MAX_INSTANT_PAYOUT_LIMIT_PAISE = 50_000_000;

/** A pattern, because React Native's `URL` validates nothing. It admits no `user@host`. */
const HTTPS_URL = /^https:\/\/[a-z\d-]+(\.[a-z\d-]+)+(:\d{1,5})?([/?#]\S*)?$/;

function lowercaseOrigin(url: string): string {
  return url.replace(/^https:\/\/[^/?#]*/i, origin => origin.toLowerCase());
}

/** The fields of `BusinessSettings` that `updateSettings` changes. `null` clears a field. */
export const companySettingsSchema = z.object({
  company_name: createLineSchema(60),
  company_upi_address: rawTextSchema
    .overwrite(text => normalizeTyped(text).toLowerCase())
    .regex(/^[\w.-]{2,100}@[a-z][a-z\d.]{1,63}$/, {error: 'upi_address_format'})
    .nullable(),
  company_bank_account: z
    .object({account_no: accountNumberSchema, ifsc: ifscSchema})
    .nullable(),
  pan_fee_paise: paiseSchema.max(MAX_PAN_FEE_PAISE, {error: 'pan_fee_range'}),
  instant_payout_limit_paise: z
    .int({error: 'amount_format'})
    .min(0, {error: 'payout_limit_range'})
    .max(MAX_INSTANT_PAYOUT_LIMIT_PAISE, {error: 'payout_limit_range'}),
  tds_percent: RATE_VALUE_SCHEMAS.percent,
  tds_threshold_paise: taxAmountSchema,
  messaging_url: rawTextSchema
    .overwrite(text => lowercaseOrigin(normalizeTyped(text)))
    .max(500, {error: 'too_long', abort: true})
    .regex(HTTPS_URL, {error: 'https_url_format'})
    .nullable(),
  support_phone: rawTextSchema
    .overwrite(text => normalizeCode(text).replace(/[()]/g, ''))
    .regex(/^\+?\d{8,13}$/, {error: 'phone_format'})
    .nullable(),
  min_app_version: appVersionSchema.nullable(),
});
export type CompanySettings = z.output<typeof companySettingsSchema>;

/** `settings` with the bank account as one string, for comparison and for the audit log. */
export function flattenSettings({
  company_bank_account: account,
  ...scalars
}: Partial<CompanySettings>): Record<string, string | number | null> {
  if (account === undefined) return scalars;
  return {
    ...scalars,
    company_bank_account: account && `${account.account_no} ${account.ifsc}`,
  };
}
