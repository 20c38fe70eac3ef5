import {addDays, formatIst, getIstDayStart, type Language} from '@contract';

/** A period is an IST day (`YYYY-MM-DD`) or month (`YYYY-MM`). */
export function isMonth(period: string): boolean {
  return period.length === 'YYYY-MM'.length;
}

export function getMonth(period: string): string {
  return period.slice(0, 'YYYY-MM'.length);
}

/** The period of the same length before (-1) or after (1) `period`. */
export function shiftPeriod(period: string, step: -1 | 1): string {
  if (!isMonth(period)) return addDays(period, step);
  return getMonth(addDays(`${period}-15`, step * 30));
}

/** The last day of `month`, or `today` if that is earlier. */
export function getLatestDay(month: string, today: string): string {
  const lastDay = addDays(`${shiftPeriod(month, 1)}-01`, -1);
  return lastDay < today ? lastDay : today;
}

export function formatPeriod(period: string, language: Language): string {
  return isMonth(period)
    ? formatIst(getIstDayStart(`${period}-01`), 'month', language)
    : formatIst(getIstDayStart(period), 'date', language);
}
