import { strFromU8 } from 'fflate';
import ArchiveError from '../ArchiveError.js';
import { createOffsetIndex } from './createOffsetIndex.js';
import { directoryEnd, directoryEntry, localHeader, zip64End, zip64Locator } from './records.js';

const MAX_COMMENT_BYTES = 0xffff;
const MAX_NAME_BYTES = 1024;
const MAX_ENTRY_COUNT = 1_000_000;
const BUFFER_BYTES = 64 * 1024;

async function readEndRecord(source) {
  const tailLength = Math.min(source.size, zip64Locator.length + directoryEnd.length + MAX_COMMENT_BYTES);
  const tail = await source.read(source.size - tailLength, tailLength);
  for (let offset = tail.length - directoryEnd.length; offset >= 0; offset -= 1) {
    const plainRecord = directoryEnd.decode(tail, offset);
    if (!plainRecord || offset + directoryEnd.length + plainRecord.commentLength > tail.length) continue;
    const locator = zip64Locator.decode(tail, offset - zip64Locator.length);
    const endRecord = locator ? zip64End.decode(await source.read(locator.offset, zip64End.length)) : plainRecord;
    if (endRecord) return endRecord;
  }
  // A file that starts like a zip is a truncated one.
  const head = await source.read(0, Math.min(source.size, localHeader.length));
  throw new ArchiveError(localHeader.decode(head) ? 'damaged' : 'foreign');
}

// macOS writes decomposed accents, and Windows PowerShell writes backslashes.
const normalizeName = (name) => name.normalize('NFC').replaceAll('\\', '/');

function createEntryReader(source) {
  let buffer = new Uint8Array(0);
  let bufferOffset = 0;

  return async function readEntry(offset) {
    const requiredEnd = Math.min(source.size, offset + directoryEntry.length + MAX_NAME_BYTES);
    if (offset < bufferOffset || requiredEnd > bufferOffset + buffer.length) {
      buffer = await source.read(offset, Math.min(BUFFER_BYTES, source.size - offset));
      bufferOffset = offset;
    }
    const entry = directoryEntry.decode(buffer, offset - bufferOffset);
    if (!entry || entry.nameLength > MAX_NAME_BYTES) throw new ArchiveError('damaged');
    const nameStart = offset - bufferOffset + directoryEntry.length;
    entry.name = normalizeName(strFromU8(buffer.subarray(nameStart, nameStart + entry.nameLength)));
    entry.extraOffset = offset + directoryEntry.length + entry.nameLength;
    return entry;
  };
}

/** Opens a zip's central directory. Its entries stay on disk, and are looked up through an index. */
export async function readDirectory(source) {
  const { entries: entryCount, directoryOffset, directorySize } = await readEndRecord(source);
  if (entryCount * directoryEntry.length > directorySize || directoryOffset + directorySize > source.size) {
    throw new ArchiveError('damaged');
  }
  if (entryCount > MAX_ENTRY_COUNT) throw new ArchiveError('oversized');
  const readEntry = createEntryReader(source);

  /** Passes each entry to `onEntry` and indexes it by `getKey(entry)`, unless that is null. Returns `findEntries(key)`. */
  async function createIndex(getKey, onEntry) {
    const index = createOffsetIndex(entryCount);
    let offset = directoryOffset;
    for (let entryIndex = 0; entryIndex < entryCount; entryIndex += 1) {
      const entry = await readEntry(offset);
      onEntry?.(entry);
      const key = getKey(entry);
      if (key !== null) index.add(key, offset);
      offset = entry.extraOffset + entry.extraLength + entry.commentLength;
    }
    if (offset !== directoryOffset + directorySize) throw new ArchiveError('damaged');

    return async function findEntries(key) {
      const entries = [];
      for (const candidateOffset of index.findCandidates(key)) entries.push(await readEntry(candidateOffset));
      return entries.filter((entry) => getKey(entry) === key);
    };
  }

  return { createIndex };
}
