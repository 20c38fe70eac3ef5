import {
  type AuditRecord,
  type CommissionSlab,
  formatIst,
  formatRupees,
  type Language,
  type ReceiptRow,
  slabSchema,
} from '@contract';
import {i18n} from '@i18n/i18n';
import {describeSlabRange, describeSlabRate} from '@shared/slabs/describe-slab';

type Details = AuditRecord['details'];

/** The catalogue section that words the values of each enumerated field. */
const VALUE_SECTIONS: Record<string, string> = {
  service: 'services',
  resolution: 'admin.review.resolutions',
  decision: 'admin.audit.values',
  status: 'admin.audit.values',
  is_paused: 'admin.audit.values',
};

export function formatWalletChange(changePaise: number): string {
  if (changePaise === 0) return i18n.t('admin.noChange');
  return (changePaise > 0 ? '+' : '−') + formatRupees(Math.abs(changePaise));
}

export function describeSlabRows(slab: CommissionSlab): ReceiptRow[] {
  return [
    {
      label: i18n.t('admin.fields.service'),
      value: i18n.t(`services.${slab.service}`),
    },
    {label: describeSlabRange(slab), value: describeSlabRate(slab)},
  ];
}

function describeValue(field: string, value: Details[string]): string {
  if (value === null) return i18n.t('admin.notSet');
  if (typeof value === 'number') {
    if (field === 'wallet_change_paise') return formatWalletChange(value);
    if (field.endsWith('_paise')) return formatRupees(value);
    if (field.endsWith('_at'))
      return formatIst(value, 'dateTime', i18n.language as Language);
  }
  const section = VALUE_SECTIONS[field];
  return section
    ? i18n.t(`${section}.${value}`, {defaultValue: String(value)})
    : String(value);
}

/** Rows for `details`. A field without a label, such as an internal id, is omitted. */
export function describeDetails(details: Details): ReceiptRow[] {
  const slab = slabSchema.safeParse(details).data;
  if (slab) return describeSlabRows(slab);
  return Object.entries(details)
    .map(([field, value]) => ({
      label: i18n.t(`admin.fields.${field}`, {defaultValue: ''}),
      value: describeValue(field, value),
    }))
    .filter(row => row.label !== '');
}

/** An action from a newer server has no label, so its name is shown. */
export function describeAction(action: string): string {
  return i18n.t(`admin.audit.actions.${action}`, {defaultValue: action});
}
