import {
  CALL_NAMES,
  type CallName,
  type FunctionName,
  getFunctionName,
  isDedicatedFunction,
} from '@contract';

import {Refusal} from './core/refusal';

/** The call that `data` asks of function `functionName`. Refuses a name that the function does not serve. */
export function routeCall(
  functionName: FunctionName,
  data: unknown,
): {name: CallName; input: unknown} {
  if (isDedicatedFunction(functionName))
    return {name: functionName, input: data};
  const request: {name?: unknown; input?: unknown} = data ?? {};
  const name = CALL_NAMES.find(callName => callName === request.name);
  if (!name || getFunctionName(name) !== functionName)
    throw new Refusal('unknown_call');
  return {name, input: request.input};
}
