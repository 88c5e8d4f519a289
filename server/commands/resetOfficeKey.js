import { OperatorError } from '../OperatorError.js';
import { describeCompany, findCompany } from './findCompany.js';
import { runCommand } from './runCommand.js';
import { withStorage } from './withStorage.js';

await runCommand(async ([wanted, ...extra]) => {
  if (!wanted || extra.length > 0) throw new OperatorError('Usage: npm run company:reset-key -- ID|VAT|"NAME"');

  await withStorage(process.env, async ({ database, services }) => {
    const company = await findCompany(database, wanted);
    const { officeKey } = await services.companies.replaceOfficeKey(company.id);
    console.log(
      `${describeCompany(company)}\nEveryone is signed out. The new office key, shown only now:\n${officeKey}`,
    );
  });
});
