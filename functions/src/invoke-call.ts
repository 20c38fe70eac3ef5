import {
  type CallDefinition,
  type CallName,
  type CallResult,
  getCallDefinition,
  type Service,
  SERVICE_DESCRIPTORS,
  type User,
} from '@contract';

import {authorizeCaller, type CallerClaims} from './access/authorize';
import {verifyUserPin} from './access/pin';
import {consumeRateLimit} from './access/rate-limit';
import type {ServerDependencies} from './core/dependencies';
import {parseInput} from './core/parse-input';
import {Refusal} from './core/refusal';
import type {Commit} from './db/commit';
import {commitAtomically} from './db/commit-atomically';
import {HANDLERS} from './handlers';
import {addServiceModules} from './services';

export interface CallRequest {
  /** `undefined` for a caller who is not signed in. */
  claims: CallerClaims | undefined;
  ipAddress: string;
  data: unknown;
}

type UntypedStage = (...parameters: unknown[]) => Promise<unknown>;

interface UntypedStages {
  findRepeat?: UntypedStage;
  prefetch?: UntypedStage;
  handle: UntypedStage;
}

function isPinRequired(
  {requiresPin = false}: CallDefinition,
  input: unknown,
): boolean {
  if (requiresPin !== 'by_service') return requiresPin;
  return SERVICE_DESCRIPTORS[(input as {service: Service}).service].requiresPin;
}

/** Consumes the call's rate limit and checks its PIN, in one commit if it has both. */
async function checkLimitAndPin(
  dependencies: ServerDependencies,
  name: CallName,
  {caller, ipAddress}: {caller: User | undefined; ipAddress: string},
  input: unknown,
): Promise<void> {
  const definition = getCallDefinition(name);
  const {hourlyLimit} = definition;
  const consumeCallLimit = async (commit: Commit) => {
    if (hourlyLimit === undefined) return;
    await consumeRateLimit(commit, dependencies.secrets, {
      operation: name,
      subject: caller?.id ?? ipAddress,
      hourlyLimit,
    });
  };
  if (!isPinRequired(definition, input))
    return commitAtomically(dependencies, consumeCallLimit);
  if (!caller) throw new Refusal('unauthenticated');
  const {pin} = input as {pin: string};
  return verifyUserPin(dependencies, caller, pin, consumeCallLimit);
}

/** Runs one callable: access, input, rate limit and PIN checks, then its handler. */
export async function invokeCall<Name extends CallName>(
  dependencies: ServerDependencies,
  name: Name,
  {claims, ipAddress, data}: CallRequest,
): Promise<CallResult<Name>> {
  // TypeScript cannot correlate `name` with its handler's parameter types.
  const handler = HANDLERS[name] as UntypedStage | UntypedStages;
  const {findRepeat, prefetch, handle}: UntypedStages =
    typeof handler === 'function' ? {handle: handler} : handler;
  const firstResult =
    claims && (await findRepeat?.(dependencies, claims.uid, data));
  if (firstResult) return firstResult as CallResult<Name>;

  const definition = getCallDefinition(name);
  const {access} = definition;
  const caller =
    access === 'public'
      ? undefined
      : await authorizeCaller(dependencies, claims, access);
  const input = parseInput(definition.input, data ?? {});
  const context = {...addServiceModules(dependencies), ipAddress, caller};

  const [prefetched] = await Promise.all([
    prefetch?.(context, input),
    checkLimitAndPin(dependencies, name, context, input),
  ]);
  const result = await handle(context, input, prefetched);
  return (result ?? null) as CallResult<Name>;
}
