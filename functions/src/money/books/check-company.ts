import type {Firestore} from 'firebase-admin/firestore';

import {
  ALL_TIME_TOTALS_ID,
  type BooksCheckScope,
  type BooksViolation,
  getMonth,
  listPeriodRows,
  listTotalsRows,
  sumRows,
  type TotalsRow,
} from '@contract';
import {defineCollection} from '@server/db/collection';
import {journalMonthsCollection} from '@server/db/company.collections';
import {
  journalCollection,
  journalTotalsCollection,
} from '@server/db/money.collections';

import {sumEntries} from '../journal/totals';
import {type CheckResult, runCheck} from './run-check';
import {readAtSnapshot, type ReadLimits, type Snapshot} from './snapshot';

const DAY_PAGE_SIZE = 32;

/** `journalChecks/{day}`: the version of that day's totals that last agreed with the journal. A difference deletes it. */
const journalChecksCollection = defineCollection<{totals_version: string}>(
  'journalChecks',
);

function queryCountedEntries(db: Firestore, day: string) {
  return journalCollection(db)
    .where('day', '==', day)
    .where('is_counted', '==', true);
}

/** The id of the all-time totals sorts after every day. */
function queryDays(db: Firestore) {
  return journalTotalsCollection(db).where('period', '<', ALL_TIME_TOTALS_ID);
}

/** At most one violation: the first sum of the document at `path` that differs. */
function compareRows(
  path: string,
  expectedRows: TotalsRow[],
  actualRows: TotalsRow[],
): BooksViolation[] {
  const rowsByKey = new Map(
    [...expectedRows, ...actualRows].map(row => [
      `${row.cause} ${row.account}`,
      row,
    ]),
  );
  for (const {cause, account} of rowsByKey.values()) {
    const hasSameKey = (row: TotalsRow) =>
      row.cause === cause && row.account === account;
    const expected = sumRows(expectedRows.filter(hasSameKey));
    const actual = sumRows(actualRows.filter(hasSameKey));
    const side =
      expected.debit_paise === actual.debit_paise
        ? 'credit_paise'
        : 'debit_paise';
    if (expected[side] === actual[side]) continue;
    return [
      {
        kind: 'journal_totals',
        user_id: null,
        path,
        expected_paise: expected[side],
        actual_paise: actual[side],
      },
    ];
  }
  return [];
}

async function recountDay(
  snapshot: Snapshot,
  day: string,
): Promise<BooksViolation[]> {
  const ref = journalTotalsCollection(snapshot.db).doc(day);
  const stored = await snapshot.get(ref);
  const recountedRows: TotalsRow[] = [];
  for await (const entries of snapshot.getPages(
    queryCountedEntries(snapshot.db, day),
  ))
    recountedRows.push(...listTotalsRows([sumEntries(day, entries)]));
  return compareRows(
    ref.path,
    recountedRows,
    listTotalsRows(stored ? [stored] : []),
  );
}

/** Checks that each month's totals, and the all-time totals, are the sums of their days. */
async function checkSumsOfDays(snapshot: Snapshot): Promise<BooksViolation[]> {
  const {db} = snapshot;
  const allTimeRef = journalTotalsCollection(db).doc(ALL_TIME_TOTALS_ID);
  const [days, months, allTime] = await Promise.all([
    snapshot.getAll(queryDays(db)),
    snapshot.getAll(journalMonthsCollection(db)),
    snapshot.get(allTimeRef),
  ]);
  const monthIds = new Set(
    [...days, ...months].map(({period}) => getMonth(period)),
  );
  return [
    ...[...monthIds].flatMap(month =>
      compareRows(
        journalMonthsCollection(db).doc(month).path,
        listPeriodRows(days, month),
        listPeriodRows(months, month),
      ),
    ),
    ...compareRows(
      allTimeRef.path,
      listTotalsRows(days),
      listTotalsRows(allTime ? [allTime] : []),
    ),
  ];
}

export interface CompanyPageResult extends CheckResult {
  /** `null` after the last page. */
  lastDay: string | null;
}

/**
 * Recounts the first day after `afterDay` that `scope` covers; `changes` skips a day whose totals
 * are as they last agreed. After the last day, it checks the sums of the days.
 */
export async function checkCompanyPage(
  db: Firestore,
  scope: BooksCheckScope,
  afterDay: string,
  limits: ReadLimits,
): Promise<CompanyPageResult> {
  const checkTotals = (
    period: string,
    check: (snapshot: Snapshot) => Promise<BooksViolation[]>,
  ) =>
    runCheck(
      {user_id: null, path: journalTotalsCollection(db).doc(period).path},
      () => readAtSnapshot(db, check, limits),
    );

  const {docs} = await queryDays(db)
    .where('period', '>', afterDay)
    .select()
    .limit(DAY_PAGE_SIZE)
    .get();
  const lastDay = docs.at(-1)?.id;
  if (!lastDay)
    return {
      ...(await checkTotals(ALL_TIME_TOTALS_ID, checkSumsOfDays)),
      lastDay: null,
    };

  const checks = journalChecksCollection(db);
  const lastChecks = await db.getAll(...docs.map(({id}) => checks.doc(id)));
  const due = docs.find(
    ({updateTime}, index) =>
      scope === 'all' ||
      lastChecks[index]?.get('totals_version') !== updateTime.valueOf(),
  );
  if (!due) return {violations: [], isOverLimit: false, lastDay};

  const result = await checkTotals(due.id, snapshot =>
    recountDay(snapshot, due.id),
  );
  if (result.violations.length > 0) await checks.doc(due.id).delete();
  else await checks.doc(due.id).set({totals_version: due.updateTime.valueOf()});
  return {...result, lastDay: due.id};
}
