import { runCommand } from '../../server/commands/runCommand.js';
import { withStorage } from '../../server/commands/withStorage.js';
import { readConfig } from '../../server/config.js';
import { openDatabase } from '../../server/database/index.js';
import { LOGGER } from '../../server/logging.js';
import { serve } from '../../server/serve.js';
import { fixedLookup } from '../demo/fixedLookup.js';
import { logins, seed } from '../demo/seed.js';
import { devServerEnv } from './serverEnv.js';

await runCommand(async () => {
  const env = await devServerEnv();
  const config = readConfig(env);
  await withStorage(env, seed);
  const database = await openDatabase(config.databaseUrl);
  await serve({ config, database, lookupVat: fixedLookup, logger: { ...LOGGER, level: 'warn' } });

  console.log(`Office: ${config.publicUrl} (database ${database.sequelize.getDatabaseName()})`);
  for (const { officeKey, setupCodes } of logins) console.log(`Demo key for ${setupCodes[0].name}: ${officeKey}`);
});
