import {PNG} from 'pngjs';

import {decodePictureSlip} from '@dev/devices/decode-picture-slip';
import {
  encodePictureSlip,
  SLIP_WIDTH_DOTS,
} from '@services/printer/encode-picture-slip';

function drawPicture(height, isInk, width = SLIP_WIDTH_DOTS) {
  const picture = new PNG({width, height});
  picture.data.fill(255);
  for (let index = 0; index < width * height; index++) {
    if (isInk(index % width, Math.floor(index / width)))
      picture.data.fill(0, index * 4, index * 4 + 3);
  }
  return picture;
}

const toBase64 = picture => PNG.sync.write(picture).toString('base64');

test.each([
  ['lines of text', (x, y) => y % 30 > 9 && (x + y) % 7 === 0],
  ['more than 255 inked rows', (x, y) => x === y],
  ['more than 255 blank rows', (_x, y) => y === 299],
])('a picture with %s is printed dot for dot', (_description, isInk) => {
  const picture = drawPicture(300, isInk);
  const paperBase64 = decodePictureSlip([
    ...encodePictureSlip(toBase64(picture)),
  ]);
  const paper = PNG.sync.read(Buffer.from(paperBase64, 'base64'));
  expect(paper.data.subarray(0, picture.data.length).equals(picture.data)).toBe(
    true,
  );
});

test('orange is printed as black', () => {
  const orangePicture = drawPicture(1, () => false);
  orangePicture.data.set([242, 101, 34]);
  expect(encodePictureSlip(toBase64(orangePicture))).toEqual(
    encodePictureSlip(toBase64(drawPicture(1, x => x === 0))),
  );
});

test('blank rows are fed, not sent', () => {
  const picture = drawPicture(200, (_x, y) => y === 100);
  expect(encodePictureSlip(toBase64(picture)).length).toBeLessThan(80);
});

test('a picture of another width is refused', () => {
  const picture = drawPicture(1, () => true, 768);
  expect(() => encodePictureSlip(toBase64(picture))).toThrow('got 768');
});
