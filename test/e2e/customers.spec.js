import { openTab } from './support/companies.js';
import { editorOn } from './support/editor.js';
import { BAKERY, expect, getReportCard, HOTEL, OPEN_CASE_TITLE, openCustomer, test } from './support/history.js';

test('history: customers are found by name, VAT number, phone and address', async ({ phone }) => {
  await openTab(phone, 'Customers');
  const customerCards = phone.getByRole('button', { name: 'VAT' });

  for (const [query, expectedCustomer] of [
    ['παπαδοπουλοσ', BAKERY],
    ['EL 999 000 018', HOTEL],
    ['2421000001', BAKERY],
    ['πατρα', HOTEL],
  ]) {
    await phone.getByRole('searchbox').fill(query);
    await expect(customerCards).toHaveText([new RegExp(expectedCustomer.name)]);
  }
});

test('history: a case lists its visits in date order with their total', async ({ phone }) => {
  await openCustomer(phone, BAKERY);

  const openCase = phone.getByRole('group', { name: OPEN_CASE_TITLE });
  await expect(openCase.getByRole('button', { name: 'Breakdown' })).toHaveText([
    /^A1.*20\/11\/2026/,
    /^A2.*02\/12\/2026/,
  ]);
  await expect(openCase).toContainText('5:00 in total');
});

test('history: "New visit" starts a draft for the customer in a new case', async ({ phone }) => {
  await openCustomer(phone, BAKERY);
  await phone.getByRole('button', { name: 'New visit' }).click();

  await expect(editorOn(phone).field('name')).toHaveValue(BAKERY.name);
  const draftCases = await phone.sql(
    `SELECT caseId IN (SELECT id FROM cases) AS isExistingCase FROM reports WHERE status = 'draft'`,
  );
  expect(draftCases).toEqual([{ isExistingCase: 0 }]);
});

test('history: a case can be renamed', async ({ phone }) => {
  await openCustomer(phone, BAKERY);
  await phone.getByRole('group', { name: OPEN_CASE_TITLE }).getByRole('button', { name: 'Rename case' }).click();
  await phone.getByRole('textbox', { name: 'Title' }).fill('Leak in the back store');
  await phone.getByRole('button', { name: 'Save' }).click();

  await expect(phone.getByRole('group', { name: 'Leak in the back store' })).toBeVisible();
});

test('history: the customer list shows a saved edit', async ({ phone }) => {
  await openCustomer(phone, BAKERY);
  await phone.getByRole('button', { name: 'Edit customer' }).click();
  await phone.getByRole('textbox', { name: 'Customer name' }).fill('Φούρνος Δείγμα');
  await phone.getByRole('button', { name: 'Save' }).click();
  await phone.getByRole('heading', { name: 'Φούρνος Δείγμα' }).waitFor();
  await phone.getByRole('button', { name: 'Back' }).click();

  await expect(phone.getByRole('button', { name: 'Φούρνος Δείγμα' })).toBeVisible();
});

test('history: an edit with the VAT number of another customer is rejected', async ({ phone }) => {
  await openCustomer(phone, BAKERY);
  await phone.getByRole('button', { name: 'Edit customer' }).click();
  await phone.getByRole('textbox', { name: 'VAT number' }).fill(HOTEL.vatNumber);
  await phone.getByRole('button', { name: 'Save' }).click();

  await expect(phone.getByText(/Another customer .* VAT number/)).toBeVisible();
});

test('history: erasing a customer first lists their reports and marks the unsent ones', async ({ phone }) => {
  await openCustomer(phone, BAKERY);
  await phone.getByRole('button', { name: 'Erase customer' }).click();

  await expect(phone.getByRole('button', { name: 'Not sent' })).toHaveText([/^A3/, /^A2/, /^A1/]);
});

test('history: erasing a customer deletes their reports and files, and no others', async ({ phone }) => {
  await openCustomer(phone, BAKERY);
  await phone.getByRole('button', { name: 'Erase customer' }).click();
  await phone.getByText('What goes (3)').waitFor();
  await phone.getByRole('button', { name: 'Erase customer' }).click();
  await phone.getByRole('button', { name: 'Erase for good' }).click();
  await openTab(phone, 'Home');
  await expect(getReportCard(phone, 'A4')).toBeVisible();

  const reports = await phone.sql('SELECT id, number FROM reports');
  expect(reports.map(({ number }) => number)).toEqual(['A4']);
  const reportDirectories = (await phone.storedFiles('reports')).map((path) => path.split('/')[1]);
  expect(new Set(reportDirectories)).toEqual(new Set([reports[0].id]));
});
