import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Text, Touchable} from '@components/ui';
import {describeFieldError} from '@i18n/messages';
import {colors} from '@theme/tokens';
import {joinClasses} from '@utils/joinClasses';

import {Field, type FieldProps} from './Field';
import {type Option, OptionSheet} from './OptionSheet';
import type {FormBinding} from './TextField';

interface SelectProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: string | null;
  onChange(value: NoInfer<Value>): void;
}

/** A labelled control that opens an `OptionSheet`. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectProps<Value>) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  const valueText = selected?.label ?? t('common.choose');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        className={joinClasses(
          'min-h-14 flex-row items-center gap-1 rounded-xl border bg-surface pl-4 pr-3',
          fieldProps.error ? 'border-danger' : 'border-faint',
        )}>
        <Text
          tone={selected ? 'ink' : 'muted'}
          numberOfLines={2}
          className="flex-1">
          {valueText}
        </Text>
        <ChevronDown size={20} color={colors.muted} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

/** A `Select` bound to one field of a react-hook-form form. */
export function SelectField<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: FormBinding<Values, Output> & FieldProps & {options: readonly Option[]}) {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <Select
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={describeFieldError(fieldState.error)}
    />
  );
}
