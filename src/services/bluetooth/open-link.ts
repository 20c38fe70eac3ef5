import {SECOND_MS} from '@contract';

import {BluetoothError} from './bluetooth-error';
import type {
  BluetoothRadio,
  GattProfile,
  RadioConnection,
} from './bluetooth.types';
import {acquireDeviceLock} from './device-lock';
import {type BluetoothLink, createLink, type LinkCharacteristics} from './link';
import {prepareToConnect} from './prepare-radio';
import {applyTimeout, sleep} from './timing';

const CONNECT_TIMEOUT_MS = 8 * SECOND_MS;
/** Android often fails a first attempt with GATT error 133 and accepts the second. */
const MAX_CONNECT_ATTEMPT_COUNT = 2;
const RETRY_DELAY_MS = 300;

async function connectWithRetry(
  radio: BluetoothRadio,
  deviceId: string,
): Promise<RadioConnection> {
  for (
    let attemptIndex = 0;
    attemptIndex < MAX_CONNECT_ATTEMPT_COUNT;
    attemptIndex++
  ) {
    if (attemptIndex > 0) await sleep(RETRY_DELAY_MS);
    try {
      return await applyTimeout(radio.connect(deviceId), CONNECT_TIMEOUT_MS);
    } catch {
      await radio.disconnect(deviceId);
    }
  }
  throw new BluetoothError('connect_failed');
}

function findLinkCharacteristics(
  {characteristics}: RadioConnection,
  profiles: GattProfile[],
): LinkCharacteristics | undefined {
  for (const {serviceUuid, writeUuid, notifyUuid} of profiles) {
    const candidates = characteristics.filter(
      characteristic => characteristic.serviceUuid === serviceUuid,
    );
    const writer = candidates.find(({uuid}) => uuid === writeUuid);
    const notifier = candidates.find(({uuid}) => uuid === notifyUuid);
    if (writer && (notifier || !notifyUuid)) return {writer, notifier};
  }
  return undefined;
}

/**
 * Connects through the first of `profiles` that the device has. Each job opens and
 * closes its own link, so a device that slept between jobs is simply reconnected.
 */
export async function openLink(
  radio: BluetoothRadio,
  deviceId: string,
  profiles: GattProfile[],
): Promise<BluetoothLink> {
  await prepareToConnect(radio);
  const releaseLock = await acquireDeviceLock(radio, deviceId);
  try {
    const connection = await connectWithRetry(radio, deviceId);
    const characteristics = findLinkCharacteristics(connection, profiles);
    if (!characteristics) {
      await radio.disconnect(deviceId);
      throw new BluetoothError('wrong_device');
    }
    return createLink(connection, characteristics, () =>
      radio.disconnect(deviceId).finally(releaseLock),
    );
  } catch (error) {
    releaseLock();
    throw error;
  }
}

/** Resolves if the device can be reached and has one of `profiles`. */
export async function verifyDevice(
  radio: BluetoothRadio,
  deviceId: string,
  profiles: GattProfile[],
): Promise<void> {
  const link = await openLink(radio, deviceId, profiles);
  await link.close();
}
