import type {CardData} from '@contract';
import type {GattProfile} from '@services/bluetooth/bluetooth.types';

/** What the reader is waiting for. */
export type ReaderPrompt = 'insert_card' | 'use_chip' | 'enter_pin';

/** Why the reader ended a withdrawal by itself. */
export type ReaderProblem =
  'cancelled' | 'no_input' | 'card_unreadable' | 'card_removed' | 'low_battery';

export type ReaderCommand =
  | {type: 'start'; amountPaise: number}
  | {type: 'complete'; issuerResponse: string}
  | {type: 'cancel'};

export type ReaderMessage =
  | {type: 'prompt'; prompt: ReaderPrompt}
  | {type: 'card'; card: CardData}
  | {type: 'answer'; isApproved: boolean}
  | {type: 'problem'; problem: ReaderProblem};

/** One reader model's byte format, which comes with the acquiring bank. It does no I/O. */
export interface CardReaderDriver {
  profile: Required<GattProfile>;
  encodeCommand(command: ReaderCommand): Uint8Array;
  /** A decoder for one connection: it buffers partial frames and returns the messages that `packet` completes. */
  createDecoder(): (packet: Uint8Array) => ReaderMessage[];
}
