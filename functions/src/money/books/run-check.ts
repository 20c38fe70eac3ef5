import type {BooksViolation} from '@contract';
import {logError} from '@server/core/logging';

import {ReadLimitError} from './snapshot';

/** The wallet or the company's totals that one snapshot checks. */
export type CheckSubject = Pick<BooksViolation, 'user_id' | 'path'>;

export interface CheckResult {
  violations: BooksViolation[];
  /** Set if a read limit stopped the check. Its only violation is then `unchecked`. */
  isOverLimit: boolean;
}

/** Runs `check`, and reports an error as an `unchecked` violation, so that it stops no later check. */
export async function runCheck(
  subject: CheckSubject,
  check: () => Promise<BooksViolation[]>,
): Promise<CheckResult> {
  try {
    return {violations: await check(), isOverLimit: false};
  } catch (error) {
    const isOverLimit = error instanceof ReadLimitError;
    if (!isOverLimit) logError('books_check_failed', error, {...subject});
    return {
      violations: [
        {kind: 'unchecked', ...subject, expected_paise: 0, actual_paise: 0},
      ],
      isOverLimit,
    };
  }
}
