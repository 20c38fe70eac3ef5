import {type BooksCheck, type BooksCheckScope, MINUTE_MS} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {defineCollection, fetchAll} from '@server/db/collection';
import {commitAtomically} from '@server/db/commit-atomically';
import {checkWalletPage} from '@server/money/books/check-books';

const MAX_STORED_VIOLATION_COUNT = 50;

/** How long one scheduled run works before it leaves the rest to the next. */
export const SCHEDULED_BUDGET_MS = 10 * MINUTE_MS;

const booksChecksCollection = defineCollection<BooksCheck>('booksChecks');

function listUnfinishedChecks({db}: ServerDependencies): Promise<BooksCheck[]> {
  return fetchAll(booksChecksCollection(db).where('is_finished', '==', false));
}

/** Checks the next page of wallets, and saves the progress unless another run has done so first. */
async function advanceCheck(
  dependencies: ServerDependencies,
  {id, scope, last_user_id}: BooksCheck,
): Promise<BooksCheck> {
  const {walletCount, violations, lastUserId} = await checkWalletPage(
    dependencies,
    scope,
    last_user_id,
  );
  if (violations.length > 0)
    logError('books_check_failed', null, {
      check_id: id,
      violation_count: violations.length,
    });

  const ref = booksChecksCollection(dependencies.db).doc(id);
  return commitAtomically(dependencies, async commit => {
    const stored = await commit.getExisting(ref);
    if (stored.is_finished || stored.last_user_id !== last_user_id)
      return stored;
    commit.update(ref, {
      is_finished: lastUserId === null,
      last_user_id: lastUserId,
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
  deadline: number,
): Promise<BooksCheck> {
  let current = check;
  do {
    current = await advanceCheck(dependencies, current);
  } while (!current.is_finished && dependencies.clock.now() < deadline);
  return current;
}

/** Starts a check, or joins an unfinished one of the same `scope`, and works on it for about `budgetMs`. */
export async function startBooksCheck(
  dependencies: ServerDependencies,
  scope: BooksCheckScope,
  budgetMs: number,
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
      wallet_count: 0,
      violation_count: 0,
      violations: [],
    };
    await ref.create(check);
  }
  return continueCheck(dependencies, check, startedAt + budgetMs);
}

export async function resumeBooksChecks(
  dependencies: ServerDependencies,
): Promise<void> {
  const deadline = dependencies.clock.now() + SCHEDULED_BUDGET_MS;
  const checks = await listUnfinishedChecks(dependencies);
  await Promise.all(
    checks.map(check => continueCheck(dependencies, check, deadline)),
  );
}
