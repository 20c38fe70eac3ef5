import {formatRupees, type Rate, type SlabRange} from '@contract';
import {i18n} from '@i18n/i18n';

export function describeSlabRange({min_paise, max_paise}: SlabRange): string {
  if (max_paise === 0) return i18n.t('rateCard.eachEnquiry');
  return i18n.t('rateCard.range', {
    min: formatRupees(min_paise),
    max: formatRupees(max_paise),
  });
}

export function describeSlabRate({type, value}: Rate): string {
  return type === 'flat' ? formatRupees(value) : `${value}%`;
}
