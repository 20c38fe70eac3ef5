import {z} from 'zod';

import {
  type CompanySettings,
  companySettingsSchema,
  flattenSettings,
  rupeesOrZeroSchema,
  rupeesSchema,
  toRupeesText,
} from '@contract';

import {percentTextSchema} from './slab-form';

const {shape} = companySettingsSchema;

const blankAsNullSchema = z.string().transform(text => text.trim() || null);

/** Typed text to settings. A blank optional field clears its setting. */
export const settingsFormSchema = z.object({
  company_name: shape.company_name,
  company_upi_address: blankAsNullSchema.pipe(shape.company_upi_address),
  company_bank_account: z
    .object({account_no: z.string().trim(), ifsc: z.string().trim()})
    .transform(account => (account.account_no || account.ifsc ? account : null))
    .pipe(shape.company_bank_account),
  pan_fee_paise: rupeesSchema.pipe(shape.pan_fee_paise),
  instant_payout_limit_paise: rupeesOrZeroSchema.pipe(
    shape.instant_payout_limit_paise,
  ),
  tds_percent: percentTextSchema.pipe(shape.tds_percent),
  tds_threshold_paise: rupeesOrZeroSchema.pipe(shape.tds_threshold_paise),
  messaging_url: blankAsNullSchema.pipe(shape.messaging_url),
  support_phone: blankAsNullSchema.pipe(shape.support_phone),
  min_app_version: blankAsNullSchema.pipe(shape.min_app_version),
});
export type SettingsFormValues = z.input<typeof settingsFormSchema>;

export function toSettingsFormValues(
  settings: CompanySettings,
): SettingsFormValues {
  return {
    company_name: settings.company_name,
    company_upi_address: settings.company_upi_address ?? '',
    company_bank_account: settings.company_bank_account ?? {
      account_no: '',
      ifsc: '',
    },
    pan_fee_paise: toRupeesText(settings.pan_fee_paise),
    instant_payout_limit_paise: toRupeesText(
      settings.instant_payout_limit_paise,
    ),
    tds_percent: String(settings.tds_percent),
    tds_threshold_paise: toRupeesText(settings.tds_threshold_paise),
    messaging_url: settings.messaging_url ?? '',
    support_phone: settings.support_phone ?? '',
    min_app_version: settings.min_app_version ?? '',
  };
}

/** Only the edited fields are sent, so two admins do not overwrite each other's changes. */
export function pickChangedSettings(
  initial: CompanySettings,
  edited: CompanySettings,
): Partial<CompanySettings> {
  const initialValues = flattenSettings(initial);
  const editedValues = flattenSettings(edited);
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([field]) => editedValues[field] !== initialValues[field],
    ),
  );
}
