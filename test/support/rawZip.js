import crc32 from 'crc-32';
import { directoryEnd, directoryEntry, localHeader } from '../../src/services/backup/zip/records.js';

const ZIP64_PLACEHOLDER = 0xffffffff;

function encodeZip64Field({ size, packedSize, offset }) {
  const values = BigUint64Array.from([size, packedSize, offset], BigInt);
  return Buffer.concat([Buffer.from([1, 0, values.byteLength, 0]), Buffer.from(values.buffer)]);
}

/**
 * Builds a zip that a library would not. Each of `entries` is `{ name, data }`, plus any header fields to override.
 * `data` is written as is. With `zip64`, sizes and offsets go into extra fields.
 */
export function buildRawZip(entries, { zip64 = false } = {}) {
  const contentChunks = [];
  const directoryChunks = [];
  let offset = 0;
  for (const { name, data, ...overrides } of entries) {
    const nameBytes = Buffer.from(name);
    const header = {
      checksum: crc32.buf(data) >>> 0,
      size: data.length,
      packedSize: data.length,
      nameLength: nameBytes.length,
      offset,
      ...overrides,
    };
    contentChunks.push(localHeader.encode(header), nameBytes, data);
    offset += localHeader.length + nameBytes.length + data.length;

    const extra = zip64 ? encodeZip64Field(header) : Buffer.alloc(0);
    const placeholders = zip64 && { size: ZIP64_PLACEHOLDER, packedSize: ZIP64_PLACEHOLDER, offset: ZIP64_PLACEHOLDER };
    const directoryHeader = { ...header, ...placeholders, extraLength: extra.length };
    directoryChunks.push(directoryEntry.encode(directoryHeader), nameBytes, extra);
  }
  const directory = Buffer.concat(directoryChunks);
  const end = directoryEnd.encode({
    entries: entries.length,
    directoryOffset: offset,
    directorySize: directory.length,
  });
  return Buffer.concat([...contentChunks, directory, end]);
}

/** Converts fflate's `{ name: bytes }` to the entries of `buildRawZip`. */
export const toRawEntries = (files) => Object.entries(files).map(([name, data]) => ({ name, data }));
