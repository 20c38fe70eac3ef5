import type {Request} from 'firebase-functions/https';

import {
  type CallName,
  DEFAULT_MAX_REQUEST_BYTES,
  type FunctionName,
  getCallDefinition,
} from '@contract';

import {Refusal} from './core/refusal';
import {findCallName} from './route-call';

/** A large valid request holds a few long strings. Millions of small values would exhaust the heap when copied. */
const MAX_VALUE_COUNT = 2000;

const oversizedRequests = new WeakSet<Request>();

/** Visits at most `MAX_VALUE_COUNT` values of `body`, without recursion. */
function hasTooManyValues(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const children = Array.isArray(value) ? value : Object.values(value);
    if (values.length + children.length > MAX_VALUE_COUNT) return true;
    values.push(...children);
  }
  return false;
}

/** Without `name`, the default limit applies. */
export function isOversized(request: Request, name?: CallName): boolean {
  const maxBytes =
    (name && getCallDefinition(name).maxRequestBytes) ??
    DEFAULT_MAX_REQUEST_BYTES;
  // `rawBody` is the decompressed body. A request without a JSON body has none.
  const byteCount =
    request.rawBody?.length ?? Number(request.get('content-length'));
  return byteCount > maxBytes || hasTooManyValues(request.body);
}

/**
 * Wraps `callable` so that it never receives an oversized body, which the SDK would
 * deep-copy before any handler runs. The proxy keeps the SDK's deployment metadata.
 */
export function discardOversizedBodies<Callable extends CallableFunction>(
  functionName: FunctionName,
  callable: Callable,
): Callable {
  return new Proxy(callable, {
    apply(target, thisValue, parameters: [Request, unknown]) {
      const [request] = parameters;
      const name = findCallName(functionName, request.body?.data);
      if (isOversized(request, name)) {
        oversizedRequests.add(request);
        request.body = {data: null};
      }
      return Reflect.apply(target, thisValue, parameters);
    },
  });
}

/** Refuses with `request_too_large` if `discardOversizedBodies` discarded the body of `request`. */
export function assertRequestSize(request: Request): void {
  if (oversizedRequests.has(request)) throw new Refusal('request_too_large');
}
