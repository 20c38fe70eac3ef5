export type Unsubscribe = () => void;

/** `starting`: the system has not reported the state yet. */
export type RadioState =
  'on' | 'off' | 'unauthorized' | 'unsupported' | 'starting';

export type AndroidPermission =
  | 'android.permission.BLUETOOTH_SCAN'
  | 'android.permission.BLUETOOTH_CONNECT'
  | 'android.permission.ACCESS_FINE_LOCATION';

export interface Advertisement {
  id: string;
  name: string | null;
  serviceUuids: string[];
}

export interface RadioCharacteristic {
  serviceUuid: string;
  uuid: string;
  /** Whether `write` waits for the device's acknowledgement. */
  isAcknowledged: boolean;
  /** Writes one packet of at most MTU − 3 bytes. */
  write(packet: Uint8Array): Promise<void>;
  monitor(
    onPacket: (packet: Uint8Array) => void,
    onError: () => void,
  ): Unsubscribe;
}

export interface RadioConnection {
  mtu: number;
  characteristics: RadioCharacteristic[];
  watchDisconnect(listener: () => void): Unsubscribe;
}

/** The phone's Bluetooth Low Energy radio. It holds no logic. UUIDs are 128-bit and lower case. */
export interface BluetoothRadio {
  /** `null` on iOS. */
  androidApiLevel: number | null;
  /** Resolves with whether all of `permissions` are granted. */
  requestPermissions(permissions: AndroidPermission[]): Promise<boolean>;
  isLocationEnabled(): Promise<boolean>;
  /** Reports the current state, then each change. */
  watchState(listener: (state: RadioState) => void): Unsubscribe;
  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: () => void,
  ): Unsubscribe;
  /** Connects and discovers every characteristic. */
  connect(deviceId: string): Promise<RadioConnection>;
  /** Also cancels a pending `connect`. Never rejects. */
  disconnect(deviceId: string): Promise<void>;
}

/** The GATT service and characteristics through which a device exchanges bytes. */
export interface GattProfile {
  serviceUuid: string;
  writeUuid: string;
  notifyUuid?: string;
}

export interface BluetoothDevice {
  id: string;
  name: string;
}
