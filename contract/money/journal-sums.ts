import type {AccountTotals, JournalTotals} from '../records/journal';
import {getMonth} from '../time';

/** One account's sums for one cause. */
export interface TotalsRow extends AccountTotals {
  period: string;
  cause: string;
  account: string;
}

export function listTotalsRows(totals: readonly JournalTotals[]): TotalsRow[] {
  return totals.flatMap(({period, causes}) =>
    Object.entries(causes).flatMap(([cause, accounts]) =>
      Object.entries(accounts).map(([account, sums]) => ({
        period,
        cause,
        account,
        ...sums,
      })),
    ),
  );
}

export function sumRows(rows: readonly AccountTotals[]): AccountTotals {
  return {
    debit_paise: rows.reduce((sum, row) => sum + row.debit_paise, 0),
    credit_paise: rows.reduce((sum, row) => sum + row.credit_paise, 0),
  };
}

/** Debits less credits, which is the balance of an asset or an expense. */
export function getNetDebit(
  rows: readonly TotalsRow[],
  account: string,
): number {
  const sums = sumRows(rows.filter(row => row.account === account));
  return sums.debit_paise - sums.credit_paise;
}

/** Credits less debits, which is the balance of a liability or an income. */
export function getNetCredit(
  rows: readonly TotalsRow[],
  account: string,
): number {
  return 0 - getNetDebit(rows, account);
}

/** The accounts in `rows`, sorted. */
export function listAccounts(rows: readonly TotalsRow[]): string[] {
  return [...new Set(rows.map(row => row.account))].sort();
}

export function listPartnerIds(rows: readonly TotalsRow[]): string[] {
  return listAccounts(rows).flatMap(
    account => account.match(/^partner:(.+)/)?.[1] ?? [],
  );
}

/** The stored totals from which the books of one month, or of any day in it, follow. */
export interface MonthTotals {
  days: JournalTotals[];
  laterMonths: JournalTotals[];
  /** `null` before the first entry is counted. */
  allTime: JournalTotals | null;
}

/** The first and last `period` that a day of the month of `period` can have, for a range query. */
export function getMonthBounds(period: string): [first: string, last: string] {
  const month = getMonth(period);
  return [`${month}-01`, `${month}-31`];
}

/** What was posted in `period`, an IST day or month. */
export function listPeriodRows(
  days: readonly JournalTotals[],
  period: string,
): TotalsRow[] {
  return listTotalsRows(days.filter(day => day.period.startsWith(period)));
}

/** Rows that add up to the balances at the end of `period`: all time, less what was posted later. */
export function listClosingRows(
  {days, laterMonths, allTime}: MonthTotals,
  period: string,
): TotalsRow[] {
  const laterDays = days.filter(
    day => day.period > period && !day.period.startsWith(period),
  );
  const negatedRows = listTotalsRows([...laterDays, ...laterMonths]).map(
    row => ({
      ...row,
      debit_paise: -row.debit_paise,
      credit_paise: -row.credit_paise,
    }),
  );
  return [...listTotalsRows(allTime ? [allTime] : []), ...negatedRows];
}
