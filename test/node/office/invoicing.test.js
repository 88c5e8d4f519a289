import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { correctionOf } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';
import { openWorkbook } from '../../support/tables.js';
import { createTestOffice, getFlashText, getFormAction } from '../../support/testOffice.js';

const server = await startServer();
after(server.stop);

const getMarkAllUrl = async (office, filter) =>
  getFormAction(await office.searchReports(filter), '/office/invoicing/mark-all');

/** Follows the export link of the list `page`. Resolves to the report numbers in the workbook. */
async function exportNumbers(office, page) {
  const exportUrl = page.html.querySelector('a[href*="export.xlsx"]').getAttribute('href');
  const workbook = await openWorkbook(await office.downloadFile(exportUrl));
  return workbook.worksheets[0].getColumn(1).values.slice(2);
}

async function createOfficeWithReports() {
  const office = await createTestOffice(server);
  const first = await office.uploadReport({ sequence: 1 });
  const second = await office.uploadReport({ sequence: 2 });
  const third = await office.uploadReport({ sequence: 3, workType: 'training' });
  return { office, first, second, third };
}

test('marks the selected reports', async () => {
  const { office, first, third } = await createOfficeWithReports();
  assert.equal(getFlashText(await office.markInvoiced(first, third)), '2 reports were marked as invoiced.');
  assert.deepEqual(await office.listNumbers({ invoicing: 'invoiced' }), ['A1-3', 'A1-1']);
  assert.deepEqual(await office.listNumbers({ invoicing: 'open' }), ['A1-2']);
});

test('unmarks the selected reports', async () => {
  const { office, first, second } = await createOfficeWithReports();
  await office.markInvoiced(first, second);
  await office.postForm('/office/invoicing/unmark', { ids: first.id });
  assert.deepEqual(await office.listNumbers({ invoicing: 'invoiced' }), ['A1-2']);
});

test('an empty selection is explained', async () => {
  const { office } = await createOfficeWithReports();
  assert.equal(getFlashText(await office.markInvoiced()), 'Tick at least one report first.');
});

test('undo leaves reports that were invoiced earlier', async () => {
  const { office, first, second } = await createOfficeWithReports();
  await office.markInvoiced(first);
  const page = await office.markInvoiced(first, second);
  await office.postForm(getFormAction(page, '/office/invoicing/undo'));
  assert.deepEqual(await office.listNumbers({ invoicing: 'invoiced' }), ['A1-1']);
});

test('"mark all" applies the filter', async () => {
  const { office } = await createOfficeWithReports();
  await office.postForm(await getMarkAllUrl(office, { workType: 'breakdown', q: 'λεβητας' }));
  assert.deepEqual(await office.listNumbers({ invoicing: 'open' }), ['A1-3']);
});

test('"mark all" skips a report that arrived after the page was rendered', async () => {
  const { office } = await createOfficeWithReports();
  const markAllUrl = await getMarkAllUrl(office, { invoicing: 'open' });
  await office.uploadReport({ sequence: 4 });
  await office.postForm(markAllUrl);
  assert.deepEqual(await office.listNumbers({ invoicing: 'open' }), ['A1-4']);
});

test('"mark all" flags a correction that arrived after the page was rendered', async () => {
  const { office, first } = await createOfficeWithReports();
  const markAllUrl = await getMarkAllUrl(office, { invoicing: 'open' });
  await office.uploadDocument(correctionOf(first, { sequence: 4 }));
  await office.postForm(markAllUrl);
  assert.deepEqual(await office.listNumbers({ invoicing: 'changed' }), ['A1-4']);
});

test('"mark all" leaves a report that changed after invoicing for review', async () => {
  const { office, first } = await createOfficeWithReports();
  await office.markInvoiced(first);
  await office.uploadDocument(correctionOf(first, { sequence: 4 }));
  await office.postForm(await getMarkAllUrl(office, {}));
  assert.deepEqual(await office.listNumbers({ invoicing: 'changed' }), ['A1-4']);
});

