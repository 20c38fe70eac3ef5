import {formatRupees} from '@contract';
import {sleep} from '@services/bluetooth/timing';
import type {
  ReaderCommand,
  ReaderMessage,
} from '@services/card-reader/card-reader.types';

import {recordDeviceEvent} from './events';
import {SAMPLE_CARD, SAMPLE_ISSUER_RESPONSE} from './sample-card';
import type {PeripheralPort, StandInPeripheral} from './stand-in-radio';
import {
  createFrameDecoder,
  encodeFrame,
  standInReaderDriver,
} from './stand-in-reader-driver';
import {defineSwitch} from './switches';

const CUSTOMER_STEP_MS = 900;

const getReaderState = defineSwitch('card_reader', [
  'ready',
  'switched_off',
  'waits_for_card',
  'waits_for_pin',
  'card_unreadable',
  'card_refuses',
  'disconnects_at_card',
  'disconnects_at_pin',
  'disconnects_before_approval',
  'disconnects_after_approval',
]);

function sendMessage(port: PeripheralPort, message: ReaderMessage): void {
  port.notify(encodeFrame(message));
}

async function simulateCardEntry(port: PeripheralPort): Promise<void> {
  const state = getReaderState();

  sendMessage(port, {type: 'prompt', prompt: 'insert_card'});
  if (state === 'waits_for_card') return;
  await sleep(CUSTOMER_STEP_MS);
  if (state === 'disconnects_at_card') return port.disconnect();
  if (state === 'card_unreadable')
    return sendMessage(port, {type: 'problem', problem: state});

  sendMessage(port, {type: 'prompt', prompt: 'enter_pin'});
  if (state === 'waits_for_pin') return;
  await sleep(CUSTOMER_STEP_MS);
  if (state === 'disconnects_at_pin') return port.disconnect();

  sendMessage(port, {type: 'card', card: SAMPLE_CARD});
  if (state === 'disconnects_before_approval') port.disconnect();
}

function simulateCardAnswer(
  port: PeripheralPort,
  issuerResponse: string,
): void {
  const state = getReaderState();
  if (state === 'disconnects_after_approval') return port.disconnect();
  sendMessage(port, {
    type: 'answer',
    isApproved:
      state !== 'card_refuses' && issuerResponse === SAMPLE_ISSUER_RESPONSE,
  });
}

function handleCommand(port: PeripheralPort, command: ReaderCommand): void {
  switch (command.type) {
    case 'start':
      recordDeviceEvent(`Reader shows ${formatRupees(command.amountPaise)}`);
      return void simulateCardEntry(port);
    case 'complete':
      return simulateCardAnswer(port, command.issuerResponse);
    case 'cancel':
      return recordDeviceEvent('Reader shows Cancelled');
  }
}

/** A card reader and its customer, following the `card_reader` switch. */
export const standInReader: StandInPeripheral = {
  id: 'sample-reader',
  name: 'Sample Reader',
  profile: standInReaderDriver.profile,
  isSwitchedOn: () => getReaderState() !== 'switched_off',
  acceptConnection(port) {
    const decodePacket = createFrameDecoder<ReaderCommand>();
    return packet =>
      decodePacket(packet).forEach(command => handleCommand(port, command));
  },
};
