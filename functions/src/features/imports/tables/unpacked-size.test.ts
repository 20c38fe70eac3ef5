import {deflateRawSync} from 'node:zlib';

import {readSheets} from './read-sheets';
import {assertUnpackedSize} from './unpacked-size';

/** A ZIP archive of one deflated entry of `byteCount` zeros. */
function buildArchive(byteCount, declaredSize) {
  const localHeader = Buffer.alloc(30);
  localHeader.write('PK\x03\x04');
  localHeader.writeUInt16LE(8, 8);
  localHeader.writeUInt32LE(declaredSize, 22);
  const data = deflateRawSync(Buffer.alloc(byteCount), {level: 1});
  const directoryRecord = Buffer.alloc(46);
  const endRecord = Buffer.alloc(22);
  endRecord.write('PK\x05\x06');
  endRecord.writeUInt16LE(1, 8);
  endRecord.writeUInt32LE(localHeader.length + data.length, 16);
  return Buffer.concat([localHeader, data, directoryRecord, endRecord]);
}

test('a workbook that unpacks too far is refused, although its headers declare no size', () =>
  expect(
    readSheets(buildArchive(65 * 1024 * 1024, 0).toString('base64')),
  ).rejects.toMatchObject({details: {reason: 'file_unpacks_too_far'}}));

test('a small ZIP64 entry is accepted', () => {
  expect(() => assertUnpackedSize(buildArchive(100, 0xffffffff))).not.toThrow();
});
