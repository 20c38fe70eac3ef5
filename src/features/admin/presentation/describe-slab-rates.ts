import {
  type FullSlab,
  getDistributorRate,
  getUnsignedPartnerRate,
  type ReceiptRow,
} from '@contract';
import {i18n} from '@i18n/i18n';
import {describeSlabRange, describeSlabRate} from '@shared/slabs/describe-slab';

export function describePartnerDirection({partner_value}: FullSlab): string {
  return i18n.t(
    `admin.slabs.partnerDirections.${partner_value < 0 ? 'charges' : 'pays'}`,
  );
}

export function describePrivateRates(slab: FullSlab): ReceiptRow[] {
  return [
    {
      label: i18n.t('admin.slabs.rateNames.share'),
      value: describeSlabRate(getDistributorRate(slab)),
    },
    {
      label: describePartnerDirection(slab),
      value: describeSlabRate(getUnsignedPartnerRate(slab)),
    },
  ];
}

export function describeSlabRows(slab: FullSlab): ReceiptRow[] {
  return [
    {
      label: i18n.t('admin.fields.service'),
      value: i18n.t(`services.${slab.service}`),
    },
    ...(slab.operator_name
      ? [{label: i18n.t('admin.slabs.operator'), value: slab.operator_name}]
      : []),
    {label: describeSlabRange(slab), value: describeSlabRate(slab)},
    ...describePrivateRates(slab),
  ];
}
