import { runCommand } from './commands/runCommand.js';
import { readConfig } from './config.js';
import { openDatabase } from './database/index.js';
import { LOGGER } from './logging.js';
import { serve } from './serve.js';
import { registryLookup } from './services/registry/lookup.js';

await runCommand(async () => {
  const config = readConfig(process.env);
  const database = await openDatabase(config.databaseUrl);
  await serve({ config, database, lookupVat: registryLookup(database), logger: LOGGER });
});
