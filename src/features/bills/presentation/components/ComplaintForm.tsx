import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {SelectField, TextField} from '@components/form';
import {Text} from '@components/ui';
import {BILL_COMPLAINT_TYPES, billComplaintSchema} from '@contract';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {FormScreen} from '@shared/forms/FormScreen';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';

import {BrandMark} from './BrandMark';

export function ComplaintForm({transactionId}: {transactionId: string}) {
  const {t} = useTranslation();
  const form = useSchemaForm(billComplaintSchema, {type: '', description: ''});
  // It reloads after an error too, because a call whose reply was lost may have succeeded.
  const submission = useFormSubmit(form, values =>
    callFunction('raiseBillComplaint', {
      ...values,
      transaction_id: transactionId,
    }).finally(() => refreshCallQuery('getBillComplaint')),
  );

  return (
    <FormScreen
      requiresNetwork
      title={t('bills.complaint.title')}
      headerAction={<BrandMark />}
      submission={submission}
      submitTitle={t('bills.complaint.send')}>
      <Text tone="neutral">{t('bills.complaint.intro')}</Text>
      <SelectField
        form={form}
        name="type"
        label={t('bills.complaint.type')}
        options={BILL_COMPLAINT_TYPES.map(value => ({
          value,
          label: t(`bills.complaint.types.${value}`),
        }))}
      />
      <TextField
        form={form}
        name="description"
        kind="multiline"
        label={t('bills.complaint.description')}
      />
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </FormScreen>
  );
}
