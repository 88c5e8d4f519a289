import { fileURLToPath, pathToFileURL } from 'node:url';
import { QueryTypes } from 'sequelize';
import { Umzug } from 'umzug';
import { OperatorError } from '../OperatorError.js';

const MIGRATIONS = fileURLToPath(new URL('../migrations/', import.meta.url));

/** Runs what is pending, all or nothing. An instance that starts meanwhile waits for the lock and finds it done. */
export const migrate = (sequelize) =>
  sequelize.transaction(async (transaction) => {
    const run = (sql, bind) => sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT });
    await run(`SELECT pg_advisory_xact_lock(hashtext('fieldslip migrations'))`);
    await run('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
    const executed = (await run('SELECT name FROM migrations')).map(({ name }) => name);

    const umzug = new Umzug({
      migrations: {
        glob: ['*.js', { cwd: MIGRATIONS }],
        resolve: ({ name, path }) => ({ name, up: async () => (await import(pathToFileURL(path))).up({ run }) }),
      },
      // Umzug's own Sequelize storage would write outside the transaction.
      storage: {
        executed: async () => executed,
        logMigration: ({ name }) => run('INSERT INTO migrations VALUES ($1)', [name]),
        unlogMigration: ({ name }) => run('DELETE FROM migrations WHERE name = $1', [name]),
      },
    });

    const known = (await umzug.migrations()).map(({ name }) => name);
    const unknown = executed.find((name) => !known.includes(name));
    if (unknown)
      throw new OperatorError(`A newer Fieldslip has migrated this database (${unknown}). Run that release.`);
    await umzug.up();
  });
