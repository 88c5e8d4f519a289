import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { correctionOf } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';
import { createTestOffice, getFlashText, getFormAction } from '../../support/testOffice.js';

const server = await startServer();
after(server.stop);

const getMarkAllUrl = async (office, filter) =>
  getFormAction(await office.searchReports(filter), '/office/invoicing/mark-all');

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
