import type {ServerDependencies} from './core/dependencies';
import {logError, logEvent} from './core/logging';
import {sumBankHealth} from './features/aeps/bank-health';
import {sendDueBillConfirmations} from './features/bills/confirmations';
import {reportOverdueBooksCheck} from './features/books/report-overdue-check';
import {
  resumeBooksChecks,
  SCHEDULED_BUDGET,
  startBooksCheck,
} from './features/books/run-books-check';
import {expireCoupons} from './features/coupons/expire-coupons';
import {checkDueQrTopups} from './features/topups/check-qr';
import {refreshDuePanApplications} from './features/pan/track-applications';
import {finishDeletions} from './features/deletion/finish-deletions';
import {runDueSweeps} from './features/payouts/sweep';
import {scanAepsTransactions} from './features/risk/scan-aeps';
import {payEarnings} from './money/earnings/pay-earnings';
import {sumJournal} from './money/journal/totals';
import {requeryDueTransactions} from './money/payments/requery';
import {requeryDuePayouts} from './money/payouts/requery-payouts';
import {addServiceModules} from './services';

/** Runs overlap when one outlasts its interval. Each gets an instance of its own. */
const JOB_LIMITS = {memory: '512MiB', concurrency: 1} as const;

/** A wallet's first books check holds its whole history in memory. */
const BOOKS_CHECK_LIMITS = {memory: '2GiB'} as const;

/** Every scheduled function. `schedule` is a cron expression, in IST. */
export const SCHEDULES = {
  everyMinute: {...JOB_LIMITS, schedule: '* * * * *', timeoutSeconds: 540},
  everyQuarterHour: {
    ...JOB_LIMITS,
    ...BOOKS_CHECK_LIMITS,
    schedule: '*/15 * * * *',
    timeoutSeconds: 840,
  },
  nightly: {
    ...JOB_LIMITS,
    ...BOOKS_CHECK_LIMITS,
    schedule: '30 2 * * *',
    timeoutSeconds: 1800,
  },
};
export type ScheduleName = keyof typeof SCHEDULES;

interface ScheduledJob {
  schedule: ScheduleName;
  /** Must be safe to run concurrently with itself. */
  run(dependencies: ServerDependencies): Promise<unknown>;
}

export const SCHEDULED_JOBS = {
  requeryTransactions: {
    schedule: 'everyMinute',
    run: dependencies =>
      requeryDueTransactions(addServiceModules(dependencies)),
  },
  requeryPayouts: {schedule: 'everyMinute', run: requeryDuePayouts},
  runSweeps: {schedule: 'everyMinute', run: runDueSweeps},
  sumJournal: {schedule: 'everyMinute', run: sumJournal},
  checkQrTopups: {schedule: 'everyMinute', run: checkDueQrTopups},
  sendBillConfirmations: {
    schedule: 'everyMinute',
    run: sendDueBillConfirmations,
  },
  finishDeletions: {
    schedule: 'everyMinute',
    run: dependencies => finishDeletions(addServiceModules(dependencies)),
  },
  scanAepsTransactions: {schedule: 'everyMinute', run: scanAepsTransactions},
  sumBankHealth: {schedule: 'everyMinute', run: sumBankHealth},
  expireCoupons: {schedule: 'everyQuarterHour', run: expireCoupons},
  refreshPanApplications: {
    schedule: 'everyQuarterHour',
    run: refreshDuePanApplications,
  },
  resumeBooksChecks: {schedule: 'everyQuarterHour', run: resumeBooksChecks},
  payEarnings: {schedule: 'nightly', run: payEarnings},
  reportOverdueBooksCheck: {
    schedule: 'everyQuarterHour',
    run: reportOverdueBooksCheck,
  },
  checkBooksNightly: {
    schedule: 'nightly',
    run: dependencies =>
      startBooksCheck(dependencies, 'changes', SCHEDULED_BUDGET),
  },
} satisfies Record<string, ScheduledJob>;

/** Runs the jobs of `scheduleName` concurrently. A failed job stops no other; it fails the run at the end. */
export async function runScheduledJobs(
  dependencies: ServerDependencies,
  scheduleName: ScheduleName,
): Promise<void> {
  const failedJobNames: string[] = [];
  const jobs = Object.entries<ScheduledJob>(SCHEDULED_JOBS).filter(
    ([, {schedule}]) => schedule === scheduleName,
  );
  await Promise.all(
    jobs.map(async ([name, {run}]) => {
      try {
        await run(dependencies);
        logEvent('job_finished', {job: name});
      } catch (error) {
        logError('job_failed', error, {job: name});
        failedJobNames.push(name);
      }
    }),
  );
  // A new error, so that the framework does not log the original messages.
  if (failedJobNames.length > 0)
    throw new Error(`Scheduled jobs failed: ${failedJobNames.join(', ')}`);
}
