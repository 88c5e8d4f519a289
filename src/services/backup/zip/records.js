// The zip container's records. fflate compresses, but its own container code does not fit a backup: its writer keeps
// every entry in memory until the end, and its reader checks no checksum and guesses where a stored file ends.

export const STORED = 0;
export const DEFLATED = 8;
export const ZIP64_ENTRY_COUNT = 0xffff;

/** A signature followed by little-endian numbers, given as `{ field: width in bytes }`. */
function record(signature, fields) {
  const layout = Object.entries({ signature: 4, ...fields });
  const length = layout.reduce((sum, [, width]) => sum + width, 0);

  function encode(values) {
    const bytes = new Uint8Array(length);
    let at = 0;
    for (const [field, width] of layout) {
      let rest = field === 'signature' ? signature : (values[field] ?? 0);
      for (const end = at + width; at < end; at += 1, rest = Math.floor(rest / 256)) bytes[at] = rest % 256;
    }
    return bytes;
  }

  /** Null when this record does not start at `start`. */
  function decode(bytes, start = 0) {
    if (start < 0 || start + length > bytes.length) return null;
    const values = {};
    let at = start;
    for (const [field, width] of layout) {
      let value = 0;
      for (let place = width - 1; place >= 0; place -= 1) value = value * 256 + bytes[at + place];
      if (at === start && value !== signature) return null;
      values[field] = value;
      at += width;
    }
    return values;
  }

  return { length, encode, decode };
}

const ENTRY_FIELDS = {
  versionNeeded: 2,
  flags: 2,
  method: 2,
  time: 2,
  date: 2,
  checksum: 4,
  packedSize: 4,
  size: 4,
  nameLength: 2,
  extraLength: 2,
};

export const localHeader = record(0x04034b50, ENTRY_FIELDS);

export const directoryEntry = record(0x02014b50, {
  versionMadeBy: 2,
  ...ENTRY_FIELDS,
  commentLength: 2,
  disk: 2,
  internalAttributes: 2,
  externalAttributes: 4,
  offset: 4,
});

export const directoryEnd = record(0x06054b50, {
  disk: 2,
  directoryDisk: 2,
  entriesOnDisk: 2,
  entries: 2,
  directorySize: 4,
  directoryOffset: 4,
  commentLength: 2,
});

export const zip64End = record(0x06064b50, {
  remainingLength: 8,
  versionMadeBy: 2,
  versionNeeded: 2,
  disk: 4,
  directoryDisk: 4,
  entriesOnDisk: 8,
  entries: 8,
  directorySize: 8,
  directoryOffset: 8,
});

export const zip64Locator = record(0x07064b50, { disk: 4, offset: 8, disks: 4 });
