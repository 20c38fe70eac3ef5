import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {SelectField, TextField} from '@components/form';
import {Button} from '@components/ui';
import {
  COMPANY_ENTRY_KINDS,
  ENTRY_PARTNER_RULES,
  formatRupees,
} from '@contract';
import {useClientRef} from '@shared/checkout/client-ref';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import {DayButton} from '@shared/periods/DayButton';
import {useToday} from '@shared/periods/useToday';
import type {RouteProps} from '@shared/routes';

import {BANK_OPTION, entryFormSchema} from '../../domain/entry-form';
import {describeEntry, type EntryDraft} from '../describe-entry';

export function CompanyEntryScreen({
  navigation,
  route,
}: RouteProps<'AdminCompanyEntry'>) {
  const {t} = useTranslation();
  const today = useToday();
  const clientRef = useClientRef();
  const [draft, setDraft] = useState<EntryDraft | null>(null);
  const form = useSchemaForm(entryFormSchema, {
    kind: 'opening_balance',
    account: BANK_OPTION,
    amount_paise: '',
    day: today,
    reason: '',
  });
  const kind = form.watch('kind');
  const partnerRule = ENTRY_PARTNER_RULES[kind];
  const accountOptions = [
    ...(partnerRule === 'optional'
      ? [{value: BANK_OPTION, label: t('company.bank')}]
      : []),
    ...route.params.partnerIds.map(id => ({value: id, label: id})),
  ];

  return (
    <AppScreen
      requiresNetwork
      title={t('company.entries.record')}
      footer={
        <Button
          title={t('common.continue')}
          onPress={form.handleSubmit(values => setDraft(values))}
        />
      }>
      <SelectField
        form={form}
        name="kind"
        label={t('company.entries.kind')}
        hint={
          kind === 'opening_balance'
            ? t('company.entries.openingHint')
            : undefined
        }
        options={COMPANY_ENTRY_KINDS.map(value => ({
          value,
          label: t(`company.entries.kinds.${value}`),
        }))}
      />
      {partnerRule !== 'none' && (
        <SelectField
          form={form}
          name="account"
          label={t('company.entries.account')}
          options={accountOptions}
        />
      )}
      <View className="flex-row">
        <DayButton
          label={t('company.entries.day')}
          day={form.watch('day')}
          maxDay={today}
          onChange={day => form.setValue('day', day)}
        />
      </View>
      <TextField
        form={form}
        name="amount_paise"
        nextName="reason"
        kind="amount"
        label={t('common.amount')}
      />
      <TextField
        form={form}
        name="reason"
        label={t('company.entries.note')}
        hint={t('company.entries.noteHint')}
      />
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
      {draft && (
        <PinActionSheet
          title={t('company.entries.record')}
          rows={describeEntry(draft)}
          confirmTitle={t('company.entries.confirm', {
            amount: formatRupees(draft.amount_paise),
          })}
          action={pin =>
            callFunction('recordCompanyEntry', {
              ...draft,
              pin,
              client_ref: clientRef,
            })
          }
          onSuccess={() => {
            void refreshCallQuery('compareBalances');
            navigation.popTo('AdminBalances');
          }}
          onClose={() => setDraft(null)}
        />
      )}
    </AppScreen>
  );
}
