import type {TFunction} from 'i18next';

import {
  type DayClose,
  formatDay,
  formatIst,
  formatRupees,
  istDay,
  type Language,
  type ReceiptDescription,
  type ReceiptRow,
  type WalletMovement,
} from '@contract';
import {getTranslator} from '@i18n/i18n';

const ALWAYS_SHOWN_MOVEMENTS: WalletMovement[] = [
  'withdrawal',
  'payment',
  'commission',
];
const OCCASIONAL_MOVEMENTS: WalletMovement[] = [
  'refund',
  'earnings',
  'tax',
  'deferral',
  'topup',
  'coupon',
  'payout',
  'downline',
  'repayment',
  'adjustment',
];

const NOTE_FIELDS = [
  'owed_paise',
  'owed_by_customers_paise',
  'unknown_cash_paise',
] as const;

function buildChangeRow(label: string, changePaise = 0): ReceiptRow {
  const sign = changePaise > 0 ? '+' : '';
  return {label, value: sign + formatRupees(changePaise)};
}

function listDrawerRows(dayClose: DayClose, t: TFunction): ReceiptRow[] {
  return [
    buildChangeRow(t('reports.dayClose.cashIn'), dayClose.cash_in_paise),
    buildChangeRow(t('reports.dayClose.cashOut'), 0 - dayClose.cash_out_paise),
    {
      ...buildChangeRow(
        t('reports.dayClose.drawerChange'),
        dayClose.drawer_change_paise,
      ),
      isTotal: true,
    },
  ];
}

function listWalletRows(dayClose: DayClose, t: TFunction): ReceiptRow[] {
  const {opening_paise, movements, closing_paise} = dayClose;
  const shownMovements = [
    ...ALWAYS_SHOWN_MOVEMENTS,
    ...OCCASIONAL_MOVEMENTS.filter(movement => movements[movement]),
  ];
  return [
    {label: t('reports.dayClose.opening'), value: formatRupees(opening_paise)},
    ...shownMovements.map(movement =>
      buildChangeRow(
        t(`reports.dayClose.movements.${movement}`),
        movements[movement],
      ),
    ),
    {
      label: t('reports.dayClose.closing'),
      value: formatRupees(closing_paise),
      isTotal: true,
    },
  ];
}

function listPendingRows(
  {day, generated_at, pending}: DayClose,
  t: TFunction,
): ReceiptRow[] {
  if (day < istDay(generated_at)) return [];
  const rows = (['payments', 'withdrawals'] as const)
    .filter(kind => pending[kind].count > 0)
    .map(kind => ({
      label: t(`reports.dayClose.pending.${kind}`, {
        total: pending[kind].count,
      }),
      value: formatRupees(pending[kind].total_paise),
    }));
  const emptyRow = {
    label: t('reports.dayClose.stillPending'),
    value: t('reports.dayClose.nothingPending'),
  };
  return rows.length > 0 ? rows : [emptyRow];
}

/** The cash that the drawer's figure does not count. */
function listNotes(dayClose: DayClose, t: TFunction): string[] {
  return NOTE_FIELDS.filter(field => dayClose[field] > 0).map(field =>
    t(`reports.dayClose.notes.${field}`, {
      amount: formatRupees(dayClose[field]),
    }),
  );
}

/** Describes a day close for the screen, the shared image and the printer. */
export function describeDayClose(
  dayClose: DayClose,
  shopName: string,
  language: Language,
): ReceiptDescription {
  const t = getTranslator(language);
  const date = formatDay(dayClose.day, language);
  const generatedAtRow = {
    label: t('reports.dayClose.asOf'),
    value: formatIst(dayClose.generated_at, 'shortDateTime', language),
  };
  return {
    shopName,
    title: `${t('reports.dayClose.title')}, ${date}`,
    amount: null,
    status: null,
    sections: [
      listDrawerRows(dayClose, t),
      listWalletRows(dayClose, t),
      [...listPendingRows(dayClose, t), generatedAtRow],
    ],
    notes: listNotes(dayClose, t),
    footer: t('reports.dayClose.footer'),
  };
}
