export const SHARE_FOLDER = 'cache/share';

const MARK = 'INSERT OR REPLACE INTO trash (path, isReserved) SELECT value, ? FROM json_each(?)';

/**
 * Keeps files and rows in step across a crash. A path is listed in the transaction that stops using it, and its file
 * or folder goes afterwards.
 */
export function createTrash({ database, device: { files } }) {
  async function removeListed(condition, params) {
    const removed = [];
    for (const { path } of await database.all(`SELECT path FROM trash WHERE ${condition}`, params)) {
      await files.remove(path);
      removed.push(path);
    }
    if (removed.length > 0) await release(database, removed);
  }

  const add = (tx, paths) => tx.run(MARK, [false, JSON.stringify(paths)]);

  const release = (tx, paths) =>
    tx.run('DELETE FROM trash WHERE path IN (SELECT value FROM json_each(?))', [JSON.stringify(paths)]);

  return {
    add,

    /** An erasure also takes the PDFs and backups that were staged for the share sheet. */
    addCachedCopies: (tx) => add(tx, [SHARE_FOLDER]),

    /** Lists paths about to be written. Unless a transaction releases them, the next start removes them. */
    reserve: (paths) => database.run(MARK, [true, JSON.stringify(paths)]),
    release,

    /** Gives up reserved paths now. Never fails: the next start removes whatever is left. */
    abandon: (paths) =>
      removeListed('path IN (SELECT value FROM json_each(?))', [JSON.stringify(paths)]).catch(() => {}),

    /** Never fails: the rows are already committed, and what stays listed goes at the next try. */
    empty: () => removeListed('isReserved = 0').catch(() => {}),
    emptyAtStart: () => removeListed('1'),

    /** The files in a folder that are none of `kept`. */
    strays: async (folder, kept) => (await files.list(folder)).filter((path) => !kept.includes(path)),
  };
}
