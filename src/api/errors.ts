import type {RefusalDetails} from '@contract';
import type {Secret} from '@store/session.store';

/**
 * A failed request.
 * - `offline`: it was not sent.
 * - `refused`: the server rejected it, and no money moved.
 * - `unreachable`: there was no usable reply, so its outcome is unknown.
 */
export class RequestError extends Error {
  readonly kind: 'offline' | 'refused' | 'unreachable';
  readonly refusal: RefusalDetails | undefined;

  constructor(kind: RequestError['kind'], refusal?: RefusalDetails) {
    super(refusal?.reason ?? kind);
    this.kind = kind;
    this.refusal = refusal;
  }
}

export function getRefusalDetails(error: unknown): RefusalDetails | undefined {
  return error instanceof RequestError ? error.refusal : undefined;
}

/** Whether the request may have been applied although it failed. */
export function isReplyLost(error: unknown): boolean {
  return error instanceof RequestError && error.kind === 'unreachable';
}

/** A change of `subject` got no reply. A check then found it `unchanged`, or also got no reply. */
export class LostChangeError extends Error {
  readonly subject: Secret | 'account';
  readonly outcome: 'unchanged' | 'unconfirmed';

  constructor(
    subject: Secret | 'account',
    outcome: LostChangeError['outcome'],
  ) {
    super(`Change of ${subject} is ${outcome}`);
    this.subject = subject;
    this.outcome = outcome;
  }
}
