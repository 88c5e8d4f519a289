import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fixedLookup } from '../../dev/demo/fixedLookup.js';
import { administer, dropDatabase, ensureDatabase } from '../../dev/scripts/localPostgres.js';
import { buildApp } from '../../server/app.js';
import { withStorage } from '../../server/commands/withStorage.js';
import { readConfig } from '../../server/config.js';
import { openDatabase } from '../../server/database/index.js';
import { uploadForm } from './reportDocument.js';

const COMPANY_VALUES = {
  name: 'Δοκιμαστική Τεχνική Ι.Κ.Ε.',
  vatNumber: '999000018',
  address: 'Οδός Δοκιμής 1, Αθήνα',
  technicianName: 'Νίκος Δοκιμαστικός',
};

const createCompany = ({ services }, values) => services.companies.create({ ...COMPANY_VALUES, ...values });

/** Creates an empty database and files directory. `env` configures a server to use them; `remove()` deletes both. */
export async function createStorage() {
  const databaseName = `fieldslip_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const filesDir = await mkdtemp(join(tmpdir(), 'fieldslip-'));
  const env = { DATABASE_URL: databaseUrl, FILES_DIR: filesDir, PUBLIC_URL: 'http://127.0.0.1' };
  return {
    databaseName,
    filesDir,
    env,

    addCompany: (values) => withStorage(env, (storage) => createCompany(storage, values)),

    /** Returns the path of every file under `filesDir`. */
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

/** Reads a stored report from the database and the files directory as `{ document, pdf, photos }`. */
export async function readStoredReport({ database, services: { files } }, companyId, id) {
  const report = await database.Report.findOne({ where: { companyId, id }, rejectOnEmpty: true });
  const photoPaths = Array.from({ length: report.photoCount }, (_, index) => files.photoPath(report, index));
  return {
    document: report.document,
    pdf: await readFile(files.pdfPath(report)),
    photos: await Promise.all(photoPaths.map((path) => readFile(path))),
  };
}

/** Backdates the markers of unfinished uploads, so that the next sweep processes them. */
export async function expireUploadMarkers({ filesDir }) {
  const markerDirectory = join(filesDir, 'incoming');
  for (const name of await readdir(markerDirectory)) await utimes(join(markerDirectory, name), 0, 0);
}

/** Terminates the connections of `applicationName` to one test database, and returns their count. */
export async function terminateConnections(databaseName, applicationName = 'fieldslip') {
  const sql = 'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND application_name = $2';
  return (await administer(sql, [databaseName, applicationName])).length;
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
  const { remove, ...storageHandle } = storage ?? (await createStorage());
  const config = readConfig({ ...storageHandle.env, ...env });
  config.limits = { ...config.limits, ...limits, rates: { ...config.limits.rates, ...limits?.rates } };
  const database = await openDatabase(config.databaseUrl);
  const app = await buildApp({ config, database, lookupVat, logger });
  const url = await app.listen({ host: '127.0.0.1', port });
  config.publicUrl = env?.PUBLIC_URL ?? url;

  return {
    ...storageHandle,
    ...phoneCalls(url),
    url,
    app,
    config,
    database,
    services: app.services,

    addCompany: (values) => createCompany(app, values),

    async stop() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await database.close();
      await remove();
    },
  };
}
