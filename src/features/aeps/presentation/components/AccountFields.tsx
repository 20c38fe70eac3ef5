import {useState} from 'react';
import {
  type FieldPath,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {ChipGroup} from '@components/filters';
import {Checkbox, SelectField, TextField} from '@components/form';
import {aadhaarOrVirtualIdSchema, type AepsBank} from '@contract';

import {useBankUsageStore} from '../../data/bank-usage.store';
import {isAadhaarComplete, isVirtualIdComplete} from '../../domain/aeps-form';
import {getBankInitials, selectFrequentBanks} from '../../domain/banks';

/** The agent chooses one, because a Virtual ID's first 12 digits can be a valid Aadhaar number. */
const NUMBER_FORMATS = {
  aadhaar: {
    labelKey: 'aeps.aadhaar',
    placeholder: '0000 0000 0000',
    isComplete: isAadhaarComplete,
  },
  virtualId: {
    labelKey: 'aeps.virtualId',
    placeholder: '0000 0000 0000 0000',
    isComplete: isVirtualIdComplete,
  },
} as const;

interface AccountFieldsProps<
  Values extends {aadhaar: string; bank_id: string},
  Output,
> {
  form: UseFormReturn<Values, unknown, Output>;
  banks: AepsBank[];
  /** Shows the Virtual ID checkbox, which also stays while it is checked. */
  offersVirtualId?: boolean;
  onAadhaarChange?(): void;
}

/** The Aadhaar number and its bank. */
export function AccountFields<
  Values extends {aadhaar: string; bank_id: string},
  Output,
>({
  form,
  banks,
  offersVirtualId,
  onAadhaarChange,
}: AccountFieldsProps<Values, Output>) {
  const {t} = useTranslation();
  const [expectsVirtualId, setExpectsVirtualId] = useState(false);
  const {labelKey, placeholder, isComplete} =
    NUMBER_FORMATS[expectsVirtualId ? 'virtualId' : 'aadhaar'];
  const useCounts = useBankUsageStore(state => state.useCounts);
  const bankField = useController({
    control: form.control,
    name: 'bank_id' as FieldPath<Values>,
  }).field;
  const toOption = ({id, name, outage}: AepsBank) => ({
    value: id,
    label: name,
    keywords: getBankInitials(name),
    warning: outage && t('aeps.outage.mark', {...outage}),
  });
  return (
    <>
      <TextField
        autoFocus={!form.getValues().aadhaar}
        form={form}
        name={'aadhaar' as FieldPath<Values>}
        kind="aadhaar"
        label={t(labelKey)}
        placeholder={placeholder}
        isComplete={isComplete}
        onChangeText={text => {
          onAadhaarChange?.();
          if (
            isComplete(text) &&
            aadhaarOrVirtualIdSchema.safeParse(text).success
          )
            Keyboard.dismiss();
        }}
      />
      {(offersVirtualId || expectsVirtualId) && (
        <Checkbox
          label={t('aeps.useVirtualId')}
          isChecked={expectsVirtualId}
          onChange={setExpectsVirtualId}
        />
      )}
      <View className="gap-2">
        <SelectField
          form={form}
          name={bankField.name}
          label={t('aeps.bank')}
          options={banks.map(toOption)}
        />
        <ChipGroup
          label={t('aeps.frequentBanks')}
          options={selectFrequentBanks(banks, useCounts).map(toOption)}
          value={bankField.value}
          onChange={bankField.onChange}
        />
      </View>
    </>
  );
}
