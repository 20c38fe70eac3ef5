import {
  type DailyTotals,
  type DayRange,
  formatIst,
  getIstDayStart,
  type Language,
  type Service,
  sumDailyTotals,
  type Totals,
} from '@contract';
import {
  countDays,
  getMonthStartDay,
  listDays,
} from '@shared/periods/day-ranges';

export const GROUPINGS = ['day', 'month'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** A longer range is grouped by month until the user chooses otherwise. */
const MAX_DEFAULT_DAY_COUNT = 62;

/** The successes of one day or month. */
export interface PeriodTotals {
  startDay: string;
  totals: Totals;
}

export function getDefaultGrouping(range: DayRange): Grouping {
  return countDays(range) > MAX_DEFAULT_DAY_COUNT ? 'month' : 'day';
}

/** Every period of `range`, oldest first, including those without transactions. */
export function listPeriodTotals(
  days: readonly DailyTotals[],
  range: DayRange,
  grouping: Grouping,
  services: readonly Service[],
): PeriodTotals[] {
  const getStartDay = (day: string) =>
    grouping === 'month' ? getMonthStartDay(day) : day;
  const daysByPeriod = new Map<string, DailyTotals[]>(
    listDays(range).map(day => [getStartDay(day), []]),
  );
  for (const dailyTotals of days)
    daysByPeriod.get(getStartDay(dailyTotals.day))?.push(dailyTotals);
  return [...daysByPeriod].map(([startDay, periodDays]) => ({
    startDay,
    totals: sumDailyTotals(periodDays, 'success', services),
  }));
}

export function formatPeriod(
  {startDay}: PeriodTotals,
  grouping: Grouping,
  language: Language,
): string {
  const style = grouping === 'month' ? 'month' : 'date';
  return formatIst(getIstDayStart(startDay), style, language);
}
