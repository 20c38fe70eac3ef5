import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ChipGroup} from '@components/filters';
import {Field} from '@components/form';
import {birthDateSchema, formatDay, PAN_GENDERS} from '@contract';
import {describeFieldError} from '@i18n/messages';
import {useLanguage} from '@store/preferences.store';

import {PanField, type StepFieldsProps} from './PanField';

export function IdentityFields({form}: StepFieldsProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {control} = form;
  const gender = useController({control, name: 'gender'});
  const birthDay = birthDateSchema.safeParse(
    useWatch({control, name: 'birth_date'}),
  ).data;
  return (
    <>
      <PanField
        form={form}
        name="first_name"
        nextName="middle_name"
        kind="name"
      />
      <PanField
        form={form}
        name="middle_name"
        nextName="last_name"
        kind="name"
      />
      <PanField
        form={form}
        name="last_name"
        nextName="birth_date"
        kind="name"
      />
      <PanField
        form={form}
        name="birth_date"
        kind="digits"
        hint={birthDay ? formatDay(birthDay, language) : t('pan.birthDateHint')}
      />
      <Field
        label={t('pan.fields.gender')}
        error={describeFieldError(gender.fieldState.error)}>
        <ChipGroup
          layout="wrap"
          label={t('pan.fields.gender')}
          options={PAN_GENDERS.map(value => ({
            value,
            label: t(`pan.genders.${value}`),
          }))}
          value={gender.field.value ?? null}
          onChange={gender.field.onChange}
        />
      </Field>
    </>
  );
}
