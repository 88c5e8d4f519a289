import { activeCompany, openCompany, openTab } from './support/companies.js';
import { expect, test } from './support/fixtures.js';
import { seedPhone } from './support/seedPhone.js';

const COMPANY_NAME = 'Example Cooling';

const pressButton = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

async function addCompanyWithReport(services) {
  const companyId = await services.addCompany({ name: COMPANY_NAME, nextNumber: 7 });
  await services.writeReport(companyId);
}

async function openDeleteDialog(phone) {
  await openCompany(phone, COMPANY_NAME);
  await pressButton(phone, 'Delete company');
  return phone.getByRole('dialog');
}

test('companies: a draft blocks deletion', async ({ phone }) => {
  await seedPhone(phone, async (services) => {
    const companyId = await services.addCompany({ name: COMPANY_NAME });
    await services.fillIn(await services.drafts.start({ companyId }));
  });

  const dialog = await openDeleteDialog(phone);

  await expect(dialog).toContainText('This company has drafts');
  await expect(dialog.getByRole('button')).toHaveText(['Close']);
});

test('companies: the deletion dialog counts the unsent reports', async ({ phone }) => {
  await seedPhone(phone, async (services) => {
    await addCompanyWithReport(services);
    await services.database.run(`UPDATE reports SET uploadState = 'pending'`);
  });

  await expect(await openDeleteDialog(phone)).toContainText('1 report hasn’t reached the office');
});

test('companies: a deleted company is restored with its reports and counter', async ({ phone }) => {
  await seedPhone(phone, addCompanyWithReport);
  await pressButton(await openDeleteDialog(phone), 'Delete');
  await expect(phone.getByText('1 signed report kept')).toBeVisible();

  await pressButton(phone, 'Restore');
  await openTab(phone, 'Home');

  await expect(activeCompany(phone)).toContainText('Next report A8');
  await expect(phone.getByRole('button', { name: 'A7' })).toBeVisible();
});

test('companies: erasing a deleted company removes its reports and their files', async ({ phone }) => {
  await seedPhone(phone, addCompanyWithReport);
  await pressButton(await openDeleteDialog(phone), 'Delete');
  expect(await phone.storedFiles('reports')).not.toEqual([]);

  await pressButton(phone, 'Erase');
  await pressButton(phone, 'Erase for good');

  await expect(phone.getByRole('heading', { name: 'Removed companies' })).toBeHidden();
  expect(await phone.sql('SELECT id FROM reports')).toEqual([]);
  await expect.poll(() => phone.storedFiles('reports')).toEqual([]);
});
