import { readStorageConfig } from '../config.js';
import { openDatabase } from '../database/index.js';
import { createServices } from '../services/index.js';

/** Lends a command `{ database, services }` on the storage that DATABASE_URL and FILES_DIR name. */
export async function withStorage(env, work) {
  const config = readStorageConfig(env);
  const database = await openDatabase(config.databaseUrl);
  try {
    return await work({ database, services: createServices({ config, database }) });
  } finally {
    await database.close();
  }
}
