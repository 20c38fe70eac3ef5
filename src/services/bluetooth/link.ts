import {SECOND_MS} from '@contract';

import {BluetoothError} from './bluetooth-error';
import type {RadioCharacteristic, RadioConnection} from './bluetooth.types';
import {applyTimeout, sleep} from './timing';

const ATT_HEADER_LENGTH = 3;
/** Thermal printers lose data in larger packets, whatever the MTU. */
const MAX_PACKET_LENGTH = 100;
const WRITE_TIMEOUT_MS = 5 * SECOND_MS;
/** An unacknowledged write has no flow control, so each is followed by this delay. */
const UNACKNOWLEDGED_WRITE_DELAY_MS = 50;

/** A byte stream to one connected device. `write` and `read` reject with a `BluetoothError`. */
export interface BluetoothLink {
  /** Sends `bytes` in packets. Concurrent calls are sent one after another. */
  write(bytes: Uint8Array): Promise<void>;
  /** The next notification, including those received before a disconnect. One call at a time. */
  read(timeoutMs: number): Promise<Uint8Array>;
  /** Disconnects, which rejects a pending `read`. Idempotent; never rejects. */
  close(): Promise<void>;
}

export interface LinkCharacteristics {
  writer: RadioCharacteristic;
  notifier: RadioCharacteristic | undefined;
}

async function writePacket(
  writer: RadioCharacteristic,
  packet: Uint8Array,
): Promise<void> {
  const write = writer.write(packet).catch(() => {
    throw new BluetoothError('disconnected');
  });
  await applyTimeout(write, WRITE_TIMEOUT_MS);
  if (!writer.isAcknowledged) await sleep(UNACKNOWLEDGED_WRITE_DELAY_MS);
}

export function createLink(
  connection: RadioConnection,
  {writer, notifier}: LinkCharacteristics,
  disconnect: () => Promise<void>,
): BluetoothLink {
  const packetLength = Math.min(
    connection.mtu - ATT_HEADER_LENGTH,
    MAX_PACKET_LENGTH,
  );
  const receivedPackets: Uint8Array[] = [];
  let isConnected = true;
  let isClosed = false;
  let resumeRead: (() => void) | undefined;
  let writeQueue: Promise<unknown> = Promise.resolve();

  const handlePacket = (packet: Uint8Array) => {
    receivedPackets.push(packet);
    resumeRead?.();
  };
  const handleDisconnect = () => {
    isConnected = false;
    resumeRead?.();
  };
  const stopWatching = connection.watchDisconnect(handleDisconnect);
  const stopMonitoring = notifier?.monitor(handlePacket, handleDisconnect);

  const writePackets = async (bytes: Uint8Array) => {
    for (let offset = 0; offset < bytes.length; offset += packetLength) {
      if (!isConnected) throw new BluetoothError('disconnected');
      await writePacket(writer, bytes.slice(offset, offset + packetLength));
    }
  };

  return {
    write(bytes) {
      const write = writeQueue.then(() => writePackets(bytes));
      writeQueue = Promise.allSettled([write]);
      return write;
    },

    async read(timeoutMs) {
      if (receivedPackets.length === 0 && isConnected) {
        const nextEvent = new Promise<void>(resolve => {
          resumeRead = resolve;
        });
        await applyTimeout(nextEvent, timeoutMs);
      }
      const packet = receivedPackets.shift();
      if (!packet) throw new BluetoothError('disconnected');
      return packet;
    },

    async close() {
      if (isClosed) return;
      isClosed = true;
      handleDisconnect();
      stopWatching();
      stopMonitoring?.();
      await disconnect();
    },
  };
}
