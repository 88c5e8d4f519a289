import crc32 from 'crc-32';
import { Inflate } from 'fflate';
import ArchiveError from '../ArchiveError.js';
import { applyZip64Field } from './applyZip64Field.js';
import { readDirectory } from './readDirectory.js';
import { DEFLATED, STORED, localHeader } from './records.js';

const MAX_ARCHIVE_BYTES = 0xffffffff;
const INFLATE_CHUNK_BYTES = 16 * 1024;
const ENCRYPTED_FLAG = 0x0001;

/** Inflates in chunks, so that data longer than the declared `size` overflows `bytes` before it can exhaust memory. */
function inflateData(compressed, size) {
  const bytes = new Uint8Array(size);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let start = 0; start < compressed.length; start += INFLATE_CHUNK_BYTES) {
      const end = start + INFLATE_CHUNK_BYTES;
      inflater.push(compressed.subarray(start, end), end >= compressed.length);
    }
  } catch (error) {
    throw new ArchiveError('damaged', error);
  }
  return bytes.subarray(0, length);
}

/** Opens the zip behind a reader of `device.files`. Disable `verifyChecksums` only for a file that was just verified. */
export async function openZip(reader, { verifyChecksums = true } = {}) {
  if (reader.size > MAX_ARCHIVE_BYTES) throw new ArchiveError('oversized');
  const source = {
    size: reader.size,
    async read(offset, length) {
      if (length < 0 || offset + length > reader.size) throw new ArchiveError('damaged');
      return length ? reader.read(offset, length) : new Uint8Array(0);
    },
  };
  const { createIndex } = await readDirectory(source);

  /** Returns the content of a directory entry, verified against its size and CRC-32. */
  async function readContent(directoryEntry, maxBytes) {
    const { flags, method, offset, packedSize, size, checksum } = await applyZip64Field(source, directoryEntry);
    if (flags & ENCRYPTED_FLAG || ![STORED, DEFLATED].includes(method)) throw new ArchiveError('unsupported');
    const header = localHeader.decode(await source.read(offset, localHeader.length));
    if (!header || offset + packedSize > source.size) throw new ArchiveError('damaged');
    if (Math.max(size, packedSize) > maxBytes) throw new ArchiveError('oversized');

    const data = await source.read(offset + localHeader.length + header.nameLength + header.extraLength, packedSize);
    const bytes = method === DEFLATED ? inflateData(data, size) : data;
    if (bytes.length !== size) throw new ArchiveError('damaged');
    if (verifyChecksums && crc32.buf(bytes) >>> 0 !== checksum) throw new ArchiveError('damaged');
    return bytes;
  }

  return { createIndex, readContent };
}
