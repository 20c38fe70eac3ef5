import pMap from 'p-map';

import {
  type DisplayStatus,
  getDisplayStatus,
  isFailedStatus,
  type PartnerReportRow,
  SECOND_MS,
  type Transaction,
} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {CallContext, Handler} from '@server/access/handlers';
import {commitAtomically} from '@server/db/commit-atomically';
import {requeryTransaction} from '@server/money/payments/requery';

import {groupByKey} from '../group-by';
import {getDayRange} from '../tables/parse-cells';
import {truncateList} from '../truncate-list';
import {
  fetchRowTransactions,
  fetchUnlistedTransactions,
  toReportedTransaction,
} from './fetch-transactions';
import {readReport} from './read-report';

/** No status query starts later than this after the call's start. */
const QUERY_BUDGET_MS = 60 * SECOND_MS;
const QUERY_CONCURRENCY = 25;

/** Of a transaction's several rows, the one whose status comes first here is its outcome. */
const STATUS_PRECEDENCE: DisplayStatus[] = [
  'reversed',
  'success',
  'pending',
  'failed',
];

interface RowPair {
  ours: Transaction;
  theirs: PartnerReportRow;
}

function hasDifference({ours, theirs}: RowPair): boolean {
  if (isFailedStatus(ours.status)) return !isFailedStatus(theirs.status);
  return (
    getDisplayStatus(ours.status) !== theirs.status ||
    ours.amount_paise !== theirs.amount_paise
  );
}

/** Pairs each transaction with its row. A second successful row is unpaired, because it is a second charge. */
async function pairRows({db}: CallContext, rows: PartnerReportRow[]) {
  const findTransaction = await fetchRowTransactions(db, rows);
  const pairs: RowPair[] = [];
  const unpairedRows = rows.filter(row => !findTransaction(row));
  for (const [ours, ownRows] of groupByKey(rows, findTransaction)) {
    const listWithStatus = (status: DisplayStatus) =>
      ownRows.filter(row => row.status === status);
    const [theirs] = STATUS_PRECEDENCE.flatMap(listWithStatus);
    if (theirs) pairs.push({ours, theirs});
    unpairedRows.push(...listWithStatus('success').slice(1));
  }
  return {pairs, unpairedRows};
}

/** The report changes nothing by itself: a differing row only prompts a status query. */
export const comparePartnerReport: Handler<'comparePartnerReport'> = async (
  context,
  {base64},
) => {
  const {db, clock, caller} = context;
  const queryDeadline = clock.now() + QUERY_BUDGET_MS;
  const rows = await readReport(base64);
  const dayRange = getDayRange(rows);
  const {pairs, unpairedRows} = await pairRows(context, rows);
  const listed = pairs.map(({ours}) => ours);
  const unlisted = await fetchUnlistedTransactions(db, listed, dayRange);
  await commitAtomically(context, async commit =>
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'comparePartnerReport',
      details: {row_count: rows.length, ...dayRange},
    }),
  );

  let unqueriedCount = 0;
  const queryPair = async ({ours, theirs}: RowPair): Promise<RowPair> => {
    if (clock.now() <= queryDeadline)
      return {ours: await requeryTransaction(context, ours), theirs};
    unqueriedCount++;
    return {ours, theirs};
  };
  const queried = await pMap(pairs.filter(hasDifference), queryPair, {
    concurrency: QUERY_CONCURRENCY,
  });
  const differing = queried
    .filter(hasDifference)
    .map(({ours, theirs}) => ({ours: toReportedTransaction(ours), theirs}));

  return {
    row_count: rows.length,
    ...dayRange,
    services: [...new Set(listed.map(({service}) => service))],
    resolved_count: queried.length - differing.length,
    unqueried_count: unqueriedCount,
    differing: truncateList(differing),
    only_theirs: truncateList(unpairedRows),
    only_ours: truncateList(unlisted),
  };
};
