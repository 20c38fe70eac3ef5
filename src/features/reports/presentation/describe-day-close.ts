import type {TFunction} from 'i18next';

import {
  type DayClose,
  formatIst,
  formatRupees,
  getIstDayStart,
  type Language,
  type ReceiptDescription,
  type ReceiptRow,
  type WalletMovement,
} from '@contract';
import {i18n} from '@i18n/i18n';

import {getDrawerChanges} from '../domain/drawer';

const ALWAYS_SHOWN_MOVEMENTS: WalletMovement[] = [
  'withdrawal',
  'payment',
  'commission',
];
const OCCASIONAL_MOVEMENTS: WalletMovement[] = [
  'held',
  'late_refund',
  'topup',
  'coupon',
  'payout',
  'downline',
  'adjustment',
];

function buildChangeRow(label: string, changePaise = 0): ReceiptRow {
  const sign = changePaise > 0 ? '+' : '';
  return {label, value: sign + formatRupees(changePaise)};
}

function listDrawerRows(dayClose: DayClose, t: TFunction): ReceiptRow[] {
  const {cashInPaise, cashOutPaise, cashReturnedPaise, netPaise} =
    getDrawerChanges(dayClose);
  return [
    buildChangeRow(t('reports.dayClose.cashIn'), cashInPaise),
    buildChangeRow(t('reports.dayClose.cashOut'), cashOutPaise),
    ...(cashReturnedPaise
      ? [buildChangeRow(t('reports.dayClose.cashReturned'), cashReturnedPaise)]
      : []),
    {
      ...buildChangeRow(t('reports.dayClose.drawerChange'), netPaise),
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

function listPendingRows({pending}: DayClose, t: TFunction): ReceiptRow[] {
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

/** Explains the cash that may be in the drawer without being counted. */
function listNotes(
  {movements: {held}, owed_paise}: DayClose,
  t: TFunction,
): string[] {
  const notes: string[] = [];
  if (held)
    notes.push(t('reports.dayClose.heldNote', {amount: formatRupees(-held)}));
  if (owed_paise)
    notes.push(
      t('reports.dayClose.owedNote', {amount: formatRupees(owed_paise)}),
    );
  return notes;
}

/** Describes a day close for the screen, the shared image and the printer. */
export function describeDayClose(
  dayClose: DayClose,
  shopName: string,
  language: Language,
): ReceiptDescription {
  const t = i18n.getFixedT(language);
  const date = formatIst(getIstDayStart(dayClose.day), 'date', language);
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
