import {addDays, getMonth} from '@contract';
import {shiftPeriod} from '@shared/periods/periods';

/** Covers the whole of the last financial year, until the current one ends. */
const MONTH_COUNT = 24;

/** Today, yesterday, and then the months (`YYYY-MM`) from the current one backwards. */
export function listEarningsPeriods(today: string): string[] {
  const periods = [today, addDays(today, -1)];
  let month = getMonth(today);
  for (let index = 0; index < MONTH_COUNT; index++) {
    periods.push(month);
    month = shiftPeriod(month, -1);
  }
  return periods;
}
