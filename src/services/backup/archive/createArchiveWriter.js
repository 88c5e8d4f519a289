import { strToU8 } from 'fflate';
import AppError from '../../../helpers/AppError.js';
import {
  BACKUP_FORMAT,
  KINDS,
  listFiles,
  MANIFEST_NAME,
  MAX_FILE_BYTES,
  MAX_JSON_BYTES,
  MAX_PAGE_RECORDS,
  pageName,
} from './layout.js';

const TARGET_PAGE_LENGTH = 256 * 1024;

/** Adds records, and the files that they reference, to a zip that is being written. */
export function createArchiveWriter(zip, files) {
  const pageCounts = Object.fromEntries(KINDS.map((kind) => [kind, 0]));
  const openPages = {};
  let missingFileCount = 0;

  // Failing now is better than writing a backup that a restore would refuse.
  function addEntry(name, bytes, maxBytes, options) {
    if (bytes.length > maxBytes) throw new AppError('backup.errors.itemTooLarge');
    return zip.add(name, bytes, options);
  }

  const addJson = (name, json) => addEntry(name, strToU8(json), MAX_JSON_BYTES, { compress: true });

  // One file that is missing from the phone must not prevent the backup of everything else.
  async function readFileIfExists(path) {
    try {
      return await files.read(path);
    } catch (error) {
      if (await files.exists(path)) throw error;
      return null;
    }
  }

  /** Returns the file's digest, or null if it is missing from the phone or is one of `damagedPaths`. */
  async function addFile({ path, name }, damagedPaths) {
    const bytes = damagedPaths.includes(path) ? null : await readFileIfExists(path);
    if (!bytes) {
      missingFileCount += 1;
      return null;
    }
    const { size, checksum } = await addEntry(name, bytes, MAX_FILE_BYTES);
    return { size, checksum };
  }

  /** Adds the files of `record`. Returns its JSON, with their digests by path. */
  async function addRecordFiles(kind, record, damagedPaths = []) {
    const digests = [];
    for (const file of listFiles(kind, record)) digests.push([file.path, await addFile(file, damagedPaths)]);
    return JSON.stringify(digests.length > 0 ? { ...record, digests: Object.fromEntries(digests) } : record);
  }

  async function flushPage(kind) {
    await addJson(pageName(kind, pageCounts[kind]), `[${openPages[kind].records.join(',\n')}]`);
    pageCounts[kind] += 1;
    delete openPages[kind];
  }

  return {
    async add(kind, record, { damagedPaths } = {}) {
      const json = await addRecordFiles(kind, record, damagedPaths);
      const page = (openPages[kind] ??= { records: [], length: 0 });
      page.records.push(json);
      page.length += json.length;
      if (page.records.length === MAX_PAGE_RECORDS[kind] || page.length >= TARGET_PAGE_LENGTH) await flushPage(kind);
    },

    /** Writes the open pages and the manifest. Returns the number of files that were missing from the phone. */
    async finish(manifestFields) {
      for (const kind of Object.keys(openPages)) await flushPage(kind);
      const manifest = { format: BACKUP_FORMAT, ...manifestFields, pages: pageCounts };
      await addJson(MANIFEST_NAME, await addRecordFiles('manifest', manifest));
      return missingFileCount;
    },
  };
}
