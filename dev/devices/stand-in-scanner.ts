import type {FingerprintModule} from '@services/fingerprint/fingerprint.types';
import {RD_ACTIONS} from '@services/fingerprint/rd-protocol';

import {
  createFailedCapture,
  createSampleCapture,
  createServiceInfo,
  SAMPLE_DEVICE_INFO,
} from './sample-capture';
import {defineSwitch} from './switches';

const PACKAGE_NAME = 'com.example.rdservice';
const CAPTURE_DURATION_MS = 300;

const getScannerState = defineSwitch('scanner', [
  'ready',
  'missing',
  'unplugged',
  'usb_refused',
  'no_finger',
  'weak',
  'poor_quality',
  'cancelled',
]);

const getIrisServiceState = defineSwitch('iris_service', [
  'installed',
  'missing',
]);

function createInfoExtras(): Record<string, string> {
  switch (getScannerState()) {
    case 'unplugged':
      return {DNC: 'Device not connected'};
    case 'usb_refused':
      return {RD_SERVICE_INFO: createServiceInfo('NOTREADY')};
    default:
      return {
        RD_SERVICE_INFO: createServiceInfo('READY'),
        DEVICE_INFO: SAMPLE_DEVICE_INFO,
      };
  }
}

function createCaptureExtras(): Record<string, string> | null {
  switch (getScannerState()) {
    case 'ready':
      return {PID_DATA: createSampleCapture()};
    case 'weak':
      return {PID_DATA: createSampleCapture(34)};
    case 'poor_quality':
      return {PID_DATA: createSampleCapture(12)};
    case 'no_finger':
      return {PID_DATA: createFailedCapture('700', 'Capture timed out')};
    case 'usb_refused':
      return {PID_DATA: createFailedCapture('720', 'Device not ready')};
    case 'unplugged':
      return {DNC: 'Device not connected'};
    case 'missing':
    case 'cancelled':
      return null;
  }
}

/** A vendor RD service that follows the `scanner` and `iris_service` switches. */
export const standInScanner: FingerprintModule = {
  async listServices(action) {
    if (
      action === RD_ACTIONS.iris.capture &&
      getIrisServiceState() === 'missing'
    )
      return [];
    if (getScannerState() === 'missing') return [];
    return [{packageName: PACKAGE_NAME, label: 'Sample RD Service'}];
  },
  async startForResult(action) {
    if (Object.values(RD_ACTIONS).some(({info}) => info === action))
      return createInfoExtras();
    await new Promise(resolve => setTimeout(resolve, CAPTURE_DURATION_MS));
    return createCaptureExtras();
  },
};

/** The phone's own scanner services, or the stand-in if none is installed. */
export function preferInstalledScanner(
  phoneModule: FingerprintModule | null,
): FingerprintModule {
  if (!phoneModule) return standInScanner;
  return {
    async listServices(action) {
      const services = await phoneModule.listServices(action);
      return services.length > 0
        ? services
        : standInScanner.listServices(action);
    },
    startForResult(action, packageName, extras) {
      const module =
        packageName === PACKAGE_NAME ? standInScanner : phoneModule;
      return module.startForResult(action, packageName, extras);
    },
  };
}
