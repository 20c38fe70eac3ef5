import {
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';

import {
  CALLABLE_FUNCTIONS,
  type FunctionName,
  FUNCTIONS_REGION,
} from '@contract';

import type {ServerDependencies} from './core/dependencies';
import {KeyedQueue} from './core/keyed-queue';
import {logError, logEvent} from './core/logging';
import {Refusal} from './core/refusal';
import {invokeCall} from './invoke-call';
import {runScheduledJobs, type ScheduleName, SCHEDULES} from './jobs';
import {assertRequestSize, discardOversizedBodies} from './request-size';
import {routeCall} from './route-call';

/** Per function. It bounds the cost of a request flood. */
const MAX_INSTANCE_COUNT = 20;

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

function createCallable(
  dependencies: ServerDependencies,
  functionName: FunctionName,
) {
  return onCall(
    {...COMMON_OPTIONS, ...CALLABLE_FUNCTIONS[functionName]},
    async request => {
      const logFields = {
        call: functionName as string,
        user_id: request.auth?.uid ?? null,
      };
      try {
        assertRequestSize(request.rawRequest);
        const {name, input} = routeCall(functionName, request.data);
        logFields.call = name;
        return await invokeCall(dependencies, name, {
          claims: request.auth && {
            ...request.auth.token,
            uid: request.auth.uid,
          },
          ipAddress: getIpAddress(request),
          data: input,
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
  name: ScheduleName,
) {
  return onSchedule(
    {...COMMON_OPTIONS, ...SCHEDULES[name], timeZone: 'Asia/Kolkata'},
    () => runScheduledJobs(dependencies, name),
  );
}

/** Builds every Cloud Function, keyed by its deployed name. */
export function createFunctions(
  entryDependencies: ServerDependencies,
): Record<string, unknown> {
  const dependencies = {...entryDependencies, commitQueue: new KeyedQueue()};
  const callableNames = Object.keys(CALLABLE_FUNCTIONS) as FunctionName[];
  const scheduleNames = Object.keys(SCHEDULES) as ScheduleName[];
  return Object.fromEntries([
    ...callableNames.map(name => [
      name,
      discardOversizedBodies(name, createCallable(dependencies, name)),
    ]),
    ...scheduleNames.map(name => [
      name,
      createScheduledFunction(dependencies, name),
    ]),
  ]);
}
