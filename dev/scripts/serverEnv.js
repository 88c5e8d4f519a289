import { hash } from 'node:crypto';
import { join } from 'node:path';
import { DEV_DIR } from '../host/places.js';
import { SERVER_PORT } from '../host/ports.js';
import { ensureDatabase } from './localPostgres.js';

// One database for each checkout, since its reports' files lie inside that checkout.
const DATABASE_NAME = `fieldslip_dev_${hash('sha256', DEV_DIR).slice(0, 8)}`;

/** The server's settings, with a local database and folder wherever the environment names none. */
export const devServerEnv = async () => ({
  FILES_DIR: join(DEV_DIR, '.data', 'files'),
  PUBLIC_URL: `http://localhost:${SERVER_PORT}`,
  ...process.env,
  PORT: SERVER_PORT,
  DATABASE_URL: process.env.DATABASE_URL || (await ensureDatabase(DATABASE_NAME)),
});
