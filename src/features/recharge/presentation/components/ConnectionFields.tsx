import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Tabs} from '@components/filters';
import {TextField} from '@components/form';
import {mobileSchema} from '@contract';

import type {RechargeForm} from '../hooks/useRechargeForm';

const CONNECTION_TYPES = ['prepaid', 'postpaid'] as const;
export type ConnectionType = (typeof CONNECTION_TYPES)[number];

interface ConnectionFieldsProps {
  form: RechargeForm;
  type: ConnectionType;
  onTypeChange(type: ConnectionType): void;
}

/** Prepaid or postpaid, and the mobile number. A complete number closes the keyboard, which uncovers the plans. */
export function ConnectionFields({
  form,
  type,
  onTypeChange,
}: ConnectionFieldsProps) {
  const {t} = useTranslation();
  return (
    <>
      <Tabs
        label={t('recharge.connection')}
        options={CONNECTION_TYPES.map(value => ({
          value,
          label: t(`recharge.${value}`),
        }))}
        value={type}
        onChange={onTypeChange}
      />
      <TextField
        autoFocus={form.getValues('number') === ''}
        form={form}
        name="number"
        kind="mobile"
        label={t('common.fields.mobile')}
        onChangeText={text =>
          mobileSchema.safeParse(text).success && Keyboard.dismiss()
        }
      />
    </>
  );
}
