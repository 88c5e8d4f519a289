import { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';
import { openScratchFile } from '../scratchFile.js';
import { encodeCentralHeader, encodeEndRecords, encodeLocalHeader } from './zipRecords.js';

const HEADERS_PER_WRITE = 100;

async function* generateZipChunks(files) {
  const directoryFile = await openScratchFile();
  try {
    const pendingHeaders = [];
    let entryCount = 0;
    let offset = 0;

    for await (const { name, modifiedAt, content } of files) {
      const entry = { name: Buffer.from(name), modifiedAt, size: content.length, checksum: crc32(content), offset };
      const localHeader = encodeLocalHeader(entry);
      yield localHeader;
      yield content;

      entryCount += 1;
      offset += localHeader.length + content.length;
      pendingHeaders.push(encodeCentralHeader(entry));
      if (pendingHeaders.length === HEADERS_PER_WRITE) {
        await directoryFile.appendFile(Buffer.concat(pendingHeaders.splice(0)));
      }
    }

    await directoryFile.appendFile(Buffer.concat(pendingHeaders));
    const { size: directorySize } = await directoryFile.stat();
    yield* directoryFile.createReadStream({ start: 0 });
    yield encodeEndRecords({ entryCount, directorySize, directoryOffset: offset });
  } finally {
    await directoryFile.close();
  }
}

/**
 * Streams `{ name, modifiedAt, content }` files as an uncompressed zip, with its central directory in a scratch file.
 * The libraries fail at 100,000 entries: yazl takes quadratic time, zip-stream buffers the whole directory, and
 * client-zip declares only 65,535 entries in an archive under 4 GB.
 */
export const createZipStream = (files) => Readable.from(generateZipChunks(files), { objectMode: false });
