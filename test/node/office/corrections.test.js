import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { correctionOf, reportDocument } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';
import { openWorkbook } from '../../support/tables.js';
import { createTestOffice, getTotalsText } from '../../support/testOffice.js';

const server = await startServer();
after(server.stop);

const original = reportDocument({ departureAt: '2027-02-03T10:15:00+02:00' });
const firstCorrection = correctionOf(original, { departureAt: '2027-02-03T11:15:00+02:00' });
const secondCorrection = correctionOf(firstCorrection, { departureAt: '2027-02-03T12:15:00+02:00' });
const VERSIONS = [original, firstCorrection, secondCorrection];

/** Indexes each document before the next is uploaded. */
async function createOfficeWith(...documents) {
  const office = await createTestOffice(server);
  for (const document of documents) {
    await office.uploadDocument(document);
    await server.services.reportIndex.indexPendingReports(office.company.id);
  }
  return office;
}

for (const order of ['012', '021', '102', '120', '201', '210']) {
  test(`only the highest revision counts when revisions arrive in the order ${order}`, async () => {
    const office = await createOfficeWith(...[...order].map((revision) => VERSIONS[revision]));
    assert.equal(getTotalsText(await office.searchReports({})), '1 report · 3:00 hours');
    assert.equal(getTotalsText(await office.searchReports({ q: 'λεβητας' })), '1 report · 3:00 hours');
    assert.deepEqual(await office.listNumbers({ invoicing: 'open' }), ['A1-3']);
  });
}

test('of two corrections with the same revision, the one signed later counts', async () => {
  const laterCorrection = correctionOf(original, { prefix: 'B1-', signedAt: '2027-02-04T09:00:00+02:00' });
  const office = await createOfficeWith(laterCorrection, firstCorrection, original);
  assert.deepEqual(await office.listNumbers({ invoicing: 'open' }), ['B1-2']);
});

test('a replaced report links to its correction', async () => {
  const office = await createOfficeWith(firstCorrection, original);
  const { html, text } = await office.getPage(`/office/reports/${original.id}`);
  assert.match(text, /Replaced by A1-2/);
  assert.ok(html.querySelector(`.notice a[href="/office/reports/${firstCorrection.id}"]`));
});

test('exports exclude replaced reports', async () => {
  const office = await createOfficeWith(original, firstCorrection);
  const workbook = await openWorkbook(await office.downloadFile('/office/reports/export.xlsx'));
  const zip = await office.downloadFile('/office/reports/pdfs.zip');
  assert.deepEqual(workbook.worksheets[0].getColumn(1).values.slice(2), ['A1-2']);
  assert.ok(zip.includes(firstCorrection.id));
  assert.ok(!zip.includes(original.id));
});

test('every later correction of an invoiced visit is "Changed after invoicing"', async () => {
  const office = await createOfficeWith(original);
  await office.markInvoiced(original);
  for (const correction of [firstCorrection, secondCorrection]) {
    await office.uploadDocument(correction);
    assert.deepEqual(await office.listNumbers({ invoicing: 'changed' }), [correction.number]);
    assert.deepEqual(await office.listNumbers({ invoicing: 'open' }), []);
  }
});

test('marking a report that was just replaced flags its correction', async () => {
  const office = await createOfficeWith(original, firstCorrection);
  await office.markInvoiced(original);
  assert.match((await office.getPage('/office')).text, /1 visit was changed after invoicing/);
});

test('an invoiced correction stays invoiced when its original arrives late', async () => {
  const office = await createOfficeWith(firstCorrection);
  await office.markInvoiced(firstCorrection);
  await office.uploadDocument(original);
  assert.deepEqual(await office.listNumbers({ invoicing: 'invoiced' }), ['A1-2']);
  assert.deepEqual(await office.listNumbers({ invoicing: 'open' }), []);
});

test('unmarking the correction of an invoiced visit makes it changed again', async () => {
  const office = await createOfficeWith(original, firstCorrection);
  await office.markInvoiced(original, firstCorrection);
  await office.postForm('/office/invoicing/unmark', { ids: firstCorrection.id });
  assert.deepEqual(await office.listNumbers({ invoicing: 'changed' }), ['A1-2']);
});

test('a visit stays changed after its invoiced version is erased', async () => {
  const office = await createOfficeWith(original, firstCorrection);
  await office.markInvoiced(original);
  await office.postForm(`/office/reports/${original.id}/erase`, { reportCount: 1 });
  await office.uploadDocument(secondCorrection);
  assert.deepEqual(await office.listNumbers({ invoicing: 'changed' }), ['A1-3']);
});

test('a correction that arrives after its invoiced original was erased is changed', async () => {
  const office = await createOfficeWith(original);
  await office.markInvoiced(original);
  await office.postForm(`/office/reports/${original.id}/erase`, { reportCount: 1 });
  await office.uploadDocument(firstCorrection);
  assert.deepEqual(await office.listNumbers({ invoicing: 'changed' }), ['A1-2']);
});

test('an original that arrives after its correction was erased does not count', async () => {
  const office = await createOfficeWith(firstCorrection);
  await office.postForm(`/office/reports/${firstCorrection.id}/erase`, { reportCount: 1 });
  await office.uploadDocument(original);
  assert.equal(getTotalsText(await office.searchReports({})), '0 reports · 0:00 hours');
});
