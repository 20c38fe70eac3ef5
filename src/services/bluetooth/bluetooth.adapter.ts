import {PermissionsAndroid, Platform} from 'react-native';
import {
  BleManager,
  type Characteristic,
  ScanMode,
  State,
} from 'react-native-ble-plx';
import {isLocationEnabled} from 'react-native-device-info';

import type {
  BluetoothRadio,
  RadioCharacteristic,
  RadioState,
} from './bluetooth.types';

/** Android starts at 23 unless asked for more; iOS negotiates by itself. */
const REQUESTED_MTU = 185;

const RADIO_STATES: Record<State, RadioState> = {
  [State.Unknown]: 'starting',
  [State.Resetting]: 'starting',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'unauthorized',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

let manager: BleManager | undefined;

/** Created on first use, because creating it opens the iOS permission prompt. */
function getManager(): BleManager {
  manager ??= new BleManager();
  return manager;
}

function encodeBase64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}

function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), character => character.charCodeAt(0));
}

function wrapCharacteristic(
  characteristic: Characteristic,
): RadioCharacteristic {
  const isAcknowledged = characteristic.isWritableWithResponse;
  return {
    serviceUuid: characteristic.serviceUUID,
    uuid: characteristic.uuid,
    isAcknowledged,
    async write(packet) {
      const value = encodeBase64(packet);
      if (isAcknowledged) await characteristic.writeWithResponse(value);
      else await characteristic.writeWithoutResponse(value);
    },
    monitor(onPacket, onError) {
      const subscription = characteristic.monitor((error, updated) => {
        if (error) onError();
        else if (updated?.value) onPacket(decodeBase64(updated.value));
      });
      return () => subscription.remove();
    },
  };
}

/** The phone's radio, on react-native-ble-plx. */
export const phoneRadio: BluetoothRadio = {
  androidApiLevel: Platform.OS === 'android' ? Platform.Version : null,
  isLocationEnabled: () => isLocationEnabled(),

  async requestPermissions(permissions) {
    const results = await PermissionsAndroid.requestMultiple(permissions);
    return permissions.every(
      permission => results[permission] === PermissionsAndroid.RESULTS.GRANTED,
    );
  },

  watchState(listener) {
    const subscription = getManager().onStateChange(
      state => listener(RADIO_STATES[state]),
      true,
    );
    return () => subscription.remove();
  },

  startScan(onAdvertisement, onError) {
    getManager()
      .startDeviceScan(
        null,
        {scanMode: ScanMode.LowLatency},
        (error, device) => {
          if (error || !device) return onError();
          onAdvertisement({
            id: device.id,
            name: device.localName ?? device.name,
            serviceUuids: device.serviceUUIDs ?? [],
          });
        },
      )
      .catch(onError);
    return () => void getManager().stopDeviceScan().catch(onError);
  },

  async connect(deviceId) {
    const connected = await getManager().connectToDevice(deviceId, {
      requestMTU: REQUESTED_MTU,
    });
    const device = await connected.discoverAllServicesAndCharacteristics();
    const services = await device.services();
    const characteristics = await Promise.all(
      services.map(service => service.characteristics()),
    );
    return {
      mtu: device.mtu,
      characteristics: characteristics.flat().map(wrapCharacteristic),
      watchDisconnect(listener) {
        const subscription = device.onDisconnected(listener);
        return () => subscription.remove();
      },
    };
  },

  async disconnect(deviceId) {
    try {
      await getManager().cancelDeviceConnection(deviceId);
    } catch {
      // The library rejects if the device is already disconnected.
    }
  },
};
