import {inflateRawSync} from 'node:zlib';

import {Refusal} from '@server/core/refusal';

/** A statement of 50,000 rows unpacks to about 30 MB. */
const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;

const END_RECORD_SIGNATURE = 'PK\x05\x06';
const DEFLATE_METHOD = 8;
/** A streaming writer declares this in place of a size, even for a small entry. */
const ZIP64_SIZE_MARKER = 0xffffffff;

/** The local header and data of each entry in the central directory of `zip`. Offsets follow the ZIP specification, 4.3. */
function* listZipEntries(zip: Buffer): Generator<Buffer> {
  const endRecord = zip.subarray(zip.lastIndexOf(END_RECORD_SIGNATURE));
  let record = zip.subarray(endRecord.readUInt32LE(16));
  for (let index = 0; index < endRecord.readUInt16LE(8); index++) {
    yield zip.subarray(record.readUInt32LE(42));
    const nameLength = record.readUInt16LE(28);
    const extraLength = record.readUInt16LE(30);
    const commentLength = record.readUInt16LE(32);
    record = record.subarray(46 + nameLength + extraLength + commentLength);
  }
}

/** A header can misstate the size, so the data is inflated too. Returns `Infinity` above `MAX_UNPACKED_BYTES`. */
function measureEntry(entry: Buffer): number {
  const declaredSize = entry.readUInt32LE(22);
  if (entry.readUInt16LE(8) !== DEFLATE_METHOD) return declaredSize;
  const dataOffset = 30 + entry.readUInt16LE(26) + entry.readUInt16LE(28);
  try {
    const {length} = inflateRawSync(entry.subarray(dataOffset), {
      maxOutputLength: MAX_UNPACKED_BYTES,
    });
    if (declaredSize === ZIP64_SIZE_MARKER) return length;
    return Math.max(length, declaredSize);
  } catch (error) {
    if ((error as {code?: string}).code === 'ERR_BUFFER_TOO_LARGE')
      return Infinity;
    throw error;
  }
}

/** Refuses `bytes` if they are a ZIP archive that would exhaust the memory. The table library has no such limit. */
export function assertUnpackedSize(bytes: Buffer): void {
  // Every ZIP signature is `PK` and a record type below 9.
  if (bytes.toString('latin1', 0, 2) !== 'PK' || bytes.readUInt8(2) >= 9)
    return;
  let byteCount = 0;
  for (const entry of listZipEntries(bytes)) {
    byteCount += measureEntry(entry);
    if (byteCount > MAX_UNPACKED_BYTES)
      throw new Refusal('file_unpacks_too_far');
  }
}
