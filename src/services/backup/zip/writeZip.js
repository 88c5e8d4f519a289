import crc32 from 'crc-32';
import { deflateSync, strToU8 } from 'fflate';
import {
  DEFLATED,
  ZIP64_ENTRY_COUNT,
  STORED,
  directoryEnd,
  directoryEntry,
  localHeader,
  zip64End,
  zip64Locator,
} from './records.js';

const CHUNK_BYTES = 256 * 1024;
const UTF8_NAMES = 0x0800;
// Marked as made on Unix, since unzip reads the names of an MS-DOS archive in an old code page.
const MADE_ON_UNIX = 0x032d;
const READABLE_FILE = 0o100644 * 0x10000;

const dosStampOf = (date) => ({
  time: (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1),
  date: (Math.max(0, date.getFullYear() - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate(),
});

/** Hands `fill` a file that gathers small pieces, since each write is a native call. Answers the file's size. */
async function writeFile(files, path, fill) {
  const writer = await files.openWriter(path);
  const buffer = new Uint8Array(CHUNK_BYTES);
  let used = 0;

  async function flush() {
    if (used) await writer.write(buffer.slice(0, used));
    used = 0;
  }

  const file = {
    size: 0,
    async append(...pieces) {
      for (const piece of pieces) {
        file.size += piece.length;
        if (used + piece.length > CHUNK_BYTES) await flush();
        if (piece.length > CHUNK_BYTES) {
          await writer.write(piece);
        } else {
          buffer.set(piece, used);
          used += piece.length;
        }
      }
    },
  };

  try {
    await fill(file);
    await flush();
    return file.size;
  } finally {
    await writer.close();
  }
}

async function appendFile(files, path, target) {
  const reader = await files.openReader(await files.uriOf(path));
  try {
    for (let at = 0; at < reader.size; at += CHUNK_BYTES) {
      await target.append(await reader.read(at, Math.min(CHUNK_BYTES, reader.size - at)));
    }
  } finally {
    await reader.close();
  }
}

function endRecords({ entries, directoryOffset, directorySize }) {
  const totals = (count) => ({ entries: count, entriesOnDisk: count, directoryOffset, directorySize });
  if (entries < ZIP64_ENTRY_COUNT) return [directoryEnd.encode(totals(entries))];
  return [
    zip64End.encode({ ...totals(entries), remainingLength: 44, versionMadeBy: MADE_ON_UNIX, versionNeeded: 45 }),
    zip64Locator.encode({ offset: directoryOffset + directorySize, disks: 1 }),
    directoryEnd.encode(totals(ZIP64_ENTRY_COUNT)),
  ];
}

/**
 * Writes a zip of under 4 GiB, one entry at a time, and returns its size. `fill` receives `{ add, size }`; `add` returns
 * the new directory entry. The directory is buffered in a temporary file, so memory use is independent of its length.
 */
export function writeZip({ files, path, modifiedAt }, fill) {
  const directoryPath = `${path}.directory`;
  const common = {
    versionMadeBy: MADE_ON_UNIX,
    versionNeeded: 20,
    flags: UTF8_NAMES,
    externalAttributes: READABLE_FILE,
    ...dosStampOf(modifiedAt),
  };

  return writeFile(files, path, async (archive) => {
    let entries = 0;
    const directorySize = await writeFile(files, directoryPath, (directory) =>
      fill({
        size: () => archive.size + directory.size,
        async add(name, bytes, { compress = false } = {}) {
          const nameBytes = strToU8(name.normalize('NFC'));
          const packed = compress ? deflateSync(bytes, { level: 1 }) : bytes;
          const entry = {
            ...common,
            method: compress ? DEFLATED : STORED,
            checksum: crc32.buf(bytes) >>> 0,
            packedSize: packed.length,
            size: bytes.length,
            nameLength: nameBytes.length,
            offset: archive.size,
          };
          await archive.append(localHeader.encode(entry), nameBytes, packed);
          await directory.append(directoryEntry.encode(entry), nameBytes);
          entries += 1;
          return entry;
        },
      }),
    );
    const directoryOffset = archive.size;
    await appendFile(files, directoryPath, archive);
    await archive.append(...endRecords({ entries, directoryOffset, directorySize }));
    await files.remove(directoryPath);
  });
}
