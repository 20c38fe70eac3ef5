import type {Query} from 'firebase-admin/firestore';
import pMap from 'p-map';
import pTimeout from 'p-timeout';

import {SECOND_MS} from '@contract';
import type {Clock} from '@server/core/dependencies';

import {fetchPages} from './collection';

const PAGE_SIZE = 250;

/** A slower check continues, but no longer counts toward `concurrency`. */
const SLOW_CHECK_MS = 2 * SECOND_MS;

interface PollOptions<Data> {
  /** Each is drained before the next. */
  queries: Query<Data>[];
  /** No check starts later than this after the poll's start. */
  budgetMs: number;
  concurrency: number;
  /** Must move `next_check_at` even after a failure, so that no record starves the others. */
  checkRecord(record: Data): Promise<unknown>;
  onError(error: unknown, record: Data): void;
}

/** Checks the records whose `next_check_at` has passed, longest overdue first. */
export async function pollDueRecords<
  Data extends {next_check_at: number | null},
>(
  clock: Clock,
  {queries, budgetMs, concurrency, checkRecord, onError}: PollOptions<Data>,
): Promise<void> {
  const startedAt = clock.now();
  const isOverBudget = () => clock.now() > startedAt + budgetMs;
  const checks: Promise<unknown>[] = [];

  async function startCheck(record: Data): Promise<void> {
    if (isOverBudget()) return;
    const check = checkRecord(record).catch(error => onError(error, record));
    checks.push(check);
    await pTimeout(check, {milliseconds: SLOW_CHECK_MS, message: false});
  }

  try {
    for (const query of queries) {
      const dueQuery = query
        .where('next_check_at', '<=', startedAt)
        .orderBy('next_check_at');
      for await (const records of fetchPages(dueQuery, PAGE_SIZE)) {
        await pMap(records, startCheck, {concurrency});
        if (isOverBudget()) return;
      }
    }
  } finally {
    await Promise.all(checks);
  }
}
