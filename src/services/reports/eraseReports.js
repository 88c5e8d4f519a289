import { reportFolder } from './reportFiles.js';

/** Deletes reports' rows and lists their folders as trash, which the caller empties after the commit. */
export async function eraseReports({ tx, trash }, reports) {
  const ids = reports.map(({ id }) => id);
  await trash.add(tx, ids.map(reportFolder));
  await tx.run('DELETE FROM reports WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
}
