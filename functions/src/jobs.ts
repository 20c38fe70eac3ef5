import type {ServerDependencies} from './core/dependencies';
import {runBooksCheck} from './features/books/run-books-check';
import {expireCoupons} from './features/coupons/expire-coupons';
import {checkDueQrTopups} from './features/topups/check-qr';
import {refreshDuePanApplications} from './features/pan/track-applications';
import {finishDeletions} from './features/deletion/finish-deletions';
import {requeryDueTransactions} from './money/requery';

export interface ScheduledJob {
  /** A cron expression, in IST. */
  schedule: string;
  timeoutSeconds: number;
  /** Must be safe to run concurrently with itself. */
  run(dependencies: ServerDependencies): Promise<unknown>;
}

/** Every scheduled function. */
export const SCHEDULED_JOBS = {
  requeryTransactions: {
    schedule: '* * * * *',
    timeoutSeconds: 120,
    run: requeryDueTransactions,
  },
  checkQrTopups: {
    schedule: '* * * * *',
    timeoutSeconds: 120,
    run: checkDueQrTopups,
  },
  expireCoupons: {
    schedule: '5 0 * * *',
    timeoutSeconds: 300,
    run: expireCoupons,
  },
  checkBooksNightly: {
    schedule: '30 2 * * *',
    timeoutSeconds: 1800,
    run: dependencies => runBooksCheck(dependencies, 'changes'),
  },
  refreshPanApplications: {
    schedule: '*/15 * * * *',
    timeoutSeconds: 360,
    run: refreshDuePanApplications,
  },
  finishDeletions: {
    schedule: '* * * * *',
    timeoutSeconds: 540,
    run: finishDeletions,
  },
} satisfies Record<string, ScheduledJob>;
