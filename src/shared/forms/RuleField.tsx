import type {TFunction} from 'i18next';
import type {FieldPath, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {type FormBinding, TextField} from '@components/form';
import {Text} from '@components/ui';
import {type FieldRule, getFieldLengthRange, MAX_FIELD_LENGTH} from '@contract';

interface RuleFieldProps<
  Values extends FieldValues,
  Output,
> extends FormBinding<Values, Output> {
  label: string;
  rule: FieldRule;
  nextName?: FieldPath<Values>;
  autoFocus?: boolean;
}

function describeLength(rule: FieldRule, t: TFunction): string | null {
  const {min, max} = getFieldLengthRange(rule);
  if (min === 1 && max === MAX_FIELD_LENGTH) return null;
  return t(rule.is_numeric ? 'bills.digitCount' : 'bills.characterCount', {
    length: min === max ? min : t('bills.lengthRange', {min, max}),
  });
}

/** A text field for a partner's `rule`. The allowed length stays visible under an error. */
export function RuleField<Values extends FieldValues, Output>({
  rule,
  label,
  ...props
}: RuleFieldProps<Values, Output>) {
  const {t} = useTranslation();
  const lengthText = describeLength(rule, t);
  return (
    <View className="gap-1.5">
      <TextField
        {...props}
        kind={rule.is_numeric ? 'digits' : 'code'}
        // Some identifiers are case-sensitive.
        autoCapitalize="none"
        label={
          rule.is_optional ? t('bills.optionalField', {name: label}) : label
        }
      />
      {lengthText ? <Text variant="caption">{lengthText}</Text> : null}
    </View>
  );
}
