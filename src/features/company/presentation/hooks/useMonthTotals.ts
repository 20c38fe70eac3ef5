import type {Loadable} from '@api/query-client';
import {useLiveDocument, useLiveList} from '@api/useLive';
import type {MonthTotals} from '@contract';
import {
  ALL_TIME_TOTALS_SOURCE,
  getJournalDaysSource,
  getLaterMonthsSource,
} from '@shared/company/company.sources';

/** Follows the totals of the month of `period`. */
export function useMonthTotals(period: string): Loadable<MonthTotals> {
  const days = useLiveList(getJournalDaysSource(period));
  const laterMonths = useLiveList(getLaterMonthsSource(period));
  const allTime = useLiveDocument(ALL_TIME_TOTALS_SOURCE);
  return {
    data:
      days.data && laterMonths.data && allTime.data !== undefined
        ? {
            days: days.data,
            laterMonths: laterMonths.data,
            allTime: allTime.data,
          }
        : undefined,
    error: days.error ?? laterMonths.error ?? allTime.error,
    refetch() {
      for (const query of [days, laterMonths, allTime]) query.refetch();
    },
  };
}
