import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { photoEntry, sampleFiles } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';
import { createTestOffice, getFieldValue, getFormAction } from '../../support/testOffice.js';

const server = await startServer();
after(server.stop);

test('the PDF and photos are served unchanged', async () => {
  const office = await createTestOffice(server);
  const document = await office.uploadReport({ photos: [photoEntry(), photoEntry()] });
  const { pdf, photos } = sampleFiles(document);
  assert.deepEqual(await office.downloadFile(`/office/reports/${document.id}/pdf`), pdf);
  assert.deepEqual(await office.downloadFile(`/office/reports/${document.id}/photos/2`), photos[1]);
});

test('an unknown photo number or a malformed id returns 404', async () => {
  const office = await createTestOffice(server);
  const { id } = await office.uploadReport();
  for (const path of [`${id}/photos/1`, `${id}/photos/0`, 'not-a-uuid']) {
    assert.equal((await office.getPage(`/office/reports/${path}`)).status, 404);
  }
});

test('times are shown at the offset of the document, not of the company', async () => {
  const office = await createTestOffice(server, { timeZone: 'Asia/Tokyo' });
  const { id } = await office.uploadReport();
  assert.match((await office.getPage(`/office/reports/${id}`)).text, /Arrival\s*03\/02\/2027 09:15/);
});

test('a report links to the other visits of its case', async () => {
  const office = await createTestOffice(server);
  const firstVisit = await office.uploadReport();
  const secondVisit = await office.uploadReport({ sequence: 2, case: firstVisit.case });
  const { html } = await office.getPage(`/office/reports/${firstVisit.id}`);
  assert.ok(html.querySelector(`a[href="/office/reports/${secondVisit.id}"]`));
});

test('the back link keeps the list’s filter after the report is marked as invoiced', async () => {
  const office = await createTestOffice(server);
  const { id } = await office.uploadReport();
  const listPage = await office.searchReports({ q: 'λέβητας' });
  const reportPage = await office.getPage(listPage.html.querySelector('tbody a').getAttribute('href'));
  const { html } = await office.postForm(getFormAction(reportPage, '/office/invoicing'), { ids: id });
  assert.equal(html.querySelector('.back-link').getAttribute('href'), listPage.path);
});

test('a new task for a report’s customer is prefilled', async () => {
  const office = await createTestOffice(server);
  const { id, customer } = await office.uploadReport();
  const page = await office.getPage(`/office/reports/${id}/new-task`);
  assert.equal(getFieldValue(page, 'customerName'), customer.name);
  assert.equal(getFieldValue(page, 'vatNumber'), customer.vatNumber);
});

const UNUSUAL_DOCUMENTS = {
  'absent optional fields': { previous: undefined, correction: undefined, taskId: undefined, siteAddress: undefined },
  'an uppercase id': { id: crypto.randomUUID().toUpperCase() },
  'the largest sequence and a 480-character prefix': { prefix: '語'.repeat(480), sequence: 999999999 },
  'the longest visit': { arrivalAt: '1000-01-01T00:00Z', departureAt: '2999-12-31T23:59:59.123456789+14:59' },
  'a NUL character in an unknown field': { futureField: '\0' },
  'a name that folds to nothing': { customer: { name: '\u0301', address: '', vatNumber: null } },
  'SQL bind markers': { case: { id: "$1 $$ 'x' \\", title: '$companyId' }, taskId: '$rows' },
};
for (const [description, overrides] of Object.entries(UNUSUAL_DOCUMENTS)) {
  test(`a report with ${description} is indexed and displayed`, async () => {
    const office = await createTestOffice(server);
    const { id } = await office.uploadReport({ ...overrides, needsAnotherVisit: true });
    assert.equal((await office.listNumbers({})).length, 1);
    assert.equal((await office.getPage(`/office/reports/${id}`)).status, 200);
    assert.equal((await office.postForm(`/office/reports/${id}/follow-up`)).status, 200);
  });
}
