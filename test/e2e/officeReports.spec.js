import { correctionOf, sampleFiles } from '../support/reportDocument.js';
import { openWorkbook } from '../support/tables.js';
import { createTestOffice } from '../support/testOffice.js';
import { expect, test } from './support/fixtures.js';
import { downloadFile, getNumberCells, openSection, signIn } from './support/office.js';

const PHARMACY = { name: 'Φαρμακείο ΠΑΠΑΔΌΠΟΥΛΟΣ', vatNumber: '099900156', address: 'Πατησίων 156' };

/** Opens the list of three reports: A1-1 for a hotel, and A1-2 and its correction A1-3 for PHARMACY. */
async function openReportList(page, server) {
  const office = await createTestOffice(server);
  await office.uploadReport({ workType: 'maintenance' });
  const original = await office.uploadReport({ sequence: 2, customer: PHARMACY });
  const parts = [{ description: '=SUM(A1:A9)', code: '007', quantity: 1.5 }];
  const correction = await office.uploadDocument(correctionOf(original, { parts }));
  await signIn(page, server.url, office.officeKey);
  await openSection(page, 'Reports');
  return { office, original, correction };
}

async function searchReports(page, query) {
  await page.getByLabel('Search reports').fill(query);
  await page.getByRole('button', { name: 'Search' }).click();
  await expect(page.getByRole('link', { name: 'Clear' })).toBeVisible();
}

/** The worksheet's data rows as objects keyed by column heading. */
function readRows(worksheet) {
  const [headings, ...rows] = worksheet.getSheetValues().slice(1);
  return rows.map((row) => Object.fromEntries(headings.flatMap((heading, index) => [[heading, row[index]]])));
}

test('office search: finds a name typed without capitals or accents, and totals it', async ({ page, server }) => {
  await openReportList(page, server);

  await searchReports(page, 'παπαδοπουλοσ');

  await expect(getNumberCells(page)).toHaveText(['A1-3', 'A1-2']);
  await expect(page.getByRole('row', { name: 'A1-2' })).toContainText('Replaced');
  await expect(page.getByText('1 report · 1:30 hours')).toBeVisible();
});

test('office search: filters survive a reload', async ({ page, server }) => {
  await openReportList(page, server);
  await page.getByLabel('From').fill('2027-02-03');
  await page.getByLabel('Work type').selectOption('Maintenance');
  await searchReports(page, 'LB24');

  await page.reload();

  await expect(getNumberCells(page)).toHaveText(['A1-1']);
  await expect(page.getByLabel('From')).toHaveValue('2027-02-03');
  await expect(page.getByLabel('Work type')).toHaveValue('maintenance');
});

test('office invoicing: marks the selected reports, and undoes it', async ({ page, server }) => {
  await openReportList(page, server);
  const invoicedBadges = page.getByRole('table').getByText('Invoiced', { exact: true });

  await page.getByLabel('Select all on this page').check();
  await page.getByRole('button', { name: 'Mark as invoiced' }).click();
  await expect(invoicedBadges).toHaveCount(2);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('table').getByText('Not invoiced')).toHaveCount(2);
});

test('office export: the workbook holds the current result with typed cells', async ({ page, server }) => {
  await openReportList(page, server);
  await searchReports(page, PHARMACY.vatNumber);

  const { fileName, content } = await downloadFile(page, 'Export to Excel');

  const workbook = await openWorkbook(content);
  expect(fileName).toMatch(/^Reports \d{4}-\d\d-\d\d\.xlsx$/);
  expect(readRows(workbook.getWorksheet('Visits'))).toMatchObject([
    { Number: 'A1-3', 'VAT number': '099900156', Hours: 1.5, Arrival: new Date('2027-02-03T09:15:00Z') },
  ]);
  expect(readRows(workbook.getWorksheet('Parts'))).toMatchObject([
    { Number: 'A1-3', Code: '007', Description: '=SUM(A1:A9)', Quantity: 1.5 },
  ]);
});

test('office export: the zip holds the PDFs of the current result', async ({ page, server }) => {
  const { correction } = await openReportList(page, server);
  await searchReports(page, PHARMACY.vatNumber);

  const { content } = await downloadFile(page, 'Download the PDFs');

  expect(content.includes(sampleFiles(correction).pdf)).toBe(true);
  expect(content.toString().match(/%PDF-/g)).toHaveLength(1);
});

test('office erase: a report stays erased when the phone retries', async ({ page, server }) => {
  const { office, original } = await openReportList(page, server);
  await page.getByRole('link', { name: 'A1-2' }).click();
  await page.getByRole('link', { name: 'Erase this report' }).click();
  await page.getByRole('button', { name: 'Erase for good' }).click();
  await expect(page.getByRole('status')).toContainText('The report was erased.');

  expect((await server.upload(office.code, original)).status).toBe(200);

  await page.reload();
  await expect(getNumberCells(page)).toHaveText(['A1-3', 'A1-1']);
});

test('office erase: a customer, after a count and an export', async ({ page, server }) => {
  await openReportList(page, server);
  await page.getByRole('link', { name: 'A1-3' }).click();
  await page.getByRole('link', { name: 'Erase this customer' }).click();
  await expect(page.getByRole('listitem')).toHaveText(['2 reports']);
  const workbook = await openWorkbook((await downloadFile(page, 'Export to Excel')).content);
  expect(readRows(workbook.getWorksheet('Visits'))).toMatchObject([
    { Number: 'A1-2', Invoicing: 'Replaced' },
    { Number: 'A1-3', Invoicing: 'Not invoiced' },
  ]);

  await page.getByRole('button', { name: 'Erase for good' }).click();

  await expect(getNumberCells(page)).toHaveText(['A1-1']);
});

test('office erase: the company, after typing its name', async ({ page, server }) => {
  const { office, original } = await openReportList(page, server);
  await openSection(page, 'Company');
  await page.getByRole('link', { name: 'Erase the company' }).click();
  await expect(page.getByRole('listitem')).toHaveText(['3 reports', '1 technician']);

  await page.getByLabel('Type the company’s name').fill(office.company.name);
  await page.getByRole('button', { name: 'Erase for good' }).click();

  await expect(page.getByRole('status')).toContainText('The company and all its data were erased.');
  expect((await server.upload(office.code, original)).status).toBe(401);
});
