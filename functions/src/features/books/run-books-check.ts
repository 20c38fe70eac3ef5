import type {Firestore} from 'firebase-admin/firestore';

import {type BooksCheck, type BooksCheckScope, MINUTE_MS} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {defineCollection, fetchAll} from '@server/db/collection';
import {checkBooks} from '@server/money/books/check-books';

const MAX_STORED_VIOLATION_COUNT = 50;

/** Covers commits that were timestamped before the previous check but applied after it. */
const OVERLAP_MS = 10 * MINUTE_MS;

const booksChecksCollection = defineCollection<BooksCheck>('booksChecks');

/** Starts from the last clean check, so a violation is reported until it is repaired. */
async function findUncheckedSince(db: Firestore): Promise<number> {
  const [lastCleanCheck] = await fetchAll(
    booksChecksCollection(db)
      .where('violation_count', '==', 0)
      .orderBy('started_at', 'desc')
      .limit(1),
  );
  return lastCleanCheck ? lastCleanCheck.started_at - OVERLAP_MS : 0;
}

/** Checks the books and stores the result for the admin console. */
export async function runBooksCheck(
  {db, clock}: ServerDependencies,
  scope: BooksCheckScope,
): Promise<BooksCheck> {
  const startedAt = clock.now();
  const {walletCount, violations} = await checkBooks(
    db,
    scope === 'all' ? 0 : await findUncheckedSince(db),
  );
  const ref = booksChecksCollection(db).doc();
  const check: BooksCheck = {
    id: ref.id,
    scope,
    started_at: startedAt,
    wallet_count: walletCount,
    violation_count: violations.length,
    violations: violations.slice(0, MAX_STORED_VIOLATION_COUNT),
  };
  await ref.create(check);
  if (violations.length > 0)
    logError('books_check_failed', null, {
      check_id: ref.id,
      violation_count: violations.length,
    });
  return check;
}
