import {
  type FieldPath,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {ChipGroup} from '@components/filters';
import {SelectField, TextField} from '@components/form';
import {aadhaarOrVirtualIdSchema, type AepsBank} from '@contract';

import {useBankUsageStore} from '../../data/bank-usage.store';
import {isAadhaarComplete} from '../../domain/aeps-form';
import {getBankInitials, selectFrequentBanks} from '../../domain/banks';

interface AccountFieldsProps<
  Values extends {aadhaar: string; bank_id: string},
  Output,
> {
  form: UseFormReturn<Values, unknown, Output>;
  banks: AepsBank[];
  aadhaarHint?: string;
  onAadhaarChange?(): void;
}

/** The Aadhaar number and its bank. */
export function AccountFields<
  Values extends {aadhaar: string; bank_id: string},
  Output,
>({
  form,
  banks,
  aadhaarHint,
  onAadhaarChange,
}: AccountFieldsProps<Values, Output>) {
  const {t} = useTranslation();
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
        label={t('aeps.aadhaar')}
        placeholder="0000 0000 0000"
        hint={aadhaarHint}
        isComplete={isAadhaarComplete}
        onChangeText={text => {
          onAadhaarChange?.();
          if (aadhaarOrVirtualIdSchema.safeParse(text).success)
            Keyboard.dismiss();
        }}
      />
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
