import { strFromU8 } from 'fflate';
import ArchiveError from '../ArchiveError.js';
import { openZip } from '../zip/openZip.js';
import { BACKUP_FORMAT, MANIFEST_NAME, MAX_FILE_BYTES, MAX_JSON_BYTES, MAX_PAGE_RECORDS, pageName } from './layout.js';
import { manifestSchema } from './manifestSchema.js';

const UNSAFE_NAME = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** Runs `check` on untrusted archive content. Any error that it throws means that the archive is damaged. */
export function checkContent(check) {
  try {
    return check();
  } catch (error) {
    throw new ArchiveError('damaged', error);
  }
}

export const checkShape = (schema, value) =>
  checkContent(() => schema.validateSync(value, { strict: true, disableStackTrace: true }));

/** Returns `findEntries(name)`, relative to the manifest's directory: a repacked backup is usually in a subdirectory. */
async function createNameIndex(zip) {
  let rootDirectory = null;
  let containsZip = false;

  function inspectEntry({ name }) {
    if (UNSAFE_NAME.test(name)) throw new ArchiveError('damaged');
    containsZip ||= /Fieldslip-backup[^/]*\.zip$/.test(name);
    if (name !== MANIFEST_NAME && !name.endsWith(`/${MANIFEST_NAME}`)) return;
    if (rootDirectory !== null) throw new ArchiveError('nested');
    rootDirectory = name.slice(0, -MANIFEST_NAME.length);
  }

  const findEntries = await zip.createIndex(({ name }) => name, inspectEntry);
  if (rootDirectory === null) throw new ArchiveError(containsZip ? 'nested' : 'foreign');
  return (name) => findEntries(rootDirectory + name.normalize('NFC'));
}

async function openArchive(zip) {
  const findByName = await createNameIndex(zip);
  let findPdfsByChecksum;

  async function readJson(name) {
    const entries = await findByName(name);
    if (entries.length !== 1) throw new ArchiveError('damaged');
    const bytes = await zip.readContent(entries[0], MAX_JSON_BYTES);
    return checkContent(() => JSON.parse(strFromU8(bytes)));
  }

  async function readMatchingEntry(entries, { size, checksum }) {
    for (const entry of entries.filter((candidate) => candidate.checksum === checksum)) {
      const bytes = await zip.readContent(entry, MAX_FILE_BYTES);
      if (bytes.length === size) return bytes;
    }
    return null;
  }

  // People rename and move the PDFs, and Windows repacks their Greek names in a legacy code page.
  async function readMovedPdf(digest) {
    findPdfsByChecksum ??= await zip.createIndex(({ name, checksum }) => (/\.pdf$/i.test(name) ? `${checksum}` : null));
    return readMatchingEntry(await findPdfsByChecksum(`${digest.checksum}`), digest);
  }

  /** Returns the bytes that were backed up. For a PDF that was since removed or edited it returns null. */
  async function readFile({ name, digest, isPdf }) {
    if (!Number.isInteger(digest?.checksum)) throw new ArchiveError('damaged');
    const bytes = await readMatchingEntry(await findByName(name), digest);
    if (bytes) return bytes;
    if (isPdf) return readMovedPdf(digest);
    throw new ArchiveError('damaged');
  }

  const manifest = await readJson(MANIFEST_NAME);
  if (Number.isInteger(manifest?.format) && manifest.format > BACKUP_FORMAT) throw new ArchiveError('newer');
  checkShape(manifestSchema, manifest);

  async function forEachPage(kind, visitPage) {
    for (let pageIndex = 0; pageIndex < manifest.pages[kind]; pageIndex += 1) {
      const records = await readJson(pageName(kind, pageIndex));
      if (!Array.isArray(records) || records.length > MAX_PAGE_RECORDS[kind]) throw new ArchiveError('damaged');
      await visitPage(records);
    }
  }

  return { manifest, readFile, forEachPage };
}

/** Opens the backup at `path`, runs `work(archive)` and closes it. */
export async function readArchive({ files, path, verifyChecksums }, work) {
  const reader = await files.openReader(await files.uriOf(path));
  try {
    const zip = await openZip(reader, { verifyChecksums });
    return await work(await openArchive(zip));
  } finally {
    await reader.close();
  }
}
