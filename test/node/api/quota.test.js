import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createPdf, reportDocument } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';

// The quota fits one report with these files, but not two.
const FILES = { pdf: createPdf(60000) };
const server = await startServer({ limits: { companyStorageBytes: 100000 } });
after(server.stop);

async function addCompanyAtQuota() {
  const { code } = await server.addCompany();
  const document = reportDocument();
  assert.equal((await server.upload(code, document, FILES)).status, 201);
  return { code, document };
}

test('an upload over the company’s quota gets 507 and stores no file', async () => {
  const { code } = await addCompanyAtQuota();
  const expectedFiles = await server.storedFiles();

  const response = await server.upload(code, reportDocument(), FILES);

  assert.equal(response.status, 507);
  assert.equal((await response.json()).code, 'storageFull');
  assert.deepEqual(await server.storedFiles(), expectedFiles);
});

test('a retry of a stored report gets 200 at the quota', async () => {
  const { code, document } = await addCompanyAtQuota();
  assert.equal((await server.upload(code, document, FILES)).status, 200);
});

test('one company’s usage does not count against another’s quota', async () => {
  await addCompanyAtQuota();
  const { code } = await server.addCompany();

  assert.equal((await server.upload(code, reportDocument(), FILES)).status, 201);
});

test('erasing a report frees its share of the quota', async () => {
  const { code, document } = await addCompanyAtQuota();
  await server.services.erasure.eraseReports(code.companyId, [document.id]);

  assert.equal((await server.upload(code, reportDocument(), FILES)).status, 201);
});
