import UPNG from 'upng-js';

const PAPER_WIDTH_DOTS = 384;
const RESET_COMMAND = [0x1b, 0x40];
const FEED_COMMAND = [0x1b, 0x4a];
const RASTER_COMMAND = [0x1d, 0x76, 0x30, 0, PAPER_WIDTH_DOTS / 8, 0];

const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];

function hasCommandAt(bytes: number[], offset: number, command: number[]) {
  return command.every((byte, index) => bytes[offset + index] === byte);
}

export function isPictureSlip(bytes: number[]): boolean {
  return [FEED_COMMAND, RASTER_COMMAND].some(command =>
    hasCommandAt(bytes, 0, [...RESET_COMMAND, ...command]),
  );
}

/** The paper at a bit a dot. Throws on any command but a feed or a full-width raster. */
function decodePaper(bytes: number[]): number[] {
  const bands: number[][] = [];
  let offset = RESET_COMMAND.length;
  const takeBytes = (count: number) => bytes.slice(offset, (offset += count));
  const countBytes = (rowCount: number) => (rowCount * PAPER_WIDTH_DOTS) / 8;
  while (offset < bytes.length) {
    if (hasCommandAt(bytes, offset, FEED_COMMAND)) {
      offset += FEED_COMMAND.length;
      const [rowCount = 0] = takeBytes(1);
      bands.push(Array(countBytes(rowCount)).fill(0));
    } else if (hasCommandAt(bytes, offset, RASTER_COMMAND)) {
      offset += RASTER_COMMAND.length;
      const [lowByte = 0, highByte = 0] = takeBytes(2);
      bands.push(takeBytes(countBytes(lowByte + 256 * highByte)));
    } else {
      throw new Error(`Unexpected byte ${bytes[offset]} at offset ${offset}`);
    }
  }
  return bands.flat();
}

/** The base64 PNG of the paper that a printer prints for `bytes`, which may end inside a raster. */
export function decodePictureSlip(bytes: number[]): string {
  const pixels = decodePaper(bytes).flatMap(byte =>
    Array.from({length: 8}, (_value, bitIndex) =>
      byte & (0x80 >> bitIndex) ? BLACK : WHITE,
    ),
  );
  const height = Math.floor(pixels.length / PAPER_WIDTH_DOTS);
  const rgba = Uint8Array.from(
    pixels.slice(0, height * PAPER_WIDTH_DOTS).flat(),
  );
  const png = UPNG.encode([rgba.buffer], PAPER_WIDTH_DOTS, height, 0);
  return btoa(
    Array.from(new Uint8Array(png), byte => String.fromCharCode(byte)).join(''),
  );
}
