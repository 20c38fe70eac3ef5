import {
  ALL_TIME_TOTALS_ID,
  getMonthBounds,
  listClosingRows,
  listTotalsRows,
  type MonthTotals,
  type TotalsRow,
} from '@contract';
import {journalMonthsCollection} from '@server/db/company.collections';
import {
  journalCollection,
  journalTotalsCollection,
} from '@server/db/money.collections';

import {sumEntries} from '../journal/totals';
import type {Snapshot} from './snapshot';

/** The totals of the month of `period`, an IST day or month. */
export async function fetchMonthTotals(
  snapshot: Snapshot,
  period: string,
): Promise<MonthTotals> {
  const totals = journalTotalsCollection(snapshot.db);
  const [firstDay, lastDay] = getMonthBounds(period);
  const [days, laterMonths, allTime = null] = await Promise.all([
    snapshot.getAll(
      totals.where('period', '>=', firstDay).where('period', '<=', lastDay),
    ),
    snapshot.getAll(
      journalMonthsCollection(snapshot.db).where('period', '>=', lastDay),
    ),
    snapshot.get(totals.doc(ALL_TIME_TOTALS_ID)),
  ]);
  return {days, laterMonths, allTime};
}

/** Rows that add up to the balances at the end of `day`, with the entries that the schedule has not counted yet. */
export async function fetchClosingRows(
  snapshot: Snapshot,
  day: string,
): Promise<TotalsRow[]> {
  const [totals, uncountedEntries] = await Promise.all([
    fetchMonthTotals(snapshot, day),
    snapshot.getAll(
      journalCollection(snapshot.db).where('is_counted', '==', false),
    ),
  ]);
  const uncounted = sumEntries(
    day,
    uncountedEntries.filter(entry => entry.day <= day),
  );
  return [...listClosingRows(totals, day), ...listTotalsRows([uncounted])];
}
