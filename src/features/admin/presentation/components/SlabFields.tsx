import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Tabs} from '@components/filters';
import {TextField} from '@components/form';
import {Card, DetailRows, Text} from '@components/ui';
import {
  commissionFor,
  type CommissionSlab,
  formatRupees,
  isEnquiryService,
} from '@contract';

import {slabFormSchema, type SlabFormValues} from '../../domain/slab-form';

const SLAB_TYPES = ['percent', 'flat'] as const;

/** What `slab` pays at each of its bounds. */
function SlabExample({slab}: {slab: CommissionSlab}) {
  const {t} = useTranslation();
  const rows = [...new Set([slab.min_paise, slab.max_paise])].map(paise => ({
    label: t('admin.slabs.exampleAmount', {amount: formatRupees(paise)}),
    value: formatRupees(commissionFor(paise, slab)),
  }));
  return (
    <Card>
      <Text variant="strong">{t('admin.slabs.example')}</Text>
      <DetailRows rows={rows} />
    </Card>
  );
}

export function SlabFields({
  form,
}: {
  form: UseFormReturn<SlabFormValues, unknown, CommissionSlab>;
}) {
  const {t} = useTranslation();
  const values = form.watch();
  const slab = slabFormSchema.safeParse(values).data;
  const isEnquiry = isEnquiryService(values.service);
  const rateField = (
    <TextField
      form={form}
      name="value"
      kind="decimal"
      label={t(`admin.slabs.value.${values.type}`)}
      hint={isEnquiry ? t('invalid.slab_enquiry_flat') : undefined}
    />
  );
  if (isEnquiry) return rateField;
  return (
    <>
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
            nextName="value"
            kind="decimal"
            label={t('admin.slabs.to')}
          />
        </View>
      </View>
      <Tabs
        label={t('admin.slabs.type')}
        options={SLAB_TYPES.map(value => ({
          value,
          label: t(`admin.slabs.types.${value}`),
        }))}
        value={values.type}
        onChange={type => {
          form.setValue('type', type, {shouldDirty: true});
          form.clearErrors('value');
        }}
      />
      {rateField}
      {slab && <SlabExample slab={slab} />}
    </>
  );
}
