import {normalizeLine, SECOND_MS} from '@contract';

import {BluetoothError} from './bluetooth-error';
import type {
  Advertisement,
  BluetoothDevice,
  BluetoothRadio,
  GattProfile,
  Unsubscribe,
} from './bluetooth.types';
import {prepareToScan} from './prepare-radio';

export const SCAN_DURATION_MS = 8 * SECOND_MS;

export interface ScannedDevice extends BluetoothDevice {
  /** It advertises one of the profiles. Many printers advertise none, so others are listed too. */
  isLikelyMatch: boolean;
}

interface ScanOptions {
  profiles: GattProfile[];
  /** Ends the scan early. */
  signal: AbortSignal;
  /** Called once for each named device. */
  onDevice(device: ScannedDevice): void;
}

/** Scans for `SCAN_DURATION_MS`. Rejects with a `BluetoothError`. */
export async function scanForDevices(
  radio: BluetoothRadio,
  {profiles, signal, onDevice}: ScanOptions,
): Promise<void> {
  await prepareToScan(radio);
  if (signal.aborted) return;

  const reportedIds = new Set<string>();
  const reportDevice = (advertisement: Advertisement) => {
    const {id, serviceUuids} = advertisement;
    const name = normalizeLine(advertisement.name ?? '');
    if (!name || reportedIds.has(id)) return;
    reportedIds.add(id);
    const isLikelyMatch = profiles.some(({serviceUuid}) =>
      serviceUuids.includes(serviceUuid),
    );
    onDevice({id, name, isLikelyMatch});
  };

  let timer: ReturnType<typeof setTimeout>;
  let stopScan: Unsubscribe;
  await new Promise<void>((resolve, reject) => {
    timer = setTimeout(resolve, SCAN_DURATION_MS);
    signal.addEventListener('abort', () => resolve());
    stopScan = radio.startScan(reportDevice, () =>
      reject(new BluetoothError('scan_failed')),
    );
  }).finally(() => {
    clearTimeout(timer);
    stopScan();
  });
}
