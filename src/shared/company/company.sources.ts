import type {DocumentSource, ListSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import {
  ALL_TIME_TOTALS_ID,
  type CompanyEntry,
  getMonthBounds,
  type JournalTotals,
} from '@contract';

export const ALL_TIME_TOTALS_SOURCE: DocumentSource<JournalTotals> = {
  path: `journalTotals/${ALL_TIME_TOTALS_ID}`,
};

export const COMPANY_ENTRIES_SOURCE: PagedSource<CompanyEntry> = {
  path: 'companyEntries',
  orderBy: ['created_at', 'desc'],
};

export const ANY_OPENING_BALANCE_SOURCE: ListSource<CompanyEntry> = {
  path: 'companyEntries',
  where: [['kind', '==', 'opening_balance']],
  limit: 1,
};

/** The totals of each day in the month of `period`. */
export function getJournalDaysSource(
  period: string,
): ListSource<JournalTotals> {
  const [firstDay, lastDay] = getMonthBounds(period);
  return {
    path: 'journalTotals',
    where: [
      ['period', '>=', firstDay],
      ['period', '<=', lastDay],
    ],
  };
}

/** The totals of each month after that of `period`. */
export function getLaterMonthsSource(
  period: string,
): ListSource<JournalTotals> {
  const [, lastDay] = getMonthBounds(period);
  return {path: 'journalMonths', where: [['period', '>=', lastDay]]};
}
