import {decodePictureSlip, isPictureSlip} from './decode-picture-slip';
import {decodeSlip} from './decode-slip';
import {PICTURE_EVENT_PREFIX, recordDeviceEvent} from './events';
import type {StandInPeripheral} from './stand-in-radio';
import {defineSwitch} from './switches';

/** A slip is complete once no packet has arrived for this long. */
const IDLE_TIMEOUT_MS = 100;

const getPrinterState = defineSwitch('printer', [
  'ready',
  'switched_off',
  'disconnects_while_printing',
]);

/** A thermal printer that follows the `printer` switch and records each slip as a device event. */
export const standInPrinter: StandInPeripheral = {
  id: 'sample-printer',
  name: 'Sample Printer',
  profile: {
    serviceUuid: '0000ff00-0000-1000-8000-00805f9b34fb',
    writeUuid: '0000ff02-0000-1000-8000-00805f9b34fb',
  },
  isSwitchedOn: () => getPrinterState() !== 'switched_off',
  acceptConnection(port) {
    const receivedBytes: number[] = [];
    let idleTimer: ReturnType<typeof setTimeout>;
    const recordSlip = () =>
      recordDeviceEvent(
        isPictureSlip(receivedBytes)
          ? PICTURE_EVENT_PREFIX + decodePictureSlip(receivedBytes)
          : decodeSlip(receivedBytes).join('\n').trimEnd(),
      );
    return packet => {
      receivedBytes.push(...packet);
      clearTimeout(idleTimer);
      idleTimer = setTimeout(recordSlip, IDLE_TIMEOUT_MS);
      if (getPrinterState() === 'disconnects_while_printing') port.disconnect();
    };
  },
};
