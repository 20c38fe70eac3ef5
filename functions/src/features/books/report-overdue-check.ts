import {HOUR_MS} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {fetchAll} from '@server/db/collection';
import {booksChecksCollection} from './run-books-check';

/** A day, and six hours for a long check to finish. */
const MAX_CHECK_AGE_MS = 30 * HOUR_MS;

/** Logs an error that an alert can match, so that no alert has to wait a day for the absence of an event. */
export async function reportOverdueBooksCheck({
  db,
  clock,
}: ServerDependencies): Promise<void> {
  const recentChecks = await fetchAll(
    booksChecksCollection(db).where(
      'started_at',
      '>',
      clock.now() - MAX_CHECK_AGE_MS,
    ),
  );
  if (!recentChecks.some(({is_finished}) => is_finished))
    logError('books_check_overdue', null, {});
}
