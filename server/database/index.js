import { readdir } from 'node:fs/promises';
import { QueryTypes, Sequelize } from 'sequelize';
import { OperatorError } from '../OperatorError.js';
import { postgresDriver } from './driver.js';
import { migrate } from './migrate.js';

const MODELS = new URL('../models/', import.meta.url);

async function connect(sequelize) {
  try {
    await sequelize.authenticate();
  } catch (cause) {
    const { host, port, database } = sequelize.config;
    throw new OperatorError(
      `Cannot open the PostgreSQL database "${database}" at ${host}:${port}: ${cause.message || cause.parent?.code}. Check DATABASE_URL.`,
      { cause },
    );
  }
}

/**
 * Connects to `url` and migrates. Returns every model by name, plus `sequelize`, `close()` and
 * `select(sql, bind, options)`, which returns a statement's rows.
 */
export async function openDatabase(url) {
  const sequelize = new Sequelize(url, {
    dialectModule: postgresDriver,
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: 10, acquire: 30000 },
    dialectOptions: { application_name: 'fieldslip', connectionTimeoutMillis: 10000, keepAlive: true },
  });
  for (const file of await readdir(MODELS)) (await import(new URL(file, MODELS))).default(sequelize);

  try {
    await connect(sequelize);
    await migrate(sequelize);
  } catch (error) {
    await sequelize.close();
    throw error;
  }

  return {
    ...sequelize.models,
    sequelize,
    select: (sql, bind, options) => sequelize.query(sql, { bind, type: QueryTypes.SELECT, ...options }),
    close: () => sequelize.close(),
  };
}
