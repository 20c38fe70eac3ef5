import type {z} from 'zod';

/**
 * Who may call a function.
 * - `public`: anyone.
 * - `password`: an active user, before the PIN check.
 * - `user`: an active user with a PIN-verified session. The rest narrow this.
 * - `agent`: a KYC-approved retailer or distributor.
 * - `distributor`: a KYC-approved distributor.
 * - `manager`: a KYC-approved distributor, or an admin.
 * - `admin`: an admin.
 */
export type AccessLevel =
  | 'public'
  | 'password'
  | 'user'
  | 'agent'
  | 'distributor'
  | 'manager'
  | 'admin';

/** Carries a callable's result type; it has no runtime content. */
export interface ResultType<Result> {
  readonly type?: Result;
}

export interface CallDefinition {
  access: AccessLevel;
  input: z.ZodType;
  result: ResultType<unknown>;
  /**
   * The server verifies `input.pin` against the lock counter before the handler runs.
   * With `by_service`, it does so if the descriptor of `input.service` requires a PIN.
   */
  requiresPin?: boolean | 'by_service';
  /** Calls allowed per hour, per user (per IP address for `public` calls; see `consumeRateLimit`). */
  hourlyLimit?: number;
  /** The largest request body. Only a call that takes a file needs more than `DEFAULT_MAX_REQUEST_BYTES`. */
  maxRequestBytes?: number;
}

export const DEFAULT_MAX_REQUEST_BYTES = 256 * 1024;

/** The `maxRequestBytes` of a call whose files total `base64Length` characters. */
export function computeUploadLimit(base64Length: number): number {
  return base64Length + DEFAULT_MAX_REQUEST_BYTES;
}

export type CallTable = Record<string, CallDefinition>;

/** Declares the result type of a callable; the default is no result. */
export function declareResult<Result = null>(): ResultType<Result> {
  return {};
}
