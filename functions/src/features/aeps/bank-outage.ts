import {type BankOutage, MINUTE_MS} from '@contract';

export const HEALTH_WINDOW_MS = 30 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 10;
/** This many consecutive failures start an outage, and this many successes end one. */
const STREAK_LENGTH = 3;

/** An AEPS transaction that its bank either completed or failed to answer. */
export interface BankAttempt {
  reference: string;
  created_at: number;
  has_failed: boolean;
}

/** The latest distinct `attempts` within `HEALTH_WINDOW_MS` of `now`, newest first. */
export function selectRecentAttempts(
  attempts: BankAttempt[],
  now: number,
): BankAttempt[] {
  const attemptsByReference = new Map(
    attempts.map(attempt => [attempt.reference, attempt]),
  );
  return [...attemptsByReference.values()]
    .filter(({created_at}) => now - created_at < HEALTH_WINDOW_MS)
    .sort((left, right) => right.created_at - left.created_at)
    .slice(0, MAX_ATTEMPT_COUNT);
}

function countFailures(attempts: BankAttempt[]): number {
  return attempts.filter(({has_failed}) => has_failed).length;
}

/** An outage is a streak of failures, or a failure rate of at least half with no streak of successes since. */
export function findOutage(
  attempts: BankAttempt[],
  now: number,
): BankOutage | null {
  const recentAttempts = selectRecentAttempts(attempts, now);
  const failedCount = countFailures(recentAttempts);
  const latestFailedCount = countFailures(
    recentAttempts.slice(0, STREAK_LENGTH),
  );
  const hasHighFailureRate =
    failedCount >= Math.max(STREAK_LENGTH, recentAttempts.length / 2);
  const isFailing =
    latestFailedCount === STREAK_LENGTH ||
    (hasHighFailureRate && latestFailedCount > 0);
  return isFailing
    ? {failed_count: failedCount, attempt_count: recentAttempts.length}
    : null;
}
