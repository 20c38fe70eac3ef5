import {SECOND_MS} from '@contract';

import {BluetoothError} from './bluetooth-error';
import type {BluetoothRadio, RadioState, Unsubscribe} from './bluetooth.types';
import {applyTimeout} from './timing';

const NEARBY_DEVICES_API_LEVEL = 31;

/** iOS reports no state while its permission prompt is open. */
const STATE_TIMEOUT_MS = 30 * SECOND_MS;

const PROBLEM_BY_STATE = {
  off: 'radio_off',
  unauthorized: 'permission_denied',
  unsupported: 'unsupported',
} as const;

/** Before Android 12, a scan needs the location permission and the location setting. */
function scanNeedsLocation({androidApiLevel}: BluetoothRadio): boolean {
  return androidApiLevel !== null && androidApiLevel < NEARBY_DEVICES_API_LEVEL;
}

async function requireNearbyDevicesPermission(
  radio: BluetoothRadio,
): Promise<void> {
  if (radio.androidApiLevel === null || scanNeedsLocation(radio)) return;
  const isGranted = await radio.requestPermissions([
    'android.permission.BLUETOOTH_SCAN',
    'android.permission.BLUETOOTH_CONNECT',
  ]);
  if (!isGranted) throw new BluetoothError('permission_denied');
}

function waitForKnownState(radio: BluetoothRadio) {
  let unsubscribe: Unsubscribe;
  const knownState = new Promise<Exclude<RadioState, 'starting'>>(resolve => {
    unsubscribe = radio.watchState(state => {
      if (state !== 'starting') resolve(state);
    });
  });
  return applyTimeout(knownState, STATE_TIMEOUT_MS, 'radio_off').finally(() =>
    unsubscribe(),
  );
}

/** Requests what a connection needs. Rejects with a `BluetoothError` that names what is missing. */
export async function prepareToConnect(radio: BluetoothRadio): Promise<void> {
  await requireNearbyDevicesPermission(radio);
  const state = await waitForKnownState(radio);
  if (state !== 'on') throw new BluetoothError(PROBLEM_BY_STATE[state]);
}

/** `prepareToConnect`, plus location on the Android versions whose scans need it. */
export async function prepareToScan(radio: BluetoothRadio): Promise<void> {
  await prepareToConnect(radio);
  if (!scanNeedsLocation(radio)) return;
  if (
    !(await radio.requestPermissions([
      'android.permission.ACCESS_FINE_LOCATION',
    ]))
  )
    throw new BluetoothError('location_denied');
  if (!(await radio.isLocationEnabled()))
    throw new BluetoothError('location_off');
}