for (const invoicing of ['', 'open']) {
  test(`an export with invoicing="${invoicing}" keeps a visit corrected after the page was rendered`, async () => {
    const { office, first } = await createOfficeWithReports();
    const page = await office.searchReports({ invoicing });
    await office.uploadDocument(correctionOf(first, { sequence: 4 }));
    assert.deepEqual(await exportNumbers(office, page), ['A1-1', 'A1-2', 'A1-3']);
  });
}

test('an export keeps only the listed version of a visit that was corrected twice', async () => {
  const { office, first } = await createOfficeWithReports();
  const correction = await office.uploadDocument(correctionOf(first, { sequence: 4 }));
  const page = await office.searchReports({ invoicing: 'open' });
  await office.uploadDocument(correctionOf(correction));
  assert.deepEqual(await exportNumbers(office, page), ['A1-2', 'A1-3', 'A1-4']);
});

test('an export of invoiced reports keeps a visit corrected after the page was rendered', async () => {
  const { office, first } = await createOfficeWithReports();
  await office.markInvoiced(first);
  const page = await office.searchReports({ invoicing: 'invoiced' });
  await office.uploadDocument(correctionOf(first, { sequence: 4 }));
  assert.deepEqual(await exportNumbers(office, page), ['A1-1']);
});

/** An office that exported three open reports and then received A1-4. */
async function createOfficeWithUnexportedReport() {
  const { office } = await createOfficeWithReports();
  await exportNumbers(office, await office.searchReports({ invoicing: 'open' }));
  await office.uploadReport({ sequence: 4 });
  return office;
}

const RELOADED_FILTERS = { 'the same list': { invoicing: 'open' }, 'a narrower list': { workType: 'breakdown' } };
for (const [description, filter] of Object.entries(RELOADED_FILTERS)) {
  test(`"mark all" skips an unexported report after loading ${description}`, async () => {
    const office = await createOfficeWithUnexportedReport();
    await office.postForm(await getMarkAllUrl(office, filter));
    assert.deepEqual(await office.listNumbers({ ...filter, invoicing: 'open' }), ['A1-4']);
  });
}

test('the list counts the reports that arrived after the export', async () => {
  const office = await createOfficeWithUnexportedReport();
  assert.match((await office.searchReports({ invoicing: 'open' })).text, /1 report arrived after your last export/);
});

test('"mark all" includes a newer report once it is exported', async () => {
  const office = await createOfficeWithUnexportedReport();
  const page = await office.searchReports({ invoicing: 'open' });
  await exportNumbers(office, page);
  await office.postForm(getFormAction(page, '/office/invoicing/mark-all'));
  assert.deepEqual(await office.listNumbers({ invoicing: 'open' }), []);
});

test('"mark all" skips an unexported report after an export of other reports', async () => {
  const office = await createOfficeWithUnexportedReport();
  await exportNumbers(office, await office.searchReports({ workType: 'training' }));
  await office.postForm(await getMarkAllUrl(office, { invoicing: 'open' }));
  assert.deepEqual(await office.listNumbers({ invoicing: 'open' }), ['A1-4']);
});

test('"mark all" is not offered if only unexported reports remain', async () => {
  const office = await createOfficeWithUnexportedReport();
  await office.postForm(await getMarkAllUrl(office, { invoicing: 'open' }));
  assert.doesNotMatch((await office.searchReports({ invoicing: 'open' })).text, /Mark the exported reports/);
});

test('"mark all" asks for an export if only unexported reports remain', async () => {
  const office = await createOfficeWithUnexportedReport();
  const markAllUrl = await getMarkAllUrl(office, { invoicing: 'open' });
  await office.postForm(markAllUrl);
  assert.match(getFlashText(await office.postForm(markAllUrl)), /Export the new ones first/);
});
