import ArchiveError from '../ArchiveError.js';

const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
// In the order in which the field stores them.
const ZIP64_PROPERTIES = ['size', 'packedSize', 'offset'];

/** Returns `entry` with the values of its Zip64 extra field, which streaming zip writers use for files of any size. */
export async function applyZip64Field(source, entry) {
  const properties = ZIP64_PROPERTIES.filter((property) => entry[property] === ZIP64_PLACEHOLDER);
  if (properties.length === 0) return entry;

  const extra = await source.read(entry.extraOffset, entry.extraLength);
  const view = new DataView(extra.buffer, extra.byteOffset, extra.length);
  const readUint64 = (offset) => view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
  // Each field is a 16-bit id and a 16-bit length, followed by its data.
  let fieldOffset = 0;
  while (fieldOffset + 4 + properties.length * 8 <= extra.length) {
    const dataOffset = fieldOffset + 4;
    if (view.getUint16(fieldOffset, true) === ZIP64_FIELD_ID) {
      const values = properties.map((property, index) => [property, readUint64(dataOffset + index * 8)]);
      return { ...entry, ...Object.fromEntries(values) };
    }
    fieldOffset = dataOffset + view.getUint16(fieldOffset + 2, true);
  }
  throw new ArchiveError('damaged');
}
