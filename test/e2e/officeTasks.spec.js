import { openWorkbook } from '../support/tables.js';
import { createTestOffice } from '../support/testOffice.js';
import { expect, test } from './support/fixtures.js';
import { downloadFile, openSection, signIn } from './support/office.js';

async function openImportPage(page) {
  await openSection(page, 'Tasks');
  await page.getByRole('link', { name: 'Import tasks' }).click();
}

async function previewFile(page, name, buffer) {
  await page.getByLabel('Spreadsheet').setInputFiles({ name, mimeType: 'application/octet-stream', buffer });
  await page.getByRole('button', { name: 'Preview' }).click();
}

test('task import: the filled-in template reaches the phone, without its invalid row', async ({ page, server }) => {
  const office = await createTestOffice(server, { technicianName: 'Νίκος Δείγματος' });
  await signIn(page, server.url, office.officeKey);
  await openImportPage(page);
  const workbook = await openWorkbook((await downloadFile(page, 'Download the template')).content);
  workbook.worksheets[0].addRows([
    ['Κλινική Γαλήνη', 'Μεσογείων 212', 99900015, '', '3/2/2030', '14:30', 'ΔΕΙΓΜΑΤΟΣ ΝΙΚΟΣ'],
    ['Ταβέρνα', '', '', '', '31/2/2030'],
  ]);

  await previewFile(page, 'tasks.xlsx', Buffer.from(await workbook.xlsx.writeBuffer()));
  await expect(page.getByRole('listitem').filter({ hasText: 'Row 3' })).toContainText('“31/2/2030” is not a date');
  await page.getByRole('button', { name: 'Import 1 task' }).click();

  await expect(page.getByRole('row', { name: 'Κλινική Γαλήνη' })).toContainText(
    /03\/02\/2030\s*14:30.*Νίκος Δείγματος/s,
  );
  expect(await office.fetchPhoneTasks()).toMatchObject([{ customerName: 'Κλινική Γαλήνη', vatNumber: '099900015' }]);
});

test('task import: the same CSV file adds nothing the second time', async ({ page, server }) => {
  const { officeKey } = await server.addCompany();
  const csv = Buffer.from('\ufeffΠελάτης;Ημερομηνία\r\nΚλινική;03.02.2030\r\nΤαβέρνα;4-2-30\r\n');
  await signIn(page, server.url, officeKey);
  await openImportPage(page);
  await previewFile(page, 'tasks.csv', csv);
  await page.getByRole('button', { name: 'Import 2 tasks' }).click();
  await expect(page.getByRole('status')).toContainText('2 tasks were imported.');

  await openImportPage(page);
  await previewFile(page, 'tasks.csv', csv);

  await expect(page.getByRole('heading', { name: '2 tasks are already there' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import' })).toHaveCount(0);
});

test('office tasks: the form spells out the selected date', async ({ page, server }) => {
  await signIn(page, server.url, (await server.addCompany()).officeKey);
  await page.getByRole('link', { name: 'New task' }).click();

  await page.getByLabel('Date').fill('2030-02-03');

  await expect(page.getByLabel('Date')).toHaveAccessibleDescription('Sunday, February 3, 2030');
});
