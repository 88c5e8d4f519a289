// The records of an uncompressed zip archive, with the ZIP64 extensions for large offsets and entry counts.

const SIGNATURES = {
  localHeader: 0x04034b50,
  centralHeader: 0x02014b50,
  zip64End: 0x06064b50,
  zip64Locator: 0x07064b50,
  end: 0x06054b50,
};
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;
const ZIP64_VERSION = 45;
// With any other host system, some extractors decode names in a DOS code page.
const MADE_BY_UNIX = (3 << 8) | ZIP64_VERSION;
const UNIX_FILE_ATTRIBUTES = 0o100644 * 2 ** 16;
const UTF8_NAME_FLAG = 0x0800;
const ZIP64_EXTRA_FIELD_ID = 1;

/** Encodes `[byteCount, value]` pairs as little-endian unsigned integers. */
function encodeFields(fields) {
  const bytes = Buffer.alloc(fields.reduce((total, [byteCount]) => total + byteCount, 0));
  let offset = 0;
  for (const [byteCount, value] of fields) {
    bytes.writeUIntLE(value, offset, Math.min(byteCount, 6));
    offset += byteCount;
  }
  return bytes;
}

const toDosTime = (date) => (date.getHours() << 11) | (date.getMinutes() << 5);
const toDosDate = (date) => (((date.getFullYear() - 1980) & 0x7f) << 9) | ((date.getMonth() + 1) << 5) | date.getDate();

const listEntryFields = ({ name, modifiedAt, size, checksum }) => [
  [2, ZIP64_VERSION],
  [2, UTF8_NAME_FLAG],
  [2, 0], // compression method: stored
  [2, toDosTime(modifiedAt)],
  [2, toDosDate(modifiedAt)],
  [4, checksum],
  [4, size], // compressed size
  [4, size],
  [2, name.length],
];

export function encodeLocalHeader(entry) {
  const extraFieldLength = 0;
  const header = encodeFields([[4, SIGNATURES.localHeader], ...listEntryFields(entry), [2, extraFieldLength]]);
  return Buffer.concat([header, entry.name]);
}

const encodeZip64Offset = (offset) =>
  encodeFields([
    [2, ZIP64_EXTRA_FIELD_ID],
    [2, 8], // data length
    [8, offset],
  ]);

export function encodeCentralHeader(entry) {
  const extraField = entry.offset >= MAX_UINT32 ? encodeZip64Offset(entry.offset) : Buffer.alloc(0);
  const header = encodeFields([
    [4, SIGNATURES.centralHeader],
    [2, MADE_BY_UNIX],
    ...listEntryFields(entry),
    [2, extraField.length],
    [6, 0], // comment length, disk number and internal attributes
    [4, UNIX_FILE_ATTRIBUTES],
    [4, Math.min(entry.offset, MAX_UINT32)],
  ]);
  return Buffer.concat([header, entry.name, extraField]);
}

export function encodeEndRecords({ entryCount, directorySize, directoryOffset }) {
  const directoryEnd = directoryOffset + directorySize;
  const zip64Fields = [
    [4, SIGNATURES.zip64End],
    [8, 44], // length of the rest of this record
    [2, MADE_BY_UNIX],
    [2, ZIP64_VERSION],
    [8, 0], // disk numbers
    [8, entryCount], // on this disk
    [8, entryCount],
    [8, directorySize],
    [8, directoryOffset],
    [4, SIGNATURES.zip64Locator],
    [4, 0], // disk number
    [8, directoryEnd],
    [4, 1], // disk count
  ];
  const endFields = [
    [4, SIGNATURES.end],
    [4, 0], // disk numbers
    [2, Math.min(entryCount, MAX_UINT16)], // on this disk
    [2, Math.min(entryCount, MAX_UINT16)],
    [4, Math.min(directorySize, MAX_UINT32)],
    [4, Math.min(directoryOffset, MAX_UINT32)],
    [2, 0], // comment length
  ];
  const needsZip64 = entryCount >= MAX_UINT16 || directoryEnd >= MAX_UINT32;
  return encodeFields(needsZip64 ? [...zip64Fields, ...endFields] : endFields);
}
