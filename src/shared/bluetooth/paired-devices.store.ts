import type {BluetoothDevice} from '@services/bluetooth/bluetooth.types';
import {createDeviceStore} from '@store/persisted.store';

export type DeviceKind = 'reader' | 'printer';

const usePairedDevicesStore = createDeviceStore<
  Record<DeviceKind, BluetoothDevice | null>
>('paired-devices', {reader: null, printer: null});

/** The paired device of `kind`. It belongs to the phone, so it survives sign-out. */
export function usePairedDevice(kind: DeviceKind): BluetoothDevice | null {
  return usePairedDevicesStore(devices => devices[kind]);
}

export function savePairedDevice(
  kind: DeviceKind,
  {id, name}: BluetoothDevice,
): void {
  usePairedDevicesStore.setState({[kind]: {id, name}});
}

export function removePairedDevice(kind: DeviceKind): void {
  usePairedDevicesStore.setState({[kind]: null});
}
