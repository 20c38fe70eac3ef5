import {useTranslation} from 'react-i18next';

import {SelectField} from '@components/form';
import {useStateOptions} from '@shared/forms/useStateOptions';

import {PanField, type StepFieldsProps} from './PanField';

export function AddressFields({form}: StepFieldsProps) {
  const {t} = useTranslation();
  return (
    <>
      <PanField form={form} name="street" nextName="town" kind="name" />
      <PanField form={form} name="town" nextName="postal_code" kind="name" />
      <PanField form={form} name="postal_code" kind="digits" />
      <SelectField
        form={form}
        name="state"
        label={t('pan.fields.state')}
        options={useStateOptions()}
      />
    </>
  );
}
