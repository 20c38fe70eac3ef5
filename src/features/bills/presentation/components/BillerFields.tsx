import {useTranslation} from 'react-i18next';

import {SelectField} from '@components/form';
import type {BillerField} from '@contract';
import {RuleField} from '@shared/forms/RuleField';

import type {useBillAccountForm} from '../hooks/useBillAccountForm';

interface BillerFieldsProps {
  form: ReturnType<typeof useBillAccountForm>['form'];
  fields: BillerField[];
  autoFocus: boolean;
}

/** The keyboard's Next key stops before a drop-down, so that the agent does not skip it. */
function getNextFieldName(fields: BillerField[], index: number) {
  const nextField = fields[index + 1];
  if (!nextField) return 'customer_mobile';
  return nextField.options ? undefined : (`values.${index + 1}` as const);
}

export function BillerFields({form, fields, autoFocus}: BillerFieldsProps) {
  const {t} = useTranslation();
  const blankOption = {value: '', label: t('bills.noChoice')};
  return fields.map((field, index) => {
    const {name, options, is_optional} = field;
    return options ? (
      <SelectField
        key={index}
        form={form}
        name={`values.${index}`}
        label={is_optional ? t('bills.optionalField', {name}) : name}
        options={is_optional ? [blankOption, ...options] : options}
      />
    ) : (
      <RuleField
        key={index}
        autoFocus={autoFocus && index === 0}
        form={form}
        name={`values.${index}`}
        nextName={getNextFieldName(fields, index)}
        label={name}
        rule={field}
      />
    );
  });
}
