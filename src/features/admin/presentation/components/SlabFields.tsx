import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCallQuery} from '@api/useCall';
import {Tabs} from '@components/filters';
import {Select, TextField} from '@components/form';
import {Card} from '@components/ui';
import {type FullSlab, HOUR_MS, isEnquiryService} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

import {PARTNER_DIRECTIONS, type SlabFormValues} from '../../domain/slab-form';

const RATE_TYPES = ['percent', 'flat'] as const;
const RATE_UNITS = {percent: '%', flat: '₹'};

interface SlabFormProps {
  form: UseFormReturn<SlabFormValues, unknown, FullSlab>;
}

export function OperatorSelect({form}: SlabFormProps) {
  const {t} = useTranslation();
  const {service, operator} = form.watch();
  const {data, error, refetch} = useCallQuery(
    'listSlabOperators',
    {service},
    {staleTime: HOUR_MS},
  );
  const operators = data?.operators ?? [];
  return (
    <>
      <Select
        label={t('admin.slabs.operator')}
        hint={t('admin.slabs.operatorHint')}
        options={[
          {value: '', label: t('admin.slabs.allOperators')},
          ...operators.map(({id, name}) => ({value: id, label: name})),
        ]}
        value={operator?.id ?? ''}
        onChange={operatorId =>
          form.setValue(
            'operator',
            operators.find(({id}) => id === operatorId) ?? null,
            {shouldDirty: true},
          )
        }
      />
      <ErrorBanner error={error} onRetry={refetch} />
    </>
  );
}

function RateCard({
  form,
  name,
}: SlabFormProps & {name: 'commission' | 'share' | 'partnerRate'}) {
  const {t} = useTranslation();
  const values = form.watch();
  const {type} = values[name];
  const title = t(`admin.slabs.rateNames.${name}`);
  return (
    <Card>
      <TextField
        form={form}
        name={`${name}.value`}
        kind="decimal"
        label={`${title} (${RATE_UNITS[type]})`}
      />
      {!isEnquiryService(values.service) && (
        <Tabs
          label={t('admin.slabs.type', {rate: title})}
          options={RATE_TYPES.map(value => ({
            value,
            label: t(`admin.slabs.types.${value}`),
          }))}
          value={type}
          onChange={nextType => {
            form.setValue(`${name}.type`, nextType, {shouldDirty: true});
            form.clearErrors(`${name}.value`);
          }}
        />
      )}
      {name === 'partnerRate' && (
        <Tabs
          label={t('admin.slabs.partnerDirection')}
          options={PARTNER_DIRECTIONS.map(value => ({
            value,
            label: t(`admin.slabs.partnerDirections.${value}`),
          }))}
          value={values.partnerDirection}
          onChange={direction =>
            form.setValue('partnerDirection', direction, {shouldDirty: true})
          }
        />
      )}
    </Card>
  );
}

export function SlabFields({form}: SlabFormProps) {
  const {t} = useTranslation();
  return (
    <>
      {!isEnquiryService(form.getValues('service')) && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <TextField
              form={form}
              name="min_paise"
              nextName="max_paise"
              kind="decimal"
              label={t('admin.slabs.from')}
            />
          </View>
          <View className="flex-1">
            <TextField
              form={form}
              name="max_paise"
              nextName="commission.value"
              kind="decimal"
              label={t('admin.slabs.to')}
            />
          </View>
        </View>
      )}
      <RateCard form={form} name="commission" />
      <RateCard form={form} name="share" />
      <RateCard form={form} name="partnerRate" />
    </>
  );
}
