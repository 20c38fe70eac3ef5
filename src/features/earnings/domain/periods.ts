import {addDays} from '@contract';

/** Covers the whole of the last financial year, until the current one ends. */
const MONTH_COUNT = 24;

/** Today, yesterday, and then the months (`YYYY-MM`) from the current one backwards. */
export function listEarningsPeriods(today: string): string[] {
  const periods = [today, addDays(today, -1)];
  let day = today;
  for (let index = 0; index < MONTH_COUNT; index++) {
    const month = day.slice(0, 7);
    periods.push(month);
    day = addDays(`${month}-01`, -1);
  }
  return periods;
}
