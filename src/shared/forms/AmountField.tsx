import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {ChipGroup} from '@components/filters';
import {type FormBinding, TextField} from '@components/form';
import {formatRupees, toRupeesText} from '@contract';

interface AmountFieldProps<
  Values extends FieldValues,
  Output,
> extends FormBinding<Values, Output> {
  presetsPaise: readonly number[];
  hint?: string;
  errorValues?: Record<string, string>;
  isComplete?(text: string): boolean;
}

/** A rupee amount, typed or picked from chips. */
export function AmountField<Values extends FieldValues, Output>({
  presetsPaise,
  ...props
}: AmountFieldProps<Values, Output>) {
  const {t} = useTranslation();
  const {field} = useController({
    control: props.form.control,
    name: props.name,
  });
  return (
    <View className="gap-2">
      <TextField kind="amount" label={t('common.amount')} {...props} />
      <ChipGroup
        layout="wrap"
        label={t('common.presets')}
        options={presetsPaise.map(paise => ({
          value: toRupeesText(paise),
          label: formatRupees(paise),
        }))}
        value={field.value}
        onChange={text => {
          field.onChange(text);
          Keyboard.dismiss();
        }}
      />
    </View>
  );
}
