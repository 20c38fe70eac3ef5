import type {Firestore} from 'firebase-admin/firestore';

import {
  addTaxSums,
  type FinancialQuarter,
  listQuarterMonths,
  type TaxMonth,
  type TdsReport,
  type TdsRow,
  type TdsSums,
} from '@contract';
import {
  fetchTaxedAccounts,
  type TaxedAccount,
} from '@server/money/tax/deductees';

function listMonthSums(accounts: TaxedAccount[], months: string[]): TaxMonth[] {
  return months.flatMap(month =>
    accounts.flatMap(({taxYear}) => taxYear.months[month] ?? []),
  );
}

function sumQuarter(accounts: TaxedAccount[], months: string[]): TdsSums {
  return {
    ...addTaxSums(listMonthSums(accounts, months)),
    monthly_tax_paise: months.map(
      month => addTaxSums(listMonthSums(accounts, [month])).tax_paise,
    ),
  };
}

/** The commission from the year's start to the end of `months`. */
function sumYearCommission(accounts: TaxedAccount[], months: string[]): number {
  const sums = accounts.flatMap(({taxYear}) => [
    taxYear.prior,
    ...Object.entries(taxYear.months)
      .filter(([month]) => months.some(quarterMonth => month <= quarterMonth))
      .map(([, monthSums]) => monthSums),
  ]);
  return addTaxSums(sums).commission_paise;
}

function findLastWithholding(account: TaxedAccount, months: string[]) {
  return (
    listMonthSums([account], months)
      .flatMap(sums => sums.last_withholding ?? [])
      .at(-1) ?? null
  );
}

function buildRow(accounts: TaxedAccount[], months: string[]): TdsRow {
  const getLastTime = (account: TaxedAccount) =>
    findLastWithholding(account, months)?.at ?? 0;
  const latest = accounts.reduce((left, right) =>
    getLastTime(right) > getLastTime(left) ? right : left,
  );
  return {
    id: latest.id,
    pan: latest.pan,
    name: latest.name,
    ...sumQuarter(accounts, months),
    year_commission_paise: sumYearCommission(accounts, months),
    last_withholding: findLastWithholding(latest, months),
  };
}

/** The tax withheld in `quarter`, by PAN. It reads a wallet and a profile for each agent who had any, in three round trips. */
export async function fetchTdsReport(
  db: Firestore,
  quarter: FinancialQuarter,
): Promise<TdsReport> {
  const months = listQuarterMonths(quarter);
  const accounts = await fetchTaxedAccounts(db, quarter);
  const accountsByPan: Record<string, TaxedAccount[]> = {};
  for (const account of accounts)
    (accountsByPan[account.pan || account.id] ??= []).push(account);
  return {
    totals: sumQuarter(accounts, months),
    rows: Object.values(accountsByPan)
      .map(panAccounts => buildRow(panAccounts, months))
      .sort((left, right) => left.pan.localeCompare(right.pan)),
  };
}
