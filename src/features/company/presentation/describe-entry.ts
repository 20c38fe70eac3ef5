import {
  type CompanyEntry,
  formatPeriod,
  type Language,
  type ReceiptRow,
} from '@contract';
import {i18n} from '@i18n/i18n';

import {describeAmount} from './describe-figures';

export type EntryDraft = Pick<
  CompanyEntry,
  'kind' | 'partner_id' | 'amount_paise' | 'day' | 'reason'
>;

export function describeEntry({
  kind,
  partner_id,
  amount_paise,
  day,
}: EntryDraft): ReceiptRow[] {
  return [
    {
      label: i18n.t('company.entries.account'),
      value: partner_id ?? i18n.t('company.bank'),
    },
    {
      label: i18n.t('company.entries.day'),
      value: formatPeriod(day, i18n.language as Language),
    },
    {
      ...describeAmount(i18n.t(`company.entries.kinds.${kind}`), amount_paise),
      isTotal: true,
    },
  ];
}
