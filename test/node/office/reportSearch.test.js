import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startServer } from '../../support/server.js';
import { openWorkbook } from '../../support/tables.js';
import { createTestOffice, getFieldError, getListedNumbers, getTotalsText } from '../../support/testOffice.js';

const server = await startServer();
after(server.stop);

const office = await createTestOffice(server);
const colleague = await office.addTechnician('Μαρία');
await office.uploadReport({
  customer: { name: 'ΠΑΠΑΔΌΠΟΥΛΟΣ Νίκος', vatNumber: '999000020' },
  equipment: [{ model: 'Chiller', serial: 'KX-4471' }],
  arrivalAt: '2027-01-31T23:30:00+02:00',
  departureAt: '2027-02-01T00:30:00+02:00',
});
await office.uploadReport({
  sequence: 2,
  diagnosis: `Υγρασία 80% στο δωμάτιο ${'x'.repeat(3000)}needle${'y'.repeat(3000)}`,
  arrivalAt: '2027-02-01T00:15:00+02:00',
  departureAt: '2027-02-01T02:15:00+02:00',
});
await office.uploadReport({ prefix: 'B1-', workType: 'training' }, colleague.code);

const largeOffice = await createTestOffice(server);
const LARGE_REPORT_COUNT = 310;
for (let sequence = 1; sequence <= LARGE_REPORT_COUNT; sequence += 1) await largeOffice.uploadReport({ sequence });

const FILTERS = [
  ['no filter, newest first', {}, ['B1-1', 'A1-2', 'A1-1']],
  ['a name without case, accents or final sigma', { q: 'παπαδοπουλοσ' }, ['A1-1']],
  ['words in any order', { q: '  νικος   παπαδ ' }, ['A1-1']],
  ['a number typed with Greek letters', { q: 'Β1-1' }, ['B1-1']],
  ['a VAT number with spaces and a country code', { q: 'EL 999 000 020' }, ['A1-1']],
  ['part of a serial number', { q: '4471' }, ['A1-1']],
  ['a word of the diagnosis', { q: 'υγρασια' }, ['A1-2']],
  ['the middle of a 6,000-character word', { q: 'needle' }, ['A1-2']],
  ['% as a literal character', { q: '%' }, ['A1-2']],
  ['_ as a literal character', { q: '_' }, []],
  ['quotes, backslashes and bind markers', { q: `' " \\ $1 $companyId {,}\0` }, []],
  ['an end date, by the day on the PDF', { to: '2027-01-31' }, ['A1-1']],
  ['a single day', { from: '2027-02-01', to: '2027-02-01' }, ['A1-2']],
  ['a technician', { technician: colleague.technician.id }, ['B1-1']],
  ['a work type and a word', { workType: 'breakdown', q: 'ξενοδοχειο' }, ['A1-2']],
  ['blank fields', { q: '', from: '', to: '', technician: '', workType: '' }, ['B1-1', 'A1-2', 'A1-1']],
];
for (const [description, filter, expectedNumbers] of FILTERS) {
  test(`filters by ${description}`, async () => {
    const page = await office.searchReports(filter);
    assert.equal(page.status, 200);
    assert.deepEqual(getListedNumbers(page), expectedNumbers);
  });
}

test('the count and hours cover the filtered result', async () => {
  assert.equal(getTotalsText(await office.searchReports({})), '3 reports · 4:30 hours');
  assert.equal(getTotalsText(await office.searchReports({ workType: 'breakdown' })), '2 reports · 3:00 hours');
  assert.equal(getTotalsText(await office.searchReports({ q: 'υγρασια' })), '1 report · 2:00 hours');
});

test('an end date before the start date is explained', async () => {
  const page = await office.searchReports({ from: '2027-02-02', to: '2027-02-01' });
  assert.equal(getFieldError(page, 'to'), 'This is before the first date.');
});

test('a malformed filter returns 400', async () => {
  for (const filter of [{ from: '31/1' }, { technician: 'x' }, { after: 'x' }, { only: 'x' }, { q: 'x'.repeat(501) }]) {
    assert.equal((await office.searchReports(filter)).status, 400);
  }
});

const getLink = (page, rel) => page.html.querySelector(`[rel=${rel}]`)?.getAttribute('href');

test('next-page links list reports with equal times exactly once', async () => {
  const listedNumbers = [];
  let url = '/office/reports?q=A1';
  while (url) {
    const page = await largeOffice.getPage(url);
    listedNumbers.push(...getListedNumbers(page));
    url = getLink(page, 'next');
  }
  const expectedNumbers = Array.from({ length: LARGE_REPORT_COUNT }, (_, index) => `A1-${LARGE_REPORT_COUNT - index}`);
  assert.deepEqual(listedNumbers, expectedNumbers);
});

test('the previous-page link returns to the first page', async () => {
  const firstPage = await largeOffice.searchReports({});
  const secondPage = await largeOffice.getPage(getLink(firstPage, 'next'));
  const previousPage = await largeOffice.getPage(getLink(secondPage, 'prev'));
  assert.deepEqual(getListedNumbers(previousPage), getListedNumbers(firstPage));
  assert.equal(getLink(previousPage, 'prev'), undefined);
});

test('a cursor past the last report leads to the first page', async () => {
  assert.deepEqual(await office.listNumbers({ workType: 'training', after: '2000-01-01_1' }), ['B1-1']);
});

test('a search for a number links to its exact match', async () => {
  assert.match((await largeOffice.searchReports({ q: 'a1-1' })).text, /Exact match: A1-1,/);
});

test('an export larger than one batch contains every report once', async () => {
  const workbook = await openWorkbook(await largeOffice.downloadFile('/office/reports/export.xlsx'));
  const numbers = workbook.worksheets[0].getColumn(1).values.slice(2);
  assert.deepEqual(
    numbers,
    Array.from({ length: LARGE_REPORT_COUNT }, (_, index) => `A1-${index + 1}`),
  );
});
