import { backUp } from '../support/backup.js';
import { BAKERY, startBusyPhone } from '../support/busyPhone.js';
import { openBackupScreen, restoreArchives, saveBackup, selectArchives } from './support/backup.js';
import { findStoresContaining } from './support/browserStorage.js';
import { activeCompany, addCompany } from './support/companies.js';
import { expect, test } from './support/fixtures.js';

// The VAT number of the first company in the archive.
const ARCHIVED_VAT_NUMBER = '999000020';

let archives;
test.beforeAll(async () => {
  const { phone } = await startBusyPhone();
  archives = await backUp(phone);
});

const tapButton = (phone, name) => phone.getByRole('button', { name, exact: true }).click();
const getVisibleText = (phone, text) => phone.getByText(text).filter({ visible: true });

/** Loads the archive's data, marked as never backed up. */
async function loadReports(phone) {
  await restoreArchives(phone, archives);
  await phone.sql(
    `UPDATE report_summaries SET hasCopy = (SELECT status = 'uploaded' FROM reports WHERE id = reportId)`,
  );
  await phone.restart();
}

async function readSignedData(phone) {
  const reports = await phone.sql(`SELECT * FROM reports WHERE status <> 'draft' ORDER BY id`);
  const files = {};
  for (const { id } of reports) {
    for (const path of await phone.storedFiles(`reports/${id}`)) files[path] = await phone.readFile(path);
  }
  return { reports, files, customers: await phone.sql('SELECT * FROM customers ORDER BY id') };
}

async function openDeleteAllScreen(phone) {
  await tapButton(phone, 'Settings');
  await tapButton(phone, 'Delete all data');
  await expect(getVisibleText(phone, 'Deleted from this phone')).toBeVisible();
}

async function deleteAllData(phone) {
  await openDeleteAllScreen(phone);
  await tapButton(phone, 'Delete all data');
  await tapButton(phone, 'Delete everything');
  await expect(getVisibleText(phone, 'Add a company to start')).toBeVisible();
}

/** Opens the restore form on a phone that has a company with the archived VAT number. Returns that company's section. */
async function openMergeForm(phone) {
  await addCompany(phone, { name: 'Example Cooling', vatNumber: ARCHIVED_VAT_NUMBER });
  await openBackupScreen(phone);
  await selectArchives(phone, archives);
  return phone.getByRole('group', { name: 'Ψυκτική Δοκιμής' });
}

test('backup: back up, delete all and restore gives the same rows and files', async ({ phone }) => {
  await restoreArchives(phone, archives);
  const expected = await readSignedData(phone);
  expect(expected.reports).toHaveLength(6);

  await openBackupScreen(phone);
  const { bytes } = await saveBackup(phone);
  await phone.restart();
  await deleteAllData(phone);
  await restoreArchives(phone, [bytes]);

  expect(await readSignedData(phone)).toEqual(expected);
});

test('backup: a saved backup replaces the hint on Home with its date in Settings', async ({ openPhone }) => {
  const phone = await openPhone({ before: (page) => page.clock.install({ time: '2027-03-01T09:00:00+02:00' }) });
  await loadReports(phone);

  await phone.getByRole('button', { name: '5 reports over 30 days old exist only on this phone' }).click();
  await saveBackup(phone);

  await tapButton(phone, 'Back');
  await expect(phone.getByText('Time for a backup')).toHaveCount(0);
  await tapButton(phone, 'Settings');
  await expect(getVisibleText(phone, 'Last backup: 01/03/2027')).toBeVisible();
});

test('backup: a truncated archive is refused with a message', async ({ phone }) => {
  await openBackupScreen(phone);

  await selectArchives(phone, [archives[0].subarray(0, -100)]);

  await expect(phone.getByRole('alert')).toContainText('The backup is damaged or incomplete');
  expect(await phone.sql('SELECT name FROM companies')).toEqual([]);
});

test('backup: the restore form shows its validation errors beside the company', async ({ phone }) => {
  const company = await openMergeForm(phone);

  await company.getByRole('textbox', { name: 'Next number (11 or higher)' }).fill('9');
  await tapButton(phone, 'Confirm and restore');

  await expect(company.getByRole('alert')).toContainText(['whether it is the same company', 'can’t go down']);
});

test('backup: a merged company continues from the confirmed number', async ({ phone }) => {
  const company = await openMergeForm(phone);

  await company.getByRole('radio', { name: 'Yes, merge them' }).click();
  await company.getByRole('textbox', { name: 'Next number (11 or higher)' }).fill('15');
  await tapButton(phone, 'Confirm and restore');
  await tapButton(phone, 'Done');

  await expect(activeCompany(phone)).toContainText(/Example Cooling.*A15/);
});

test('delete all: counts the reports that exist only on the phone and those that an office keeps', async ({
  phone,
}) => {
  await loadReports(phone);

  await openDeleteAllScreen(phone);

  await expect(getVisibleText(phone, '5 reports exist only on this phone')).toBeVisible();
  await expect(getVisibleText(phone, 'An office keeps the 1 report that it received')).toBeVisible();
});

test('delete all: no stored byte holds a name afterwards', async ({ phone }) => {
  await restoreArchives(phone, archives);
  await openBackupScreen(phone);
  await saveBackup(phone);
  await tapButton(phone, 'Back');
  await tapButton(phone, 'Back');
  expect(await findStoresContaining(phone, BAKERY.name)).toEqual(['database', 'files']);

  await deleteAllData(phone);

  for (const name of [BAKERY.name, 'Ιχθυοπωλείο Δείγμα', 'Τεχνικός Δοκιμής']) {
    expect(await findStoresContaining(phone, name), name).toEqual([]);
  }
});

test('delete all: the app stores new data without a restart', async ({ phone }) => {
  await addCompany(phone, { name: 'Example Cooling', nextNumber: 7 });
  await deleteAllData(phone);

  await addCompany(phone, { name: 'Example Heating' });

  await phone.restart();
  await expect(activeCompany(phone)).toContainText(/Example Heating.*A1/);
});
