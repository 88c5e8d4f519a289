import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { OperatorError } from '../../server/OperatorError.js';

const DEBIAN_SOCKETS = '/var/run/postgresql';

/** DATABASE_URL, or else the server that psql would reach. */
function serverUrl(env = process.env) {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username, PGDATABASE = 'postgres' } = env;
  if (DATABASE_URL) return new URL(DATABASE_URL);
  const url = new URL(`postgres://${encodeURIComponent(PGUSER)}@127.0.0.1:${PGPORT}/${PGDATABASE}`);
  const host = PGHOST ?? (existsSync(`${DEBIAN_SOCKETS}/.s.PGSQL.${PGPORT}`) && DEBIAN_SOCKETS);
  if (host) url.searchParams.set('host', host);
  return url;
}

/** Runs one statement on that server, outside our own databases, and answers its rows. */
export async function administer(sql, values) {
  const client = new pg.Client({ connectionString: serverUrl().href });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows;
  } catch (cause) {
    throw new OperatorError(
      `PostgreSQL at ${client.host}:${client.port}: ${cause.message || cause.code}.\n` +
        'Start it and let your user create databases, or name another server or user in PGHOST, PGUSER and PGPASSWORD.',
      { cause },
    );
  } finally {
    await client.end();
  }
}

/** Creates a database unless it is there, and answers its address. */
export async function ensureDatabase(name) {
  const found = await administer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (found.length === 0)
    await administer(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
  return Object.assign(serverUrl(), { pathname: `/${name}` }).href;
}

export const dropDatabase = (name) => administer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
