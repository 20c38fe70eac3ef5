import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Checkbox, Field} from '@components/form';
import {useTextLayout} from '@components/ui';
import {PAN_CHANGES} from '@contract';
import {describeFieldError} from '@i18n/messages';

import {PanField, type StepFieldsProps} from './PanField';

export function CorrectionFields({form}: StepFieldsProps) {
  const {t} = useTranslation();
  const {isStacked} = useTextLayout();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'changes',
  });
  const selected = field.value ?? [];
  return (
    <>
      <PanField form={form} name="pan" kind="code" />
      <Field
        label={t('pan.fields.changes')}
        error={describeFieldError(fieldState.error)}>
        <View className="flex-row flex-wrap">
          {PAN_CHANGES.map(change => (
            <View key={change} className={isStacked ? 'w-full' : 'w-1/2 pr-1'}>
              <Checkbox
                label={t(`pan.changes.${change}`)}
                isChecked={selected.includes(change)}
                onChange={isChecked =>
                  field.onChange(
                    isChecked
                      ? [...selected, change]
                      : selected.filter(other => other !== change),
                  )
                }
              />
            </View>
          ))}
        </View>
      </Field>
    </>
  );
}
