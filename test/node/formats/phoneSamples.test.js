// Data stored by each release must open whole in every later one. Never edit a released sample to make a test pass.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { reportSchema } from '@fieldslip/rules';
import { strFromU8, unzipSync } from 'fflate';
import { restore } from '../../support/backup.js';
import { withApp } from '../../support/faults/appProcess.js';
import { assertDatabaseIntegrity, assertReportsPrintable } from '../../support/faults/storedState.js';
import { startPhone } from '../../support/phone.js';
import { readUserData } from '../../support/userData.js';

const SAMPLES_DIRECTORY = join(import.meta.dirname, '../../samples/phone');

function unpackStorage(zipBytes) {
  const entries = unzipSync(zipBytes);
  const listDirectory = (prefix) =>
    Object.entries(entries)
      .filter(([name]) => name.startsWith(prefix) && !name.endsWith('/'))
      .map(([name, bytes]) => [name.slice(prefix.length), Buffer.from(bytes)]);
  return {
    databaseFiles: listDirectory('database/'),
    files: listDirectory('files/'),
    keyValue: JSON.parse(strFromU8(entries['keyValue.json'])),
    reminders: [],
  };
}

const readSchema = ({ database }) => database.all('SELECT name, sql FROM sqlite_schema ORDER BY name');

for (const version of readdirSync(SAMPLES_DIRECTORY).filter((name) => /^\d/.test(name))) {
  const readSample = (name) => readFileSync(join(SAMPLES_DIRECTORY, version, name));
  const expected = JSON.parse(readSample('expected.json'));
  const withSamplePhone = (work) =>
    withApp({ storage: unpackStorage(readSample('storage.zip')) }, ({ phone }) => work(phone));

  test(`the phone storage of ${version} opens with all its data`, () =>
    withSamplePhone(async (phone) => assert.deepEqual(await readUserData(phone), expected)));

  test(`the phone database of ${version} migrates to the schema of a new installation`, () =>
    withSamplePhone(async (phone) => assert.deepEqual(await readSchema(phone), await readSchema(await startPhone()))));

  test(`the phone database of ${version} passes SQLite's integrity checks`, () =>
    withSamplePhone(assertDatabaseIntegrity));

  test(`the signed reports of ${version} print`, () => withSamplePhone(assertReportsPrintable));

  test(`a draft signed in ${version} finalizes with the company's next number`, () =>
    withSamplePhone(async (phone) => {
      const [company] = expected.companies;
      const [signedDraft] = await phone.drafts.list(company.id);
      assert.equal((await phone.signing.finalize(signedDraft.id)).number, company.nextReportNumber);
    }));

  test(`the backup of ${version} restores with all its data`, () =>
    withApp({}, async ({ phone }) => {
      await restore(phone, [readSample('backup.zip')]);
      assert.deepEqual(await readUserData(phone), expected);
    }));

  test(`the report document of ${version} is valid as it is`, () => {
    const document = JSON.parse(readSample('report.json'));
    assert.deepEqual(reportSchema.validateSync(document), document);
  });
}
