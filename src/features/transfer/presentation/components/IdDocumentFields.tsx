import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {SelectField, TextField} from '@components/form';
import {ID_DOCUMENT_TYPES} from '@contract';

import type {RemitterFormValues} from '../../domain/remitter-form';

/** Shown only if the partner declares `remitter_id_document`. */
export function IdDocumentFields({
  form,
}: {
  form: UseFormReturn<RemitterFormValues, unknown>;
}) {
  const {t} = useTranslation();
  return (
    <>
      <SelectField
        form={form}
        name="id_document.type"
        label={t('transfer.idType')}
        options={ID_DOCUMENT_TYPES.map(value => ({
          value,
          label: t(`transfer.idTypes.${value}`),
        }))}
      />
      <TextField
        form={form}
        name="id_document.number"
        kind={form.watch('id_document.type') === 'aadhaar' ? 'aadhaar' : 'code'}
        label={t('transfer.idNumber')}
        hint={t('transfer.idHint')}
        nextName="id_document.birth_date"
      />
      <TextField
        form={form}
        name="id_document.birth_date"
        kind="digits"
        label={t('transfer.birthDate')}
        hint={t('transfer.birthDateHint')}
        nextName="id_document.address"
      />
      <TextField
        form={form}
        name="id_document.address"
        kind="name"
        label={t('transfer.address')}
        nextName="otp"
      />
    </>
  );
}
