import type {CallName, CallResult, CALLS, ParsedInput, User} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import type {EngineDependencies} from '@server/money/payments/service-module';

export interface PublicContext extends EngineDependencies {
  ipAddress: string;
}

export interface CallContext extends PublicContext {
  /** The authorised caller, as read at the start of the call. */
  caller: User;
}

/** Runs after the access, input, rate limit and PIN checks of its call definition. */
export type Handler<Name extends CallName> = (
  context: (typeof CALLS)[Name]['access'] extends 'public'
    ? PublicContext
    : CallContext,
  input: ParsedInput<Name>,
) => [CallResult<Name>] extends [null]
  ? Promise<void>
  : Promise<CallResult<Name>>;

/** A handler whose first reads overlap with the PIN hash. */
export interface PrefetchingHandler<Name extends CallName, Data = unknown> {
  /** Starts before the rate limit and PIN checks, so it must not write or refuse. It may ask a partner only for its catalogue. */
  prefetch(context: CallContext, input: ParsedInput<Name>): Promise<Data>;
  /** Runs after every check, like a `Handler`. */
  handle(
    context: CallContext,
    input: ParsedInput<Name>,
    data: Data,
  ): Promise<CallResult<Name>>;
}

/** A handler whose call ends the caller's access, so that a repeat cannot pass the checks. */
export interface SessionEndingHandler<Name extends CallName> {
  /** Runs before every check. Returns the first call's result for a repeat, and otherwise `null`. */
  findRepeat(
    dependencies: ServerDependencies,
    userId: string,
    data: unknown,
  ): Promise<CallResult<Name> | null>;
  handle: Handler<Name>;
}

export type Handlers<Table> = {
  [Name in keyof Table & CallName]:
    Handler<Name> | PrefetchingHandler<Name> | SessionEndingHandler<Name>;
};
