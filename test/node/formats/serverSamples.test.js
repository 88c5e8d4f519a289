import assert from 'node:assert/strict';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import pg from 'pg';
import { registryLookup } from '../../../server/services/registry/lookup.js';
import { readCompanyData } from '../../support/companyData.js';
import { reportDocument } from '../../support/reportDocument.js';
import { createStorage, startServer } from '../../support/server.js';

const SAMPLES_DIRECTORY = join(import.meta.dirname, '../../samples/server');

async function restoreStorage(zipPath) {
  const storage = await createStorage();
  const { 'database.sql': dump, ...files } = unzipSync(await readFile(zipPath));
  for (const [name, content] of Object.entries(files)) {
    const path = join(storage.filesDir, name);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, content);
  }

  const client = new pg.Client(storage.env.DATABASE_URL);
  await client.connect();
  await client.query(strFromU8(dump)).finally(() => client.end());
  return storage;
}

for (const version of await readdir(SAMPLES_DIRECTORY)) {
  const { business, companies } = JSON.parse(await readFile(join(SAMPLES_DIRECTORY, version, 'expected.json')));

  describe(`the server storage of release ${version}, once migrated,`, () => {
    const [{ login, erasedDocument, data }] = companies;
    let server;
    before(async () => {
      server = await startServer({ storage: await restoreStorage(join(SAMPLES_DIRECTORY, version, 'storage.zip')) });
    });
    after(() => server.stop());

    test('has all the data and files of every company', async () => {
      for (const company of companies) assert.deepEqual(await readCompanyData(server, company.login), company.data);
    });

    test('has its registry', async () => {
      const { vatNumber, ...expected } = business;
      assert.deepEqual(await registryLookup(server.database)(vatNumber), expected);
    });

    test('recognizes a retry of a stored report', async () => {
      assert.equal((await server.upload(login.setupCode, data.reports[0].document)).status, 200);
    });

    test('recognizes a retry of an erased report', async () => {
      assert.equal((await server.upload(login.setupCode, erasedDocument)).status, 200);
    });

    test('accepts a new report', async () => {
      assert.equal((await server.upload(login.setupCode, reportDocument({ sequence: 7 }))).status, 201);
    });

    test('issues no prefix a second time', async () => {
      const { code } = await server.services.technicians.issueCode(login.setupCode.companyId, data.roster[0].id);
      assert.ok(![login.setupCode.prefix, data.roster[0].prefix].includes(code.prefix));
    });
  });
}
