import type {ServerDependencies} from './core/dependencies';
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
} satisfies Record<string, ScheduledJob>;

export type JobName = keyof typeof SCHEDULED_JOBS;
