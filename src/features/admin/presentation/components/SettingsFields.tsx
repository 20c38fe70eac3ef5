import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {TextField} from '@components/form';
import {Section, Text} from '@components/ui';
import type {CompanySettings} from '@contract';
import {useDevices} from '@providers/devices.context';
import {IfscNotice, useIfscLookup} from '@shared/forms/IfscNotice';

import type {SettingsFormValues} from '../../domain/settings-form';

export function SettingsFields({
  form,
}: {
  form: UseFormReturn<SettingsFormValues, unknown, CompanySettings>;
}) {
  const {t} = useTranslation();
  const {appVersion} = useDevices();
  const ifscLookup = useIfscLookup(form.watch('company_bank_account.ifsc'));
  return (
    <>
      <TextField
        form={form}
        name="company_name"
        kind="name"
        label={t('admin.fields.company_name')}
      />
      <TextField
        form={form}
        name="pan_fee_paise"
        kind="decimal"
        label={t('admin.fields.pan_fee_paise')}
        hint={t('admin.settings.panFeeHint')}
      />
      <TextField
        form={form}
        name="instant_payout_limit_paise"
        kind="decimal"
        label={t('admin.fields.instant_payout_limit_paise')}
        hint={t('adminPayouts.limitHint')}
      />
      <TextField
        form={form}
        name="support_phone"
        kind="digits"
        label={t('admin.fields.support_phone')}
        hint={t('adminIdentity.supportPhoneHint')}
      />
      <TextField
        form={form}
        name="messaging_url"
        kind="url"
        label={t('admin.fields.messaging_url')}
        hint={t('admin.settings.messagingHint')}
      />
      <TextField
        form={form}
        name="min_app_version"
        kind="code"
        label={t('admin.fields.min_app_version')}
        hint={t('admin.settings.versionHint', {version: appVersion})}
      />
      <Section title={t('tax.link')}>
        <Text variant="small">{t('adminTax.settingsHint')}</Text>
      </Section>
      <TextField
        form={form}
        name="tds_percent"
        kind="decimal"
        label={t('admin.fields.tds_percent')}
      />
      <TextField
        form={form}
        name="tds_threshold_paise"
        kind="decimal"
        label={t('admin.fields.tds_threshold_paise')}
      />
      <Section title={t('admin.settings.topups')}>
        <Text variant="small">{t('admin.settings.topupsHint')}</Text>
      </Section>
      <TextField
        form={form}
        name="company_upi_address"
        kind="email"
        label={t('admin.fields.company_upi_address')}
      />
      <TextField
        form={form}
        name="company_bank_account.account_no"
        nextName="company_bank_account.ifsc"
        kind="digits"
        label={t('common.fields.accountNumber')}
      />
      <TextField
        form={form}
        name="company_bank_account.ifsc"
        kind="code"
        label={t('common.fields.ifsc')}
      />
      {ifscLookup && <IfscNotice lookup={ifscLookup} />}
    </>
  );
}
