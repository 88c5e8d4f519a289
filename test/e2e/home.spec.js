import { subDays } from 'date-fns';
import { activeCompany, addCompany, switchCompany } from './support/companies.js';
import { expect, test } from './support/fixtures.js';
import { seedPhone } from './support/seedPhone.js';

test('acceptance 1: a fresh install asks for a company and shows no reports', async ({ phone }) => {
  await expect(phone.getByRole('heading')).toHaveText(['Fieldslip', 'Add a company to start']);
  await expect(phone.getByRole('button', { name: 'Scan QR code' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'New report' })).toBeHidden();
  expect(await phone.sql('SELECT id FROM reports')).toEqual([]);

  await phone.getByRole('button', { name: 'Add manually' }).click();
  await expect(phone.getByRole('heading', { name: 'New company' })).toBeVisible();
});

test('home: a draft stays with its company, and the chosen company outlasts a restart', async ({ phone }) => {
  const draft = phone.getByRole('button', { name: 'No customer yet' });
  await addCompany(phone, { name: 'Example Cooling' });
  await addCompany(phone, { name: 'Sample Lifts', prefix: 'B' });
  await phone.getByRole('button', { name: 'New report' }).click();
  await phone.getByRole('textbox', { name: 'Diagnosis' }).fill('Door sticks');
  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(draft).toContainText('Door sticks');

  await switchCompany(phone, 'Example Cooling');
  await expect(draft).toBeHidden();
  await switchCompany(phone, 'Sample Lifts');
  await phone.restart();
  await expect(activeCompany(phone)).toContainText('Sample Lifts');
  await expect(draft).toBeVisible();
});

test('home: the search button opens all reports', async ({ phone }) => {
  await seedPhone(phone, (services) => services.addCompany());

  await phone.getByRole('button', { name: 'Search reports' }).click();

  await expect(phone.getByRole('searchbox', { name: 'Search reports' })).toBeVisible();
});

test('backup: Home shows a hint when a report over 30 days old has no copy', async ({ phone }) => {
  await seedPhone(phone, async (services) => {
    services.device.clock = subDays(new Date(), 31);
    await services.writeReport(await services.addCompany());
  });

  await expect(phone.getByRole('button', { name: 'Time for a backup' })).toContainText('1 report over 30 days old');
});
