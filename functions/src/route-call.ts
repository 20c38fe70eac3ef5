import {
  CALL_NAMES,
  type CallName,
  type FunctionName,
  getFunctionName,
  isDedicatedFunction,
} from '@contract';

import {Refusal} from './core/refusal';

/** The call that `data` asks of function `functionName`, if that function serves it. */
export function findCallName(
  functionName: FunctionName,
  data: unknown,
): CallName | undefined {
  if (isDedicatedFunction(functionName)) return functionName;
  const request: {name?: unknown} = data ?? {};
  return CALL_NAMES.find(
    name => name === request.name && getFunctionName(name) === functionName,
  );
}

/** Splits `data` into a call and its input. Refuses a name that the function does not serve. */
export function routeCall(
  functionName: FunctionName,
  data: unknown,
): {name: CallName; input: unknown} {
  const name = findCallName(functionName, data);
  if (!name) throw new Refusal('unknown_call');
  if (isDedicatedFunction(functionName)) return {name, input: data};
  return {name, input: (data as {input?: unknown}).input};
}
