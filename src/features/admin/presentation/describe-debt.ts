import type {TFunction} from 'i18next';

import {formatRupees, type ReceiptRow, type Wallet} from '@contract';

/** What the wallet's owner owes, is owed, and has on hold. Zero amounts are left out. */
export function listDebtRows(
  {debt_paise, held_paise}: Wallet,
  t: TFunction,
): ReceiptRow[] {
  return [
    {label: t('admin.debts.owes'), amountPaise: debt_paise},
    {label: t('admin.debts.isOwed'), amountPaise: -debt_paise},
    {label: t('admin.debts.held'), amountPaise: held_paise},
  ]
    .filter(({amountPaise}) => amountPaise > 0)
    .map(({label, amountPaise}) => ({label, value: formatRupees(amountPaise)}));
}
