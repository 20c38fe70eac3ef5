import type {
  BluetoothRadio,
  GattProfile,
} from '@services/bluetooth/bluetooth.types';
import {openLink} from '@services/bluetooth/open-link';
import {sleep} from '@services/bluetooth/timing';

/** Lets the last packets leave the phone's buffer, which a disconnect discards. */
const FLUSH_DELAY_MS = 500;

/** The GATT profiles of common BLE thermal printers. */
export const PRINTER_PROFILES: GattProfile[] = [
  {
    serviceUuid: '000018f0-0000-1000-8000-00805f9b34fb',
    writeUuid: '00002af1-0000-1000-8000-00805f9b34fb',
  },
  {
    serviceUuid: '0000ff00-0000-1000-8000-00805f9b34fb',
    writeUuid: '0000ff02-0000-1000-8000-00805f9b34fb',
  },
  {
    serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    writeUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
  },
  {
    serviceUuid: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    writeUuid: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
];

/** Connects, sends the ESC/POS `bytes` and disconnects. Rejects with a `BluetoothError`. */
export async function printSlip(
  radio: BluetoothRadio,
  deviceId: string,
  bytes: Uint8Array,
): Promise<void> {
  const link = await openLink(radio, deviceId, PRINTER_PROFILES);
  try {
    await link.write(bytes);
    await sleep(FLUSH_DELAY_MS);
  } finally {
    await link.close();
  }
}
