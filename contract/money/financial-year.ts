import {getIstMonth} from '../time';

/** `year` is the calendar year in which the financial year starts. Quarter 1 is April to June. */
export interface FinancialQuarter {
  year: number;
  quarter: number;
}

const APRIL_INDEX = 3;
const QUARTER_MONTH_COUNT = 3;

export function getFinancialQuarter(epochMs: number): FinancialQuarter {
  const date = new Date(getIstMonth(epochMs));
  date.setUTCMonth(date.getUTCMonth() - APRIL_INDEX);
  return {
    year: date.getUTCFullYear(),
    quarter: Math.floor(date.getUTCMonth() / QUARTER_MONTH_COUNT) + 1,
  };
}

/** India's financial year runs from April to March, and is identified by the year in which it starts. */
export function getFinancialYear(epochMs: number): number {
  return getFinancialQuarter(epochMs).year;
}

/** `2026-27` for 2026. */
export function formatFinancialYear(year: number): string {
  return `${year}-${String(year + 1).slice(-2)}`;
}

/** `2026-27-Q4`. */
export function getQuarterId({year, quarter}: FinancialQuarter): string {
  return `${formatFinancialYear(year)}-Q${quarter}`;
}

/** The quarter's months, as `YYYY-MM`. */
export function listQuarterMonths({year, quarter}: FinancialQuarter): string[] {
  const firstIndex = APRIL_INDEX + (quarter - 1) * QUARTER_MONTH_COUNT;
  return Array.from({length: QUARTER_MONTH_COUNT}, (_, offset) =>
    getIstMonth(Date.UTC(year, firstIndex + offset)),
  );
}

/** `quarterCount` quarters, newest first, from the one that contains `epochMs`. */
export function listRecentQuarters(
  epochMs: number,
  quarterCount: number,
): FinancialQuarter[] {
  return Array.from({length: quarterCount}, (_, index) => {
    const date = new Date(getIstMonth(epochMs));
    date.setUTCMonth(date.getUTCMonth() - index * QUARTER_MONTH_COUNT);
    return getFinancialQuarter(date.getTime());
  });
}
