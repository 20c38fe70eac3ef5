import type {RefusalDetails} from '@contract';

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
