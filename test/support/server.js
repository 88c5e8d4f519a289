import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fixedLookup } from '../../dev/demo/fixedLookup.js';
import { dropDatabase, ensureDatabase } from '../../dev/scripts/localPostgres.js';
import { buildApp } from '../../server/app.js';
import { readConfig } from '../../server/config.js';
import { openDatabase } from '../../server/database/index.js';
import { uploadForm } from './reportDocument.js';

/** An empty database and folder. `env` is what a server needs to use them, and `remove()` drops both. */
export async function createStorage() {
  const databaseName = `fieldslip_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const filesDir = await mkdtemp(join(tmpdir(), 'fieldslip-'));
  return {
    databaseName,
    filesDir,
    env: { DATABASE_URL: databaseUrl, FILES_DIR: filesDir, PUBLIC_URL: 'http://127.0.0.1' },

    /** The path of every file in the folder. */
    async storedFiles() {
      const entries = await readdir(filesDir, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) => join(parentPath, name))
        .sort();
    },

    remove: () => Promise.all([dropDatabase(databaseName), rm(filesDir, { recursive: true, force: true })]),
  };
}

/** Calls the API at `url` as the phone that scanned `code` would. */
export function phoneCalls(url) {
  const call = (code, path, { headers, ...options } = {}) =>
    fetch(url + path, { headers: { authorization: `Bearer ${code.portalToken}`, ...headers }, ...options });
  const upload = (code, document, files) =>
    call(code, `/companies/${code.companyId}/reports`, { method: 'POST', body: uploadForm(document, files) });
  return { call, upload };
}

/** The real server on a free port, with storage of its own that `stop()` drops. `limits` overrides single limits. */
export async function startServer({ port = 0, limits, lookupVat = fixedLookup, logger, env, storage } = {}) {
  const { remove, ...place } = storage ?? (await createStorage());
  const config = readConfig({ ...place.env, ...env });
  config.limits = { ...config.limits, ...limits, rates: { ...config.limits.rates, ...limits?.rates } };
  const database = await openDatabase(config.databaseUrl);
  const app = await buildApp({ config, database, lookupVat, logger });
  const url = await app.listen({ host: '127.0.0.1', port });
  config.publicUrl = env?.PUBLIC_URL ?? url;

  return {
    ...place,
    ...phoneCalls(url),
    url,
    app,
    config,
    database,
    services: app.services,

    addCompany: (values) =>
      app.services.companies.create({
        name: 'Δοκιμαστική Τεχνική Ι.Κ.Ε.',
        vatNumber: '999000018',
        address: 'Οδός Δοκιμής 1, Αθήνα',
        technicianName: 'Νίκος Δοκιμαστικός',
        ...values,
      }),

    async stop() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await database.close();
      await remove();
    },
  };
}
