import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createReportInserter } from '../../../server/services/uploads/insertReport.js';
import { reportDocument } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

const { company, technician } = await server.addCompany();
const insertReport = createReportInserter(server.database);

const createRow = (document = reportDocument()) => ({
  companyId: company.id,
  id: document.id,
  technicianId: technician.id,
  documentText: JSON.stringify(document),
  fileKey: randomUUID(),
  photoCount: 0,
  bytes: 1,
});

const insertInOneBatch = (rows) => Promise.all(rows.map((row) => insertReport(row)));

test('of two rows with one id in a batch, only the one that is stored is reported as inserted', async () => {
  const document = reportDocument();
  const rows = [createRow(document), createRow(document)];

  const results = await insertInOneBatch(rows);

  const stored = await server.database.Report.findOne({ where: { id: document.id } });
  assert.deepEqual(
    results,
    rows.map(({ fileKey }) => fileKey === stored.fileKey),
  );
});

test('an erased report does not affect the other rows of its batch', async () => {
  const document = reportDocument();
  await insertReport(createRow(document));
  await server.services.erasure.eraseReports(company.id, [document.id]);

  assert.deepEqual(await insertInOneBatch([createRow(), createRow(document), createRow()]), [true, false, true]);
});

test('a deleted company’s report does not affect the other rows of its batch', async () => {
  assert.deepEqual(await insertInOneBatch([{ ...createRow(), companyId: randomUUID() }, createRow()]), [false, true]);
});
