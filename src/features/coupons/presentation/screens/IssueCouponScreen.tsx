import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {useLiveList} from '@api/useLive';
import {ChipGroup} from '@components/filters';
import {Field, TextField} from '@components/form';
import {Banner, Button, Skeleton} from '@components/ui';
import {
  couponValueSchema,
  formatRupees,
  mobileSchema,
  rupeesSchema,
} from '@contract';
import {useClientRef} from '@shared/checkout/client-ref';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {AmountField} from '@shared/forms/AmountField';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';
import {UserRow} from '@shared/users/UserRow';

import {getUserByMobileSource} from '../../data/coupons.sources';

const PRESETS_PAISE = [5000, 10_000, 25_000, 50_000];
const DAY_COUNT_OPTIONS = ['7', '30', '90'];

const couponFormSchema = z.object({
  mobile: mobileSchema,
  value_paise: rupeesSchema.pipe(couponValueSchema),
});

export function IssueCouponScreen({navigation}: RouteProps<'IssueCoupon'>) {
  const {t} = useTranslation();
  const clientRef = useClientRef();
  const [dayCount, setDayCount] = useState('30');
  const [valuePaise, setValuePaise] = useState<number | null>(null);
  const form = useSchemaForm(couponFormSchema, {mobile: '', value_paise: ''});
  const mobile = mobileSchema.safeParse(form.watch('mobile')).data;
  const matches = useLiveList(mobile ? getUserByMobileSource(mobile) : null);
  const agent = matches.data?.find(user => user.role !== 'admin');

  const footer = (
    <Button
      title={t('common.continue')}
      disabled={mobile !== undefined && agent?.status !== 'active'}
      onPress={form.handleSubmit(values => setValuePaise(values.value_paise))}
    />
  );

  return (
    <AppScreen requiresNetwork title={t('adminCoupons.issue')} footer={footer}>
      <TextField
        form={form}
        name="mobile"
        nextName="value_paise"
        kind="mobile"
        label={t('adminCoupons.mobile')}
      />
      {mobile ? (
        <QueryView query={matches} skeleton={<Skeleton rowCount={1} />}>
          {() =>
            agent ? (
              <UserRow user={agent} />
            ) : (
              <Banner tone="danger" message={t('adminCoupons.unknownAgent')} />
            )
          }
        </QueryView>
      ) : null}
      {agent?.status === 'disabled' && (
        <Banner tone="danger" message={t('refusals.coupon_agent_disabled')} />
      )}
      <AmountField
        form={form}
        name="value_paise"
        presetsPaise={PRESETS_PAISE}
      />
      <Field label={t('adminCoupons.validity')}>
        <ChipGroup
          label={t('adminCoupons.validity')}
          options={DAY_COUNT_OPTIONS.map(value => ({
            value,
            label: t('adminCoupons.days', {dayCount: value}),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
      </Field>
      {agent && valuePaise !== null && (
        <PinActionSheet
          title={t('adminCoupons.issue')}
          rows={[
            {label: agent.name, value: agent.mobile},
            {
              label: t('adminCoupons.validity'),
              value: t('adminCoupons.days', {dayCount}),
            },
          ]}
          confirmTitle={t('adminCoupons.confirm', {
            amount: formatRupees(valuePaise),
          })}
          action={async pin => {
            await callFunction('issueCoupon', {
              client_ref: clientRef,
              pin,
              user_id: agent.id,
              value_paise: valuePaise,
              valid_day_count: Number(dayCount),
            });
            navigation.popTo('AdminCoupons');
          }}
          onClose={() => setValuePaise(null)}
        />
      )}
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </AppScreen>
  );
}
