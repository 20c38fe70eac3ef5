import {type Biometric, readCapture} from '@contract';

import type {FingerprintModule} from './fingerprint.types';
import {
  buildPidOptions,
  type PidOptions,
  RD_ACTIONS,
  readServiceStatus,
} from './rd-protocol';
import {
  createFailure,
  mapVendorCode,
  type ScannerFailure,
  type ScannerProblem,
} from './scanner-problems';

export type ScannerCheck =
  {ok: true; label: string; packageName: string} | ScannerFailure;

export type CaptureResult =
  | {
      ok: true;
      packageName: string;
      pidXml: string;
      quality: number | null;
      isWeak: boolean;
    }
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

/** Problems of a capture on a working scanner. Another service would not help. */
const CAPTURE_PROBLEMS: ScannerProblem[] = [
  'no_finger',
  'no_eye',
  'capture_failed',
  'poor_quality',
  'cancelled',
];

/** IDEMIA returns a `DNC` or `DNR` extra instead of XML. */
function findErrorExtra(extras: ResultExtras): string | undefined {
  return ['DNC', 'DNR'].find(name => name in extras);
}

async function checkService(
  module: FingerprintModule,
  {label, packageName}: VendorService,
  biometric: Biometric,
): Promise<ScannerCheck> {
  try {
    const extras = await module.startForResult(
      RD_ACTIONS[biometric].info,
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
  biometric: Biometric,
): Promise<ScannerCheck> {
  const failures: ScannerFailure[] = [];
  for (const service of services) {
    const check = await checkService(module, service, biometric);
    if (check.ok) return check;
    failures.push(check);
  }
  return (
    failures.find(({problem}) => ATTACHED_SCANNER_PROBLEMS.includes(problem)) ??
    failures[0] ??
    createFailure('service_missing')
  );
}

function parseCaptureResult(
  packageName: string,
  extras: ResultExtras | null,
  biometric: Biometric,
): CaptureResult {
  if (!extras) return createFailure('cancelled');
  const pidXml = extras.PID_DATA ?? '';
  const {ok, code, quality} = readCapture(pidXml);
  if (!ok) {
    const failure = mapVendorCode(findErrorExtra(extras) ?? code);
    return biometric === 'iris' && failure.problem === 'no_finger'
      ? {...failure, problem: 'no_eye'}
      : failure;
  }
  // The quality thresholds apply to fingerprints only.
  if (quality === null || biometric === 'iris')
    return {ok: true, packageName, pidXml, quality, isWeak: false};
  if (quality < MIN_ACCEPTED_QUALITY) return createFailure('poor_quality');
  return {
    ok: true,
    packageName,
    pidXml,
    quality,
    isWeak: quality < MIN_GOOD_QUALITY,
  };
}

/** Finds a vendor service whose scanner is ready. Never rejects. */
export async function checkScanner(
  module: FingerprintModule | null,
): Promise<ScannerCheck> {
  if (!module) return createFailure('needs_android');
  try {
    const services = await module.listServices(RD_ACTIONS.fingerprint.info);
    return await findReadyService(module, services, 'fingerprint');
  } catch {
    return createFailure('device_error');
  }
}

/** Whether an iris scanner's service is installed. It opens no vendor app. */
export async function hasIrisService(
  module: FingerprintModule | null,
): Promise<boolean> {
  const services = await module?.listServices(RD_ACTIONS.iris.capture);
  return Boolean(services?.length);
}

async function captureWithService(
  module: FingerprintModule,
  {packageName}: VendorService,
  pidOptions: PidOptions & {biometric: Biometric},
): Promise<CaptureResult> {
  const {biometric} = pidOptions;
  const extras = await module.startForResult(
    RD_ACTIONS[biometric].capture,
    packageName,
    {
      PID_OPTIONS: buildPidOptions(pidOptions),
    },
  );
  return parseCaptureResult(packageName, extras, biometric);
}

/**
 * Captures one finger or iris. The service of `lastPackageName`, or an only service, is asked
 * without an INFO round trip; the others open only if its scanner does not work.
 * Send `pidXml` unchanged, once, and never store it. Never rejects.
 */
export async function captureBiometric(
  module: FingerprintModule | null,
  {
    lastPackageName,
    biometric = 'fingerprint',
    ...options
  }: PidOptions & {lastPackageName?: string | null} = {},
): Promise<CaptureResult> {
  if (!module) return createFailure('needs_android');
  const pidOptions = {...options, biometric};
  try {
    const services = await module.listServices(RD_ACTIONS[biometric].capture);
    const preferred =
      services.length === 1
        ? services[0]
        : services.find(({packageName}) => packageName === lastPackageName);
    const firstResult =
      preferred && (await captureWithService(module, preferred, pidOptions));
    if (
      firstResult &&
      (firstResult.ok || CAPTURE_PROBLEMS.includes(firstResult.problem))
    )
      return firstResult;

    const other = await findReadyService(
      module,
      services.filter(service => service !== preferred),
      biometric,
    );
    if (other.ok) return await captureWithService(module, other, pidOptions);
    return ATTACHED_SCANNER_PROBLEMS.includes(other.problem)
      ? other
      : (firstResult ?? other);
  } catch {
    return createFailure('device_error');
  }
}
