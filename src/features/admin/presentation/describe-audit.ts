import {
  addPrivateRates,
  type AuditDetails,
  type CommissionSlab,
  formatIst,
  formatPeriod,
  formatRupees,
  type FullSlab,
  getPreviousValues,
  type Language,
  type ReceiptRow,
  slabSchema,
} from '@contract';
import {i18n} from '@i18n/i18n';
import {formatWalletChange} from '@shared/business/format-wallet-change';

import {describeSlabRows} from './describe-slab-rates';

/** The catalogue section that words the values of each enumerated field. */
const VALUE_SECTIONS: Record<string, string> = {
  service: 'services',
  entry_kind: 'company.entries.kinds',
  alert_kind: 'admin.risk.kinds',
  resolution: 'admin.review.resolutions',
  decision: 'admin.audit.values',
  terms: 'admin.audit.values',
  status: 'admin.audit.values',
  is_on_hold: 'adminHold.states',
  kyc_evidence: 'admin.audit.values',
  is_paused: 'admin.audit.values',
  role: 'admin.audit.values',
  transaction_status: 'statuses',
};

/** The slab in `details`, if they are one. A record from format 1 has no private rates. */
function readSlab(details: unknown): FullSlab | null {
  return slabSchema.safeParse(details).success
    ? addPrivateRates(details as CommissionSlab)
    : null;
}

function describeValue(field: string, value: AuditDetails[string]): string {
  if (value === null) return i18n.t('admin.notSet');
  if (typeof value === 'number') {
    if (field === 'wallet_change_paise') return formatWalletChange(value);
    if (field.endsWith('_paise')) return formatRupees(value);
    if (field.endsWith('_at'))
      return formatIst(value, 'dateTime', i18n.language as Language);
  }
  if (field === 'day' || field.endsWith('_day'))
    return formatPeriod(String(value), i18n.language as Language);
  const section = VALUE_SECTIONS[field];
  return section
    ? i18n.t(`${section}.${value}`, {defaultValue: String(value)})
    : String(value);
}

/** "From → to", or the one value if nothing changed. */
export function describeChange(from: string, to: string): string {
  return from === to ? to : `${from} → ${to}`;
}

/** The rows of `slab`, and then those of the slab that it replaced, where they differ. */
function describeSlabChange(
  slab: FullSlab,
  previous: AuditDetails,
): ReceiptRow[] {
  const rows = describeSlabRows(slab);
  const replaced = readSlab(previous);
  if (!replaced) return rows;
  const replacedRows = describeSlabRows(replaced)
    .filter(
      ({label, value}) =>
        !rows.some(row => row.label === label && row.value === value),
    )
    .map(({label, value}) => ({
      label: i18n.t('admin.audit.before', {label}),
      value,
    }));
  return [...rows, ...replacedRows];
}

/** Rows for `details`. A field without a label in `admin.fields`, such as an internal id, is omitted. */
export function describeDetails(details: AuditDetails): ReceiptRow[] {
  const previous = getPreviousValues(details);
  const slab = readSlab(details);
  if (slab) return describeSlabChange(slab, previous);
  const earlier = {...details, ...previous};
  return Object.entries(details)
    .filter(([field, value]) => field !== 'utr' || value !== null)
    .map(([field, value]) => ({
      label: i18n.t(`admin.fields.${field}`, {defaultValue: ''}),
      value: describeChange(
        describeValue(field, earlier[field] ?? null),
        describeValue(field, value),
      ),
    }))
    .filter(row => row.label !== '');
}

/** An action from a newer server has no label, so its name is shown. */
export function describeAction(action: string): string {
  return i18n.t(`admin.audit.actions.${action}`, {defaultValue: action});
}
