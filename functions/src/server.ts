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
import {logError, logEvent} from './core/logging';
import {Refusal} from './core/refusal';
import {invokeCall} from './invoke-call';
import {SCHEDULED_JOBS, type ScheduledJob} from './jobs';

/** A PIN hash takes 16 MiB, and Node computes four at a time. */
const DEFAULT_MEMORY = '512MiB';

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
  return onCall(
    {region: FUNCTIONS_REGION, timeoutSeconds, memory},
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
  {schedule, timeoutSeconds, run}: ScheduledJob,
) {
  return onSchedule(
    {
      region: FUNCTIONS_REGION,
      schedule,
      timeZone: 'Asia/Kolkata',
      timeoutSeconds,
      memory: DEFAULT_MEMORY,
    },
    async () => {
      await run(dependencies);
    },
  );
}

/** Builds every Cloud Function, keyed by its deployed name. */
export function createFunctions(
  dependencies: ServerDependencies,
): Record<string, unknown> {
  return Object.fromEntries([
    ...CALL_NAMES.map(name => [name, createCallable(dependencies, name)]),
    ...Object.entries(SCHEDULED_JOBS).map(([name, job]) => [
      name,
      createScheduledFunction(dependencies, job),
    ]),
  ]);
}
