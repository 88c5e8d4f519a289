import AppError from '../../helpers/AppError.js';
import firstSchema from './migrations/001-first-schema.js';
import { inTransaction } from './statements.js';

// A released migration is never edited: add the next one.
const MIGRATIONS = [firstSchema];

/** Brings the database to the newest version, each step whole or not at all. */
export async function migrate(connection) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) throw new AppError('errors.newerDatabase');
  for (let step = version; step < MIGRATIONS.length; step += 1) {
    await inTransaction(connection, () =>
      connection.execAsync(`${MIGRATIONS[step]} PRAGMA user_version = ${step + 1};`),
    );
  }
}
