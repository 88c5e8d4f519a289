import crc32 from 'crc-32';
import { strFromU8 } from 'fflate';
import { damagedArchive, foreignArchive, oversizedArchive } from '../refusals.js';
import { directoryEnd, directoryEntry, localHeader, zip64End, zip64Locator } from './records.js';

const LONGEST_COMMENT = 0xffff;
const LONGEST_NAME = 1024;
const WINDOW_BYTES = 64 * 1024;
export const MOST_ENTRIES = 1_000_000;

const leavesItsFolder = (name) => /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i.test(name);

async function readTotals(source) {
  const tailLength = Math.min(source.size, zip64Locator.length + directoryEnd.length + LONGEST_COMMENT);
  const tail = await source.read(source.size - tailLength, tailLength);
  for (let at = tail.length - directoryEnd.length; at >= 0; at -= 1) {
    const end = directoryEnd.decode(tail, at);
    if (!end || at + directoryEnd.length + end.commentLength !== tail.length) continue;
    const locator = zip64Locator.decode(tail, at - zip64Locator.length);
    const totals = locator ? zip64End.decode(await source.read(locator.offset, zip64End.length)) : end;
    if (totals) return totals;
  }
  // A zip that has lost its end was cut short; anything else was never one.
  const head = await source.read(0, Math.min(source.size, localHeader.length));
  throw localHeader.decode(head) ? damagedArchive() : foreignArchive();
}

function createEntryReader(source) {
  let window = { start: 0, bytes: new Uint8Array(0) };

  return async function entryAt(position) {
    const needed = Math.min(source.size, position + directoryEntry.length + LONGEST_NAME);
    if (position < window.start || needed > window.start + window.bytes.length) {
      window = { start: position, bytes: await source.read(position, Math.min(WINDOW_BYTES, source.size - position)) };
    }
    const entry = directoryEntry.decode(window.bytes, position - window.start);
    if (!entry || entry.nameLength > LONGEST_NAME) throw damagedArchive();
    const nameAt = position - window.start + directoryEntry.length;
    // A Mac that unpacks and packs an archive again splits the accents from their letters.
    entry.name = strFromU8(window.bytes.subarray(nameAt, nameAt + entry.nameLength)).normalize('NFC');
    entry.next = position + directoryEntry.length + entry.nameLength + entry.extraLength + entry.commentLength;
    return entry;
  };
}

/**
 * Walks a zip's directory, telling `onName` each name, and answers `find(name)` → entry or null.
 * Names stay on disk: memory holds only a table of their hashes, 16 bytes an entry.
 */
export async function readDirectory(source, onName) {
  const { entries, directoryOffset, directorySize } = await readTotals(source);
  if (entries * directoryEntry.length > directorySize || directoryOffset + directorySize > source.size) {
    throw damagedArchive();
  }
  if (entries > MOST_ENTRIES) throw oversizedArchive();

  const entryAt = createEntryReader(source);
  const slots = entries * 2 + 1;
  const hashes = new Uint32Array(slots);
  const positions = new Uint32Array(slots);

  async function probe(name) {
    const hash = crc32.str(name) >>> 0;
    let slot = hash % slots;
    for (; positions[slot]; slot = (slot + 1) % slots) {
      const entry = hashes[slot] === hash && (await entryAt(positions[slot]));
      if (entry?.name === name) return { entry };
    }
    return { entry: null, slot, hash };
  }

  let position = directoryOffset;
  for (let count = 0; count < entries; count += 1) {
    const { name, next } = await entryAt(position);
    const { entry: namesake, slot, hash } = await probe(name);
    if (namesake || leavesItsFolder(name)) throw damagedArchive();
    hashes[slot] = hash;
    positions[slot] = position;
    onName(name);
    position = next;
  }
  if (position !== directoryOffset + directorySize) throw damagedArchive();

  return async (name) => (await probe(name.normalize('NFC'))).entry;
}
