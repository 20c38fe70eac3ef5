import {type CardAnswer, type CardData, SECOND_MS} from '@contract';
import type {BluetoothRadio} from '@services/bluetooth/bluetooth.types';
import {openLink} from '@services/bluetooth/open-link';

import type {
  CardReaderDriver,
  ReaderCommand,
  ReaderMessage,
  ReaderProblem,
  ReaderPrompt,
} from './card-reader.types';

/** The longest silence while the customer presents the card or types the PIN. */
const CUSTOMER_INPUT_TIMEOUT_MS = 90 * SECOND_MS;
const COMPLETION_TIMEOUT_MS = 20 * SECOND_MS;

export class ReaderError extends Error {
  readonly problem: ReaderProblem;

  constructor(problem: ReaderProblem) {
    super(`Card reader reported: ${problem}`);
    this.problem = problem;
  }
}

/** The exchange with the reader for one withdrawal. */
export interface ReaderSession {
  /** Collects the card and its PIN. Rejects with a `ReaderError` or a `BluetoothError`. */
  readCard(
    amountPaise: number,
    onPrompt: (prompt: ReaderPrompt) => void,
  ): Promise<CardData>;
  /** Passes the bank's approval to the card. Never rejects: any error is `interrupted`. */
  requestCardAnswer(issuerResponse: string): Promise<CardAnswer>;
  /** Cancels an unfinished withdrawal on the reader and disconnects. Never rejects. */
  close(): Promise<void>;
}

export async function openReaderSession(
  radio: BluetoothRadio,
  driver: CardReaderDriver,
  deviceId: string,
): Promise<ReaderSession> {
  const link = await openLink(radio, deviceId, [driver.profile]);
  const decodePacket = driver.createDecoder();
  const decodedMessages: ReaderMessage[] = [];
  let isReaderBusy = false;

  const sendCommand = (command: ReaderCommand) =>
    link.write(driver.encodeCommand(command));

  const readMessage = async (timeoutMs: number): Promise<ReaderMessage> => {
    let message = decodedMessages.shift();
    while (!message) {
      decodedMessages.push(...decodePacket(await link.read(timeoutMs)));
      message = decodedMessages.shift();
    }
    if (message.type === 'answer' || message.type === 'problem')
      isReaderBusy = false;
    if (message.type === 'problem') throw new ReaderError(message.problem);
    return message;
  };

  return {
    async readCard(amountPaise, onPrompt) {
      isReaderBusy = true;
      await sendCommand({type: 'start', amountPaise});
      while (true) {
        const message = await readMessage(CUSTOMER_INPUT_TIMEOUT_MS);
        if (message.type === 'card') return message.card;
        if (message.type === 'prompt') onPrompt(message.prompt);
      }
    },

    async requestCardAnswer(issuerResponse) {
      try {
        await sendCommand({type: 'complete', issuerResponse});
        while (true) {
          const message = await readMessage(COMPLETION_TIMEOUT_MS);
          if (message.type === 'answer')
            return message.isApproved ? 'approved' : 'declined';
        }
      } catch {
        return 'interrupted';
      }
    },

    async close() {
      if (isReaderBusy) {
        isReaderBusy = false;
        // If the command cannot be delivered, the reader's own timeout cancels.
        await Promise.allSettled([sendCommand({type: 'cancel'})]);
      }
      await link.close();
    },
  };
}
