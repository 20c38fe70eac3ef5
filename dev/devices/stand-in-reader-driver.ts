import type {
  CardReaderDriver,
  ReaderMessage,
} from '@services/card-reader/card-reader.types';

/** A frame is one line of ASCII JSON. No real reader uses this format. */
export function encodeFrame(message: object): Uint8Array {
  return Uint8Array.from(`${JSON.stringify(message)}\n`, character =>
    character.charCodeAt(0),
  );
}

export function createFrameDecoder<Message>(): (
  packet: Uint8Array,
) => Message[] {
  let partialFrame = '';
  return packet => {
    const frames = (partialFrame + String.fromCharCode(...packet)).split('\n');
    partialFrame = frames.pop() ?? '';
    return frames.map(frame => JSON.parse(frame) as Message);
  };
}

export const standInReaderDriver: CardReaderDriver = {
  profile: {
    serviceUuid: '5a3b1e00-0000-4000-8000-000000000000',
    writeUuid: '5a3b1e01-0000-4000-8000-000000000000',
    notifyUuid: '5a3b1e02-0000-4000-8000-000000000000',
  },
  encodeCommand: encodeFrame,
  createDecoder: () => createFrameDecoder<ReaderMessage>(),
};
