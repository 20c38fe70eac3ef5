import type {
  BluetoothDevice,
  BluetoothRadio,
  GattProfile,
  RadioCharacteristic,
  RadioConnection,
} from '@services/bluetooth/bluetooth.types';

import {defineSwitch} from './switches';

/** The smallest MTU, so that every message spans several packets. */
const MTU = 23;
const MAX_PACKET_LENGTH = MTU - 3;

const getBluetoothState = defineSwitch('bluetooth', ['on', 'denied', 'off']);

/** A peripheral's side of a connection. */
export interface PeripheralPort {
  notify(bytes: Uint8Array): void;
  disconnect(): void;
}

export interface StandInPeripheral extends BluetoothDevice {
  profile: GattProfile;
  isSwitchedOn(): boolean;
  /** Returns the handler of the packets that the phone writes. */
  acceptConnection(port: PeripheralPort): (packet: Uint8Array) => void;
}

function connectPeripheral(
  peripheral: StandInPeripheral,
): RadioConnection & PeripheralPort {
  const {serviceUuid, writeUuid, notifyUuid} = peripheral.profile;
  const packetListeners = new Set<(packet: Uint8Array) => void>();
  const disconnectListeners = new Set<() => void>();
  let isConnected = true;

  const port: PeripheralPort = {
    notify(bytes) {
      if (!isConnected) return;
      for (let offset = 0; offset < bytes.length; offset += MAX_PACKET_LENGTH) {
        const packet = bytes.slice(offset, offset + MAX_PACKET_LENGTH);
        packetListeners.forEach(listener => listener(packet));
      }
    },
    disconnect() {
      isConnected = false;
      disconnectListeners.forEach(listener => listener());
    },
  };
  const receivePacket = peripheral.acceptConnection(port);

  const createCharacteristic = (uuid: string): RadioCharacteristic => ({
    serviceUuid,
    uuid,
    isAcknowledged: true,
    async write(packet) {
      if (!isConnected)
        throw new Error(`Device ${peripheral.id} is disconnected`);
      if (uuid !== writeUuid || packet.length > MAX_PACKET_LENGTH)
        throw new Error(
          `Characteristic ${uuid} rejected ${packet.length} bytes`,
        );
      receivePacket(packet);
    },
    monitor(onPacket) {
      if (uuid === notifyUuid) packetListeners.add(onPacket);
      return () => packetListeners.delete(onPacket);
    },
  });

  return {
    ...port,
    mtu: MTU,
    characteristics: (notifyUuid ? [writeUuid, notifyUuid] : [writeUuid]).map(
      createCharacteristic,
    ),
    watchDisconnect(listener) {
      disconnectListeners.add(listener);
      return () => disconnectListeners.delete(listener);
    },
  };
}

/** `radio` with `peripherals` in range, beside any real devices that it reaches. */
export function addPeripherals(
  radio: BluetoothRadio,
  peripherals: StandInPeripheral[],
): BluetoothRadio {
  const portsById = new Map<string, PeripheralPort>();
  return {
    ...radio,
    startScan(onAdvertisement, onError) {
      for (const {id, name, profile, isSwitchedOn} of peripherals) {
        if (isSwitchedOn())
          onAdvertisement({id, name, serviceUuids: [profile.serviceUuid]});
      }
      return radio.startScan(onAdvertisement, onError);
    },
    async connect(deviceId) {
      const peripheral = peripherals.find(({id}) => id === deviceId);
      if (!peripheral?.isSwitchedOn()) return radio.connect(deviceId);
      const connection = connectPeripheral(peripheral);
      portsById.set(deviceId, connection);
      return connection;
    },
    async disconnect(deviceId) {
      const port = portsById.get(deviceId);
      if (port) port.disconnect();
      else await radio.disconnect(deviceId);
    },
  };
}

/** An Android 14 radio with no device in range. It follows the `bluetooth` switch. */
export const standInRadio: BluetoothRadio = {
  androidApiLevel: 34,
  requestPermissions: async () => getBluetoothState() !== 'denied',
  isLocationEnabled: async () => true,
  watchState(listener) {
    listener(getBluetoothState() === 'off' ? 'off' : 'on');
    return () => {};
  },
  startScan: () => () => {},
  connect: deviceId =>
    Promise.reject(new Error(`Device ${deviceId} is out of range`)),
  disconnect: async () => {},
};
