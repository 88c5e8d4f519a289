import { activeCompany, addCompany, switchCompany } from './support/companies.js';
import { editorOn } from './support/editor.js';
import { expect, test } from './support/fixtures.js';
import { signAndFinalize } from './support/signing.js';

const getReportHeading = (phone, number) => phone.getByRole('heading', { name: `Report ${number}`, exact: true });

test('acceptance 8: each company numbers its own reports', async ({ phone }) => {
  const editor = editorOn(phone);
  await addCompany(phone, { name: 'Alpha Cooling', prefix: 'A', nextNumber: 7 });
  await addCompany(phone, { name: 'Beta Lifts', prefix: 'B', nextNumber: 1 });

  for (const [companyName, expectedNumber] of [
    ['Alpha Cooling', 'A7'],
    ['Beta Lifts', 'B1'],
  ]) {
    await switchCompany(phone, companyName);
    await editor.startNew();
    await editor.fillIn();
    await signAndFinalize(phone);
    await expect(getReportHeading(phone, expectedNumber)).toBeVisible();
    await phone.getByRole('button', { name: 'Back' }).click();
  }

  await expect(activeCompany(phone)).toContainText('B2');
  await switchCompany(phone, 'Alpha Cooling');
  await expect(activeCompany(phone)).toContainText('A8');
});
