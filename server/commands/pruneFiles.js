import { OperatorError } from '../OperatorError.js';
import { runCommand } from './runCommand.js';
import { withStorage } from './withStorage.js';

await runCommand(async (args) => {
  if (args.some((arg) => arg !== '--yes')) throw new OperatorError('Usage: npm run files:prune -- [--yes]');

  await withStorage(process.env, async ({ database, services: { files, sweeper } }) => {
    // With an empty or wrong database, every file would be an orphan.
    if ((await database.Company.count()) === 0) {
      throw new OperatorError('Nothing was deleted: the database has no company. Check DATABASE_URL.');
    }
    await files.checkWritable().catch((cause) => {
      throw new OperatorError("Nothing was deleted: FILES_DIR is not the server's directory.", { cause });
    });

    const fileKeys = await sweeper.findOrphanKeys();
    for (const fileKey of fileKeys) console.log(files.pdfPath({ fileKey }));
    console.log(`Uploads without a report: ${fileKeys.length}. Stored reports: ${await database.Report.count()}.`);
    if (fileKeys.length === 0) return;
    if (!args.includes('--yes'))
      throw new OperatorError('Nothing was deleted. Add --yes to delete them, with their photos.');

    for (const fileKey of fileKeys) await files.abandon(fileKey);
    console.log('Deleted, with their photos.');
  });
});
