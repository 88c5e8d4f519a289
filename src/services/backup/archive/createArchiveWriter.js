import { strToU8 } from 'fflate';
import AppError from '../../../helpers/AppError.js';
import {
  BACKUP_FORMAT,
  filesOf,
  KINDS,
  MANIFEST_NAME,
  MOST_FILE_BYTES,
  MOST_JSON_BYTES,
  pageName,
  RECORDS_A_PAGE,
} from './layout.js';

const PAGE_LETTERS = 256 * 1024;

/** Puts records, and the files that they name, into a zip that is being written. */
export function createArchiveWriter(zip, files) {
  const pages = Object.fromEntries(KINDS.map((kind) => [kind, 0]));
  const waiting = {};
  let lostFiles = 0;

  // Better no backup than one that a restore would refuse.
  function addEntry(name, bytes, mostBytes, options) {
    if (bytes.length > mostBytes) throw new AppError('backup.errors.itemTooLarge');
    return zip.add(name, bytes, options);
  }

  const addJson = (name, json) => addEntry(name, strToU8(json), MOST_JSON_BYTES, { compress: true });

  // One file that the phone has lost must not keep everything else from being saved.
  async function readIfThere(path) {
    try {
      return await files.read(path);
    } catch (error) {
      if (await files.exists(path)) throw error;
      return null;
    }
  }

  async function withFilesAdded(kind, record) {
    const lost = [];
    for (const { path, name } of filesOf(kind, record)) {
      const bytes = await readIfThere(path);
      if (bytes) await addEntry(name, bytes, MOST_FILE_BYTES);
      else lost.push(path);
    }
    lostFiles += lost.length;
    return JSON.stringify(lost.length > 0 ? { ...record, lostFiles: lost } : record);
  }

  async function endPage(kind) {
    await addJson(pageName(kind, pages[kind]), `[${waiting[kind].records.join(',\n')}]`);
    pages[kind] += 1;
    delete waiting[kind];
  }

  return {
    async add(kind, record) {
      const json = await withFilesAdded(kind, record);
      const page = (waiting[kind] ??= { records: [], letters: 0 });
      page.records.push(json);
      page.letters += json.length;
      if (page.records.length === RECORDS_A_PAGE[kind] || page.letters >= PAGE_LETTERS) await endPage(kind);
    },

    /** Answers how many files were missing from the phone. */
    async finish(manifest) {
      for (const kind of Object.keys(waiting)) await endPage(kind);
      await addJson(MANIFEST_NAME, await withFilesAdded('manifest', { format: BACKUP_FORMAT, ...manifest, pages }));
      return lostFiles;
    },
  };
}
