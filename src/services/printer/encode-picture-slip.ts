import UPNG from 'upng-js';

/** The printable width of 58 mm paper. */
export const SLIP_WIDTH_DOTS = 384;

const ROW_BYTE_COUNT = SLIP_WIDTH_DOTS / 8;
const RGBA_BYTE_COUNT = 4;
/** Above the midpoint, so that the thin strokes of vowel signs print. */
const MAX_INK_BRIGHTNESS = 160;
/** The feed command takes one byte, and some printers read only one byte of a raster's height. */
const MAX_BAND_ROW_COUNT = 255;
/** These printers have no cutter; the feed moves the last row past the tear bar. */
const TEAR_FEED_ROW_COUNT = 96;

/** ESC @, ESC J and GS v 0. The encoder's own `image` needs `ImageData`, which Hermes lacks. */
const RESET_COMMAND = [0x1b, 0x40];
const FEED_COMMAND = [0x1b, 0x4a];
const RASTER_COMMAND = [0x1d, 0x76, 0x30, 0, ROW_BYTE_COUNT, 0];

/** Adjacent rows that are all blank, or that all have ink. */
interface Band {
  isBlank: boolean;
  rows: number[][];
}

/** Brightness is BT.601 luma, because a mark has colours. A scaled capture can have transparent edges. */
function hasInk(rgba: Uint8Array, dotIndex: number): boolean {
  const offset = dotIndex * RGBA_BYTE_COUNT;
  const red = rgba[offset] ?? 0;
  const green = rgba[offset + 1] ?? 0;
  const blue = rgba[offset + 2] ?? 0;
  const alpha = rgba[offset + 3] ?? 0;
  const brightness = 0.299 * red + 0.587 * green + 0.114 * blue;
  return alpha > 0 && brightness <= MAX_INK_BRIGHTNESS;
}

/** Packs one row at a bit a dot, leftmost dot first. */
function packRow(rgba: Uint8Array, rowIndex: number): number[] {
  return Array.from({length: ROW_BYTE_COUNT}, (_value, byteIndex) => {
    const firstDotIndex = rowIndex * SLIP_WIDTH_DOTS + byteIndex * 8;
    let byte = 0;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      byte = (byte << 1) | Number(hasInk(rgba, firstDotIndex + bitIndex));
    }
    return byte;
  });
}

function decodeRows(pngBase64: string): number[][] {
  const bytes = Uint8Array.from(atob(pngBase64), byte => byte.charCodeAt(0));
  const picture = UPNG.decode(bytes.buffer);
  const [frame] = UPNG.toRGBA8(picture);
  if (!frame || picture.width !== SLIP_WIDTH_DOTS) {
    throw new Error(
      `Expected a picture ${SLIP_WIDTH_DOTS} pixels wide, got ${picture.width}`,
    );
  }
  const rgba = new Uint8Array(frame);
  return Array.from({length: picture.height}, (_value, rowIndex) =>
    packRow(rgba, rowIndex),
  );
}

function groupIntoBands(rows: number[][]): Band[] {
  const bands: Band[] = [];
  for (const row of rows) {
    const isBlank = row.every(byte => byte === 0);
    const band = bands.at(-1);
    if (band?.isBlank === isBlank && band.rows.length < MAX_BAND_ROW_COUNT)
      band.rows.push(row);
    else bands.push({isBlank, rows: [row]});
  }
  return bands;
}

/** Bluetooth is slow, so blank rows are fed and not sent. */
function encodeBand({isBlank, rows}: Band): number[] {
  return isBlank
    ? [...FEED_COMMAND, rows.length]
    : [...RASTER_COMMAND, rows.length, 0, ...rows.flat()];
}

/** Renders a PNG, `SLIP_WIDTH_DOTS` wide, as ESC/POS commands. */
export function encodePictureSlip(pngBase64: string): Uint8Array {
  return Uint8Array.from([
    ...RESET_COMMAND,
    ...groupIntoBands(decodeRows(pngBase64)).flatMap(encodeBand),
    ...FEED_COMMAND,
    TEAR_FEED_ROW_COUNT,
  ]);
}
