import {type FunctionsErrorCode, HttpsError} from 'firebase-functions/https';

import type {RefusalReason, RefusalValues} from '@contract';

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  invalid_input: 'invalid-argument',
  request_too_large: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  session_ended: 'unauthenticated',
  pin_required: 'permission-denied',
  account_disabled: 'permission-denied',
  forbidden: 'permission-denied',
  kyc_required: 'permission-denied',
  wrong_pin: 'permission-denied',
  locked: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
};

/** A deliberate rejection. The app treats it as proof that the call moved no money. */
export class Refusal extends HttpsError {
  constructor(
    readonly reason: RefusalReason,
    values: RefusalValues = {},
  ) {
    super(ERROR_CODES[reason] ?? 'failed-precondition', reason, {
      ...values,
      reason,
    });
  }
}
