import {randomBytes} from 'node:crypto';

import {PNG} from 'pngjs';

/** A square PNG of random black and white pixels, as a file for `app.pickPhoto`. Noise does not compress as JPEG. */
export function createNoisePhoto(sideLength = 32) {
  const png = new PNG({width: sideLength, height: sideLength});
  randomBytes(sideLength ** 2).forEach((byte, pixelIndex) =>
    png.data.writeUInt32BE(
      byte < 128 ? 0x000000ff : 0xffffffff,
      pixelIndex * 4,
    ),
  );
  return {
    name: 'sample.png',
    mimeType: 'image/png',
    buffer: PNG.sync.write(png),
  };
}

/** Uploads a new photo as `user` and returns its id. */
export async function uploadNoisePhoto(user, purpose = 'slip') {
  const photo = createNoisePhoto().buffer.toString('base64');
  return (await user.call('uploadPhoto', {purpose, photo})).id;
}
