import type {ListSource} from '@api/sources';
import {SAVED_TRANSACTION_COUNT} from '@config/app.config';
import {MINUTE_MS, type Transaction} from '@contract';

/** `updated_at` is the start of a commit, so a change can be stored after one with a later time. */
const COMMIT_DELAY_MARGIN_MS = 2 * MINUTE_MS;

/**
 * The finished transactions that changed after `syncedUntil`, or the latest ones if that
 * is `null`. `getUnfinishedSource` has all the others, so no document is read twice.
 */
export function getHistorySyncSource(
  userId: string,
  syncedUntil: number | null,
): ListSource<Transaction> {
  const source = {path: 'transactions', limit: SAVED_TRANSACTION_COUNT};
  const where: ListSource<Transaction>['where'] = [
    ['user_id', '==', userId],
    ['needs_follow_up', '==', false],
  ];
  if (syncedUntil === null)
    return {...source, where, orderBy: ['created_at', 'desc']};
  return {
    ...source,
    where: [
      ...where,
      ['updated_at', '>=', syncedUntil - COMMIT_DELAY_MARGIN_MS],
    ],
    orderBy: ['updated_at', 'desc'],
  };
}
