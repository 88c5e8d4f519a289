// expo-file-system cannot sync a file to disk, so a power cut can lose or truncate a recent one, while SQLite's commits
// are durable. New images are therefore also stored in the database until the system has flushed them.

// Linux flushes written data after about 30 seconds by default.
const RETENTION_MS = 5 * 60 * 1000;

/** Whether the system has had the time to flush a file that was written at `writtenAtMs`. */
export const isFlushed = (device, writtenAtMs) => Math.abs(device.now().getTime() - writtenAtMs) > RETENTION_MS;

const deleteExpiredEntries = (tx, device) =>
  tx.run('DELETE FROM file_journal WHERE abs(? - writtenAtMs) > ?', [device.now().getTime(), RETENTION_MS]);

/** Copies the newly written files at `paths` into the journal. Null paths are ignored. */
export async function journalFiles(tx, device, paths) {
  await deleteExpiredEntries(tx, device);
  for (const path of paths.filter(Boolean)) {
    await tx.run('INSERT OR REPLACE INTO file_journal (path, writtenAtMs, bytes) VALUES (?, ?, ?)', [
      path,
      device.now().getTime(),
      await device.files.read(path),
    ]);
  }
}

/** Deletes the entries for `paths` and for anything below them, so that a deleted file is not written again. */
export const deleteJournalEntries = (tx, paths) =>
  tx.run(
    `DELETE FROM file_journal WHERE EXISTS (
       SELECT 1 FROM json_each(?) AS deleted WHERE instr(file_journal.path || '/', deleted.value || '/') = 1)`,
    [JSON.stringify(paths)],
  );

/** Rewrites each journaled file that is missing or differs from its entry. Runs at start-up. */
export async function replayJournal({ database, device }) {
  const { files } = device;
  for (const { path } of await database.all('SELECT path FROM file_journal')) {
    const hasContent = (await files.exists(path)) && (await files.size(path)) > 0;
    const differingEntry = await database.first('SELECT bytes FROM file_journal WHERE path = ? AND bytes IS NOT ?', [
      path,
      hasContent ? await files.read(path) : null,
    ]);
    if (!differingEntry) continue;
    await files.write(path, differingEntry.bytes);
    await database.run('UPDATE file_journal SET writtenAtMs = ? WHERE path = ?', [device.now().getTime(), path]);
  }
  await deleteExpiredEntries(database, device);
}
