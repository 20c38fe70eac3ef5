import {
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';

import {
  CALL_NAMES,
  type CallName,
  DEFAULT_CALL_TIMEOUT_SECONDS,
  FUNCTIONS_REGION,
  getCallDefinition,
} from '@contract';

import type {ServerDependencies} from './core/dependencies';
import {KeyedQueue} from './core/keyed-queue';
import {logError, logEvent} from './core/logging';
import {Refusal} from './core/refusal';
import {invokeCall} from './invoke-call';
import {SCHEDULED_JOBS, type ScheduledJob} from './jobs';

/** A PIN hash takes 16 MiB, and Node computes four at a time. */
const DEFAULT_MEMORY = '512MiB';

/** Requests per instance. Most calls only wait for Firestore or a partner. */
const DEFAULT_CONCURRENCY = 80;

/** Lower limits for the calls that render documents or hold photos or many records in memory. */
const CONCURRENCY_BY_CALL: Partial<Record<CallName, number>> = {
  checkBooks: 1,
  getStatementPdf: 1,
  getCertificatePdf: 4,
  getReceiptPdf: 4,
  getStatementCsvChunk: 8,
  submitPan: 8,
  getPhoto: 16,
  uploadPhoto: 16,
};

/** Per function. It bounds the cost of a request flood. */
const MAX_INSTANCE_COUNT = 20;

/** Runs overlap when one outlasts its interval. Each gets an instance of its own. */
const JOB_CONCURRENCY = 1;

const COMMON_OPTIONS = {
  region: FUNCTIONS_REGION,
  cpu: 1,
  maxInstances: MAX_INSTANCE_COUNT,
};

/** Google's front end appends the peer's address; earlier entries come from the client. */
function getIpAddress({rawRequest}: CallableRequest): string {
  return (
    rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown'
  );
}

function createCallable(dependencies: ServerDependencies, name: CallName) {
  const {
    timeoutSeconds = DEFAULT_CALL_TIMEOUT_SECONDS,
    memory = DEFAULT_MEMORY,
  } = getCallDefinition(name);
  const concurrency = CONCURRENCY_BY_CALL[name] ?? DEFAULT_CONCURRENCY;
  return onCall(
    {...COMMON_OPTIONS, timeoutSeconds, memory, concurrency},
    async request => {
      const logFields = {call: name, user_id: request.auth?.uid ?? null};
      try {
        return await invokeCall(dependencies, name, {
          claims: request.auth && {
            ...request.auth.token,
            uid: request.auth.uid,
          },
          ipAddress: getIpAddress(request),
          data: request.data,
        });
      } catch (error) {
        if (error instanceof Refusal) {
          logEvent('call_refused', {...logFields, reason: error.reason});
          throw error;
        }
        // Replaced so that the framework does not log the original message.
        logError('call_failed', error, logFields);
        throw new HttpsError('internal', 'internal');
      }
    },
  );
}

function createScheduledFunction(
  dependencies: ServerDependencies,
  name: string,
  {schedule, timeoutSeconds, run}: ScheduledJob,
) {
  return onSchedule(
    {
      ...COMMON_OPTIONS,
      schedule,
      timeZone: 'Asia/Kolkata',
      timeoutSeconds,
      memory: DEFAULT_MEMORY,
      concurrency: JOB_CONCURRENCY,
    },
    async () => {
      await run(dependencies).catch(error => {
        // Replaced so that the framework does not log the original message.
        logError('job_failed', error, {job: name});
        throw new Error(`Scheduled job ${name} failed`);
      });
      logEvent('job_finished', {job: name});
    },
  );
}

/** Builds every Cloud Function, keyed by its deployed name. */
export function createFunctions(
  entryDependencies: ServerDependencies,
): Record<string, unknown> {
  const dependencies = {...entryDependencies, commitQueue: new KeyedQueue()};
  return Object.fromEntries([
    ...CALL_NAMES.map(name => [name, createCallable(dependencies, name)]),
    ...Object.entries(SCHEDULED_JOBS).map(([name, job]) => [
      name,
      createScheduledFunction(dependencies, name, job),
    ]),
  ]);
}
