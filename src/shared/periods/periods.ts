import {addDays, getMonth, isDayPeriod} from '@contract';

/** The period of the same length before (-1) or after (1) `period`. */
export function shiftPeriod(period: string, step: -1 | 1): string {
  if (isDayPeriod(period)) return addDays(period, step);
  return getMonth(addDays(`${period}-15`, step * 30));
}

/** The last day of `month`, or `today` if that is earlier. */
export function getLatestDay(month: string, today: string): string {
  const lastDay = addDays(`${shiftPeriod(month, 1)}-01`, -1);
  return lastDay < today ? lastDay : today;
}
