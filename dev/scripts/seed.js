import { runCommand } from '../../server/commands/runCommand.js';
import { withStorage } from '../../server/commands/withStorage.js';
import { seed } from '../demo/seed.js';
import { devServerEnv } from './serverEnv.js';

await runCommand(async () => {
  const seeded = await withStorage(await devServerEnv(), seed);
  console.log(
    seeded ? 'Loaded the demo companies of dev/logins.json.' : 'The database has a company. Nothing was loaded.',
  );
});
