import { deleteJournalEntries } from './fileJournal.js';

export const SHARE_FOLDER = 'cache/share';

const MARK = 'INSERT OR REPLACE INTO trash (path, isReserved) SELECT value, ? FROM json_each(?)';

// '0' is the character after '/', so the range selects the paths below a directory by index.
const DELETE_ENTRIES = `
  DELETE FROM trash WHERE path IN (
    SELECT value FROM json_each(?1)
    UNION ALL
    SELECT entry.path FROM json_each(?1) AS released CROSS JOIN trash AS entry
    WHERE entry.path > released.value || '/' AND entry.path < released.value || '0')`;

/**
 * Keeps files and rows in step across a crash. A path is listed in the transaction that stops using it, and its file
 * or folder goes afterwards.
 */
export function createTrash({ database, device: { files } }) {
  async function removeEntries(condition, params) {
    const paths = (await database.all(`SELECT path FROM trash WHERE ${condition}`, params)).map(({ path }) => path);
    for (const path of paths) await files.remove(path);
    if (paths.length > 0) await release(database, paths);
  }

  async function add(tx, paths) {
    await deleteJournalEntries(tx, paths);
    await tx.run(MARK, [false, JSON.stringify(paths)]);
  }

  /** Deletes the entries for `paths` and for anything below them, so that a stale entry cannot delete a live file. */
  const release = (tx, paths) => tx.run(DELETE_ENTRIES, [JSON.stringify(paths)]);

  return {
    add,

    /** An erasure also takes the PDFs and backups that were staged for the share sheet. */
    addCachedCopies: (tx) => add(tx, [SHARE_FOLDER]),

    /** Lists paths about to be written. Unless a transaction releases them, the next start removes them. */
    reserve: (paths) => database.runWithoutNotifying(MARK, [true, JSON.stringify(paths)]),
    release,

    /** Gives up reserved paths now. Never fails: the next start removes whatever is left. */
    abandon: (paths) =>
      removeEntries('path IN (SELECT value FROM json_each(?))', [JSON.stringify(paths)]).catch(() => {}),

    /** Never fails: the rows are already committed, and what stays listed goes at the next try. */
    empty: () => removeEntries('isReserved = 0').catch(() => {}),
    emptyAtStart: () => removeEntries('1'),

    /** Returns the paths of the files in `directory` that are not in `referencedPaths`. */
    findOrphans: async (directory, referencedPaths) =>
      (await files.list(directory)).filter((path) => !referencedPaths.includes(path)),
  };
}
