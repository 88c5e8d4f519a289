import { reportFolder } from '../../reports/reportFiles.js';

/**
 * Writes the files of reports that the phone lacks, then their rows in one transaction. Until that commits, their
 * folders are listed as trash, so neither a failure nor a crash leaves half a report.
 */
export async function storeWithFiles({ database, trash }, reportIds, { writeFiles, writeRows }) {
  const folders = reportIds.map(reportFolder);
  await trash.reserve(folders);
  try {
    await writeFiles();
    await database.transaction(async (tx) => {
      await writeRows(tx);
      await trash.release(tx, folders);
    });
  } catch (error) {
    await trash.abandon(folders);
    throw error;
  }
}
