import type {BluetoothRadio} from './bluetooth.types';

/** By radio and device id: resolves when the last caller in the queue releases the lock. */
const lastReleases = new WeakMap<BluetoothRadio, Map<string, Promise<void>>>();

/**
 * Waits for exclusive use of a device and resolves with the release function. The phone has
 * one connection per device, so an abandoned job would otherwise disconnect its successor.
 */
export function acquireDeviceLock(
  radio: BluetoothRadio,
  deviceId: string,
): Promise<() => void> {
  const releasesById =
    lastReleases.get(radio) ?? new Map<string, Promise<void>>();
  lastReleases.set(radio, releasesById);
  const previousRelease = releasesById.get(deviceId) ?? Promise.resolve();

  return new Promise(grantLock => {
    const release = previousRelease.then(
      () => new Promise<void>(releaseLock => grantLock(releaseLock)),
    );
    releasesById.set(deviceId, release);
  });
}
