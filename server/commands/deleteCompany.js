import { OperatorError } from '../OperatorError.js';
import { describeCompany, findCompany } from './findCompany.js';
import { runCommand } from './runCommand.js';
import { withStorage } from './withStorage.js';

await runCommand(async (words) => {
  const [wanted, ...extra] = words.filter((word) => word !== '--yes');
  if (!wanted || extra.length > 0) throw new OperatorError('Usage: npm run company:delete -- ID|VAT|"NAME" [--yes]');

  await withStorage(process.env, async ({ database, services }) => {
    const company = await findCompany(database, wanted);
    const where = { companyId: company.id };
    const [reports, tasks, technicians] = await Promise.all(
      [database.Report, database.Task, database.Technician].map((model) => model.count({ where })),
    );
    console.log(`${describeCompany(company)}\nReports: ${reports}, tasks: ${tasks}, technicians: ${technicians}`);
    if (!words.includes('--yes'))
      throw new OperatorError('Nothing was deleted. Add --yes to delete all of it for good.');

    // With the wrong folder, the rows would go and the files would stay.
    await services.files.checkWritable().catch((cause) => {
      throw new OperatorError("Nothing was deleted: FILES_DIR is not the server's folder, or is not writable.", {
        cause,
      });
    });
    await services.erasure.eraseCompany(company.id);
    console.log('Deleted, with all its files.');
  });
});
