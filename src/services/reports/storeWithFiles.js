import { reportFolder } from './reportFiles.js';

/**
 * Writes the files of new reports, then their rows in one transaction. Until the commit their directories are reserved
 * in the trash, so neither a failure nor a crash leaves a partial report.
 */
export async function storeWithFiles({ database, trash }, reportIds, { writeFiles, writeRows }) {
  const directories = reportIds.map(reportFolder);
  await trash.reserve(directories);
  try {
    const writeFilesResult = await writeFiles();
    await database.transaction(async (tx) => {
      await writeRows(tx, writeFilesResult);
      await trash.release(tx, directories);
    });
  } catch (error) {
    await trash.abandon(directories);
    throw error;
  }
}
