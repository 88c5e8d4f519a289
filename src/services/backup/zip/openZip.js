import crc32 from 'crc-32';
import { Inflate } from 'fflate';
import { damagedArchive, oversizedArchive } from '../refusals.js';
import { readDirectory } from './readDirectory.js';
import { DEFLATED, STORED, localHeader } from './records.js';

const LARGEST_ARCHIVE = 0xffffffff;
const INFLATE_STEP = 16 * 1024;

/** In steps, so that an entry that lies about its size overflows `bytes` long before it fills memory. */
function inflate(packed, size) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP) {
      inflater.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
    }
  } catch (error) {
    throw damagedArchive(error);
  }
  return bytes.subarray(0, filled);
}

/**
 * Opens the zip behind one of `device.files`' readers, telling `onName` each entry's name.
 * `read(name, mostBytes)` answers an entry's bytes, checked against its size and checksum.
 */
export async function openZip(reader, onName) {
  if (reader.size > LARGEST_ARCHIVE) throw oversizedArchive();
  const source = {
    size: reader.size,
    async read(offset, length) {
      if (length < 0 || offset + length > reader.size) throw damagedArchive();
      return length ? reader.read(offset, length) : new Uint8Array(0);
    },
  };
  const find = await readDirectory(source, onName);

  async function read(name, mostBytes) {
    const entry = await find(name);
    if (!entry || ![STORED, DEFLATED].includes(entry.method)) throw damagedArchive();
    const header = localHeader.decode(await source.read(entry.offset, localHeader.length));
    if (!header || entry.offset + entry.packedSize > source.size) throw damagedArchive();
    if (Math.max(entry.size, entry.packedSize) > mostBytes) throw oversizedArchive();

    const start = entry.offset + localHeader.length + header.nameLength + header.extraLength;
    const packed = await source.read(start, entry.packedSize);
    const bytes = entry.method === DEFLATED ? inflate(packed, entry.size) : packed;
    if (bytes.length !== entry.size || crc32.buf(bytes) >>> 0 !== entry.checksum) throw damagedArchive();
    return bytes;
  }

  return { read };
}
