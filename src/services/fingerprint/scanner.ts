import {readCapture} from '@contract';

import type {FingerprintModule} from './fingerprint.types';
import {buildPidOptions, RD_ACTIONS, readServiceStatus} from './rd-protocol';
import {
  createFailure,
  mapVendorCode,
  type ScannerFailure,
  type ScannerProblem,
} from './scanner-problems';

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

/** Problems that only a service whose scanner is attached can report. */
const ATTACHED_SCANNER_PROBLEMS: ScannerProblem[] = [
  'in_use',
  'not_registered',
];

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
