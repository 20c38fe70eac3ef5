import {readCapture} from '@contract';

import type {FingerprintModule} from './fingerprint.types';
import {buildPidOptions, RD_ACTIONS, readServiceStatus} from './rd-protocol';

/**
 * The vendor's app holds the USB permission, so a USB refusal is reported as
 * `not_ready` or `not_connected`.
 */
export const SCANNER_PROBLEMS = [
  'needs_android',
  'service_missing',
  'not_connected',
  'not_registered',
  'not_ready',
  'in_use',
  'no_finger',
  'capture_failed',
  'needs_reset',
  'unsupported',
  'poor_quality',
  'device_error',
  'cancelled',
] as const;
export type ScannerProblem = (typeof SCANNER_PROBLEMS)[number];

export interface ScannerFailure {
  ok: false;
  problem: ScannerProblem;
  /** The vendor's raw error code or status, for support. */
  code: string | null;
}

export type ScannerCheck =
  {ok: true; label: string; packageName: string} | ScannerFailure;

export type CaptureResult =
  | {ok: true; pidXml: string; quality: number | null; isWeak: boolean}
  | ScannerFailure;

interface VendorService {
  label: string;
  packageName: string;
}
type ResultExtras = Record<string, string>;

const MIN_ACCEPTED_QUALITY = 25;
const MIN_GOOD_QUALITY = 45;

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

/** Problems that only a service whose scanner is attached can report. */
const ATTACHED_SCANNER_PROBLEMS: ScannerProblem[] = [
  'in_use',
  'not_registered',
];

function createFailure(problem: ScannerProblem): ScannerFailure {
  return {ok: false, problem, code: null};
}

function mapVendorCode(code: string | null): ScannerFailure {
  return {
    ok: false,
    problem: PROBLEM_BY_CODE.get(code) ?? 'device_error',
    code,
  };
}

/** IDEMIA returns a `DNC` or `DNR` extra instead of XML. */
function findErrorExtra(extras: ResultExtras): string | undefined {
  return ['DNC', 'DNR'].find(name => name in extras);
}

async function checkService(
  module: FingerprintModule,
  {label, packageName}: VendorService,
): Promise<ScannerCheck> {
  try {
    const extras = await module.startForResult(
      RD_ACTIONS.info,
      packageName,
      {},
    );
    if (!extras) return createFailure('cancelled');
    const status = readServiceStatus(extras.RD_SERVICE_INFO ?? '');
    if (status === 'READY') return {ok: true, label, packageName};
    return mapVendorCode(findErrorExtra(extras) ?? status);
  } catch {
    return createFailure('device_error');
  }
}

/** Queries `services` in sequence, because Android returns one activity result at a time. */
async function findReadyService(
  module: FingerprintModule,
  services: VendorService[],
): Promise<ScannerCheck> {
  const failures: ScannerFailure[] = [];
  for (const service of services) {
    const check = await checkService(module, service);
    if (check.ok) return check;
    failures.push(check);
  }
  return (
    failures.find(({problem}) => ATTACHED_SCANNER_PROBLEMS.includes(problem)) ??
    failures[0] ??
    createFailure('service_missing')
  );
}

/** Skips the INFO round trip for a single service: its capture reports the same problems. */
async function selectService(module: FingerprintModule): Promise<ScannerCheck> {
  const services = await module.listServices(RD_ACTIONS.capture);
  const [firstService] = services;
  if (firstService && services.length === 1) return {ok: true, ...firstService};
  return findReadyService(module, services);
}

function parseCaptureResult(extras: ResultExtras | null): CaptureResult {
  if (!extras) return createFailure('cancelled');
  const pidXml = extras.PID_DATA ?? '';
  const {ok, code, quality} = readCapture(pidXml);
  if (!ok) return mapVendorCode(findErrorExtra(extras) ?? code);
  if (quality === null) return {ok: true, pidXml, quality, isWeak: false};
  if (quality < MIN_ACCEPTED_QUALITY) return createFailure('poor_quality');
  return {ok: true, pidXml, quality, isWeak: quality < MIN_GOOD_QUALITY};
}

/** Finds a vendor service whose scanner is ready. Never rejects. */
export async function checkScanner(
  module: FingerprintModule | null,
): Promise<ScannerCheck> {
  if (!module) return createFailure('needs_android');
  try {
    const services = await module.listServices(RD_ACTIONS.info);
    return await findReadyService(module, services);
  } catch {
    return createFailure('device_error');
  }
}

/** Captures one fingerprint. Send `pidXml` unchanged, once, and never store it. Never rejects. */
export async function captureFingerprint(
  module: FingerprintModule | null,
  options: {otp?: string} = {},
): Promise<CaptureResult> {
  if (!module) return createFailure('needs_android');
  try {
    const service = await selectService(module);
    if (!service.ok) return service;
    const extras = await module.startForResult(
      RD_ACTIONS.capture,
      service.packageName,
      {PID_OPTIONS: buildPidOptions(options.otp)},
    );
    return parseCaptureResult(extras);
  } catch {
    return createFailure('device_error');
  }
}
