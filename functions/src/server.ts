import {
  type CallableRequest,
  HttpsError,
  onCall,
  onRequest,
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
import {
  assertRequestSize,
  discardOversizedBodies,
  isOversized,
} from './request-size';
import {routeCall} from './route-call';
import {handleWebhook} from './webhook';

/** Per function. It bounds the cost of a request flood. */
const MAX_INSTANCE_COUNT = 20;

const COMMON_OPTIONS = {
  region: FUNCTIONS_REGION,
  cpu: 1,
  maxInstances: MAX_INSTANCE_COUNT,
};

const WEBHOOK_OPTIONS = {
  memory: '512MiB',
  concurrency: 80,
  timeoutSeconds: 60,
  invoker: 'public',
} as const;

/** Instances that stay running while idle, by function. Each is billed. */
export type WarmInstanceCounts = Partial<Record<FunctionName, number>>;

/** Google's front end appends the peer's address; earlier entries come from the client. */
function getIpAddress({rawRequest}: CallableRequest): string {
  return (
    rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown'
  );
}

function createCallable(
  dependencies: ServerDependencies,
  functionName: FunctionName,
  minInstances: number,
) {
  return onCall(
    {...COMMON_OPTIONS, ...CALLABLE_FUNCTIONS[functionName], minInstances},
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

function createWebhookFunction(dependencies: ServerDependencies) {
  return onRequest(
    {...COMMON_OPTIONS, ...WEBHOOK_OPTIONS},
    async (request, response) => {
      const {headers, query, rawBody = Buffer.alloc(0)} = request;
      try {
        if (isOversized(request)) throw new Refusal('request_too_large');
        await handleWebhook(dependencies, {headers, query, rawBody});
        response.sendStatus(200);
      } catch (error) {
        if (error instanceof Refusal) {
          logEvent('webhook_refused', {reason: error.reason});
          response.sendStatus(error.httpErrorCode.status);
        } else {
          logError('webhook_failed', error, {});
          response.sendStatus(500);
        }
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
  warmInstanceCounts: WarmInstanceCounts = {},
): Record<string, unknown> {
  const dependencies = {...entryDependencies, commitQueue: new KeyedQueue()};
  const callableNames = Object.keys(CALLABLE_FUNCTIONS) as FunctionName[];
  const scheduleNames = Object.keys(SCHEDULES) as ScheduleName[];
  return Object.fromEntries([
    ...callableNames.map(name => [
      name,
      discardOversizedBodies(
        name,
        createCallable(dependencies, name, warmInstanceCounts[name] ?? 0),
      ),
    ]),
    ['partnerWebhook', createWebhookFunction(dependencies)],
    ...scheduleNames.map(name => [
      name,
      createScheduledFunction(dependencies, name),
    ]),
  ]);
}
