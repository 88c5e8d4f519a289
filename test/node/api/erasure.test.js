import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { startPartialUpload } from '../../support/multipart.js';
import { photoEntry, reportDocument, sampleFiles } from '../../support/reportDocument.js';
import { readStoredReport, startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

const { Company, Report } = server.database;
const { erasure } = server.services;

afterEach(async () => {
  for (const { id } of await Company.findAll()) await erasure.eraseCompany(id);
});

async function addCompanyWithReport() {
  const { company, code } = await server.addCompany();
  const document = reportDocument({ photos: [photoEntry()] });
  await server.upload(code, document);
  return { company, code, document };
}

async function assertNothingStored() {
  assert.equal(await Report.count(), 0);
  assert.deepEqual(await server.storedFiles(), []);
}

test('erasing a report deletes its row and files', async () => {
  const { company, document } = await addCompanyWithReport();

  assert.equal(await erasure.eraseReports(company.id, [document.id]), 1);

  await assertNothingStored();
});

test('a retry of an erased report gets 200 and stores nothing', async () => {
  const { company, code, document } = await addCompanyWithReport();
  await erasure.eraseReports(company.id, [document.id]);

  const response = await server.upload(code, document);

  assert.equal(response.status, 200);
  assert.deepEqual(await response.json(), { id: document.id });
  await assertNothingStored();
});

test('retries that race with the erasure do not restore the report', async () => {
  for (let round = 0; round < 10; round += 1) {
    const { company, code, document } = await addCompanyWithReport();

    const retries = Array.from({ length: 4 }, () => server.upload(code, document));
    await erasure.eraseReports(company.id, [document.id]);

    for (const response of await Promise.all(retries)) assert.equal(response.status, 200);
    await assertNothingStored();
  }
});

test('a company cannot erase another company’s report', async () => {
  const { document } = await addCompanyWithReport();
  const { company: otherCompany } = await server.addCompany();

  assert.equal(await erasure.eraseReports(otherCompany.id, [document.id]), 0);
  assert.equal(await Report.count(), 1);
});

test('erasing a company leaves no row of it in any table, and no file', async () => {
  const { company } = await addCompanyWithReport();
  await server.database.Task.create({ companyId: company.id, customerName: 'Πελάτης', dueAt: new Date() });

  await erasure.eraseCompany(company.id);
  await server.services.reportIndex.indexNextBatches();

  const tables = await server.database.select(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  for (const { tablename } of tables) {
    const sql = `SELECT FROM ${tablename} WHERE strpos(${tablename}::text, $1) > 0`;
    assert.deepEqual(await server.database.select(sql, [company.id]), [], tablename);
  }
  await assertNothingStored();
});

test('erasing a company keeps another company’s report', async () => {
  const { company: erasedCompany } = await addCompanyWithReport();
  const { company, document } = await addCompanyWithReport();

  await erasure.eraseCompany(erasedCompany.id);

  assert.deepEqual(await readStoredReport(server, company.id, document.id), { document, ...sampleFiles(document) });
});

test('an upload in progress while its company is erased gets 401 and stores nothing', async () => {
  const { company, code } = await server.addCompany();
  const upload = await startPartialUpload(server, code, reportDocument());

  await erasure.eraseCompany(company.id);

  assert.equal((await upload.finish()).status, 401);
  await assertNothingStored();
});
