/**
 * The vendor's app holds the USB permission, so a USB refusal is reported as
 * `not_ready` or `not_connected`.
 */
export type ScannerProblem =
  | 'needs_android'
  | 'service_missing'
  | 'not_connected'
  | 'not_registered'
  | 'not_ready'
  | 'in_use'
  | 'no_finger'
  | 'no_eye'
  | 'capture_failed'
  | 'needs_reset'
  | 'unsupported'
  | 'poor_quality'
  | 'device_error'
  | 'cancelled';

export interface ScannerFailure {
  ok: false;
  problem: ScannerProblem;
  /** The vendor's raw error code or status, for support. */
  code: string | null;
}

const PROBLEM_BY_CODE = new Map<string | null, ScannerProblem>([
  ['DNC', 'not_connected'],
  ['DNR', 'not_registered'],
  ['NOTREADY', 'not_ready'],
  ['USED', 'in_use'],
  ['700', 'no_finger'],
  ['710', 'in_use'],
  ['720', 'not_ready'],
  ['730', 'capture_failed'],
  ['740', 'needs_reset'],
  ['750', 'unsupported'],
]);

export function createFailure(problem: ScannerProblem): ScannerFailure {
  return {ok: false, problem, code: null};
}

export function mapVendorCode(code: string | null): ScannerFailure {
  return {
    ok: false,
    problem: PROBLEM_BY_CODE.get(code) ?? 'device_error',
    code,
  };
}
