import type {FieldPath, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';

import {SelectField, TextField} from '@components/form';
import type {personalDetailsSchema} from '@contract';

import {useStateOptions} from './useStateOptions';

type DetailsValues = z.input<typeof personalDetailsSchema>;

const TEXT_FIELDS = [
  {name: 'birth_date', kind: 'digits'},
  {name: 'street', kind: 'name'},
  {name: 'town', kind: 'name'},
  {name: 'district', kind: 'name'},
  {name: 'postal_code', kind: 'digits'},
] as const;

export function getEmptyPersonalDetails(state: string): DetailsValues {
  return {
    birth_date: '',
    street: '',
    town: '',
    district: '',
    postal_code: '',
    state,
  };
}

/** The birth date and address that a partner asks of an agent or a sender. */
export function PersonalDetailsFields<Values extends DetailsValues, Output>({
  form,
}: {
  form: UseFormReturn<Values, unknown, Output>;
}) {
  const {t} = useTranslation();
  return (
    <>
      {TEXT_FIELDS.map(({name, kind}, index) => (
        <TextField
          key={name}
          form={form}
          name={name as FieldPath<Values>}
          nextName={TEXT_FIELDS[index + 1]?.name as FieldPath<Values>}
          kind={kind}
          label={t(`partnerSteps.fields.${name}`)}
          hint={name === 'birth_date' ? t('transfer.birthDateHint') : undefined}
        />
      ))}
      <SelectField
        form={form}
        name={'state' as FieldPath<Values>}
        label={t('pan.fields.state')}
        options={useStateOptions()}
      />
    </>
  );
}
