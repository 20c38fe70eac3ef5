import {type BooksCheck, type BooksCheckScope, MINUTE_MS} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {defineCollection, fetchAll} from '@server/db/collection';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  checkWalletPage,
  type WalletPageResult,
} from '@server/money/books/check-books';
import {checkCompanyPage} from '@server/money/books/check-company';
import type {ReadLimits} from '@server/money/books/snapshot';

const MAX_STORED_VIOLATION_COUNT = 50;
const BEFORE_FIRST_DAY = '1970-01-01';

/** What one run may use before it leaves the rest to the next scheduled one. */
export interface BooksCheckBudget {
  durationMs: number;
  /** The most ledger rows, or other records of one wallet, that it may hold in memory. */
  maxRowCount: number;
  /** Set if no later run has more. A wallet or day that exceeds all of it is then reported as `unchecked`. */
  isLargest?: boolean;
}

/** It fits the timeout and the memory of the scheduled functions. */
export const SCHEDULED_BUDGET: BooksCheckBudget = {
  durationMs: 10 * MINUTE_MS,
  maxRowCount: 250_000,
  isLargest: true,
};

export const booksChecksCollection =
  defineCollection<BooksCheck>('booksChecks');

function listUnfinishedChecks({db}: ServerDependencies): Promise<BooksCheck[]> {
  return fetchAll(booksChecksCollection(db).where('is_finished', '==', false));
}

interface PageResult extends Omit<WalletPageResult, 'lastUserId'> {
  progress: Partial<
    Pick<BooksCheck, 'is_finished' | 'last_user_id' | 'last_day'>
  >;
}

/** Checks the next page of wallets or, after the last of them, of the company's days. */
async function checkNextPage(
  dependencies: ServerDependencies,
  {scope, last_user_id, last_day}: BooksCheck,
  limits: ReadLimits,
): Promise<PageResult> {
  if (last_day === null) {
    const page = await checkWalletPage(
      dependencies,
      scope,
      last_user_id,
      limits,
    );
    const progress = {
      last_user_id: page.lastUserId,
      last_day: page.lastUserId === null ? BEFORE_FIRST_DAY : null,
    };
    return {...page, progress};
  }
  const page = await checkCompanyPage(dependencies.db, scope, last_day, limits);
  const progress = {is_finished: page.lastDay === null, last_day: page.lastDay};
  return {...page, walletCount: 0, progress};
}

/** Saves the result of a page, unless another run has done so first. */
async function savePageResult(
  dependencies: ServerDependencies,
  {id, last_user_id, last_day}: BooksCheck,
  {walletCount, violations, progress}: PageResult,
): Promise<BooksCheck> {
  if (violations.length > 0)
    logError('books_check_failed', null, {
      check_id: id,
      violation_count: violations.length,
    });

  const ref = booksChecksCollection(dependencies.db).doc(id);
  return commitAtomically(dependencies, async commit => {
    const stored = await commit.getExisting(ref);
    if (
      stored.is_finished ||
      stored.last_user_id !== last_user_id ||
      stored.last_day !== last_day
    )
      return stored;
    commit.update(ref, {
      ...progress,
      wallet_count: stored.wallet_count + walletCount,
      violation_count: stored.violation_count + violations.length,
      violations: [...stored.violations, ...violations].slice(
        0,
        MAX_STORED_VIOLATION_COUNT,
      ),
    });
    return commit.getExisting(ref);
  });
}

async function continueCheck(
  dependencies: ServerDependencies,
  check: BooksCheck,
  {durationMs, maxRowCount, isLargest}: BooksCheckBudget,
): Promise<BooksCheck> {
  const {clock} = dependencies;
  const deadline = clock.now() + durationMs;
  const limits = {maxRowCount, isPastDeadline: () => clock.now() > deadline};
  let current = check;
  do {
    const page = await checkNextPage(dependencies, current, limits);
    // Only a run's first page has its whole duration.
    const hadLargestBudget = isLargest && current === check;
    if (page.isOverLimit && !hadLargestBudget) break;
    current = await savePageResult(dependencies, current, page);
  } while (!current.is_finished && clock.now() < deadline);
  return current;
}

/** Starts a check, or joins an unfinished one of the same `scope`, and works on it within `budget`. */
export async function startBooksCheck(
  dependencies: ServerDependencies,
  scope: BooksCheckScope,
  budget: BooksCheckBudget,
): Promise<BooksCheck> {
  const startedAt = dependencies.clock.now();
  let check = (await listUnfinishedChecks(dependencies)).find(
    unfinished => unfinished.scope === scope,
  );
  if (!check) {
    const ref = booksChecksCollection(dependencies.db).doc();
    check = {
      id: ref.id,
      scope,
      started_at: startedAt,
      is_finished: false,
      last_user_id: null,
      last_day: null,
      wallet_count: 0,
      violation_count: 0,
      violations: [],
    };
    await ref.create(check);
  }
  return continueCheck(dependencies, check, budget);
}

/** Continues one unfinished check, since each needs the whole budget. The nightly scope goes first. */
export async function resumeBooksChecks(
  dependencies: ServerDependencies,
): Promise<void> {
  const checks = await listUnfinishedChecks(dependencies);
  const check = checks.find(({scope}) => scope === 'changes') ?? checks[0];
  if (check) await continueCheck(dependencies, check, SCHEDULED_BUDGET);
}
