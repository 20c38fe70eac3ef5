import type {Biometric} from '@contract';
import type {FingerprintModule} from '@services/fingerprint/fingerprint.types';
import type {PidOptions} from '@services/fingerprint/rd-protocol';
import {
  captureBiometric,
  type CaptureResult,
} from '@services/fingerprint/scanner';
import {createDeviceStore} from '@store/persisted.store';

/** The vendor services that last worked on this phone, for a finger and for an iris. */
export const useLastScannerStore = createDeviceStore<{
  packageName: string | null;
  irisPackageName: string | null;
}>('last-scanner', {packageName: null, irisPackageName: null});

/** Captures with the service that last worked for `options.biometric` first, and saves the one that works. */
export async function captureWithLastScanner(
  module: FingerprintModule | null,
  options: PidOptions & {biometric: Biometric},
): Promise<CaptureResult> {
  const field =
    options.biometric === 'iris' ? 'irisPackageName' : 'packageName';
  const capture = await captureBiometric(module, {
    ...options,
    lastPackageName: useLastScannerStore.getState()[field],
  });
  if (capture.ok) useLastScannerStore.setState({[field]: capture.packageName});
  return capture;
}
