import sharp from 'sharp';
import { logoFile } from '../support/images.js';
import { addCompany, fillCompany, openCompany, pickLogo } from './support/companies.js';
import { expect, test } from './support/fixtures.js';
import { seedPhone } from './support/seedPhone.js';
import { SETUP_CODE } from './support/tour/records.js';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Drags a corner of the cropper's frame the given shares of the way to the opposite one. */
async function dragCorner(phone, corner, opposite, { across, down }) {
  const from = await phone.getByTestId(`crop-${corner}`).boundingBox();
  const to = await phone.getByTestId(`crop-${opposite}`).boundingBox();
  const [x, y] = [from.x + from.width / 2, from.y + from.height / 2];
  await phone.mouse.move(x, y);
  await phone.mouse.down();
  await phone.mouse.move(x + (to.x - from.x) * across, y + (to.y - from.y) * down, { steps: 40 });
  await phone.mouse.up();
}

test('companies: a cropped logo stays wide and transparent, and can be removed', async ({ phone }) => {
  await button(phone, 'Add manually').click();
  await fillCompany(phone, { name: 'Example Cooling' });
  await pickLogo(phone, { name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('not a picture') });
  await expect(phone.getByRole('alert')).toContainText(/This picture can.t be read/);

  await pickLogo(phone, await logoFile({ width: 600, height: 300 }));
  await dragCorner(phone, 'bottom-right', 'top-left', { across: 0.25, down: 0.5 });
  await button(phone, 'Use logo').click();
  await button(phone, 'Save').click();
  await openCompany(phone, 'Example Cooling');

  const [{ logoPath }] = await phone.sql('SELECT logoPath FROM companies');
  const logo = sharp(await phone.readFile(logoPath));
  const { width, height } = await logo.metadata();
  expect(Math.abs(width - 450)).toBeLessThan(12);
  expect(Math.abs(height - 150)).toBeLessThan(12);
  expect((await logo.stats()).isOpaque).toBe(false);

  await button(phone, 'Remove').click();
  await button(phone, 'Save').click();
  await expect.poll(() => phone.storedFiles('logos')).toEqual([]);
});

test('companies: bad input is explained beside its field, and nothing typed is lost', async ({ phone }) => {
  await button(phone, 'Add manually').click();
  await fillCompany(phone, { vatNumber: '12345678', address: '1 Example St', email: 'office', nextNumber: '1.000' });
  await button(phone, 'Save').click();
  await expect(phone.getByRole('alert')).toHaveText([/company.s name/, /9 digits/, /name@example/, /whole number/]);
  await expect(phone.getByRole('textbox', { name: 'Company name' })).toBeFocused();

  await button(phone, 'Back').click();
  await button(phone, 'Keep editing').click();
  await fillCompany(phone, { name: ' Ψύξη <Α> & "Β" ', vatNumber: 'el 123 456 783', email: '', nextNumber: ' 12' });
  await phone.getByRole('textbox', { name: 'Colleague’s name' }).fill('Maria Example');

  await button(phone, 'Save').click();
  await expect(phone.getByRole('button', { name: 'Ψύξη <Α> & "Β"' })).toContainText('Next report 12');
  expect(await phone.sql('SELECT name, vatNumber, address FROM companies')).toEqual([
    { name: 'Ψύξη <Α> & "Β"', vatNumber: '123456783', address: '1 Example St' },
  ]);
  expect(await phone.sql('SELECT fullName FROM technicians')).toEqual([{ fullName: 'Maria Example' }]);
});

test('companies: edits are kept by Save, also after a full disk, and dropped only when asked', async ({ phone }) => {
  await addCompany(phone, { name: 'Example Cooling', colleagues: ['Maria Example', 'Nikos Sample'] });
  await openCompany(phone, 'Example Cooling');
  await fillCompany(phone, { name: 'Mistake' });
  await button(phone, 'Back').click();
  await button(phone, 'Discard changes').click();

  await openCompany(phone, 'Example Cooling');
  await fillCompany(phone, { name: 'Example Heating', nextNumber: 40 });
  await button(phone, 'Remove Maria Example').click();
  await pickLogo(phone, await logoFile());
  await button(phone, 'Use logo').click();
  const mend = await phone.breakDevice('files.adopt');
  await button(phone, 'Save').click();
  await expect(phone.getByRole('alert')).toContainText('storage is full');
  await mend();
  await button(phone, 'Save').click();

  await expect(phone.getByRole('button', { name: 'Example Heating' })).toContainText('A40');
  expect(await phone.sql('SELECT fullName FROM technicians')).toEqual([{ fullName: 'Nikos Sample' }]);
  expect(await phone.storedFiles('logos')).toHaveLength(1);
});

test('companies: the return key focuses the next field', async ({ phone }) => {
  await button(phone, 'Add manually').click();

  await phone.getByRole('textbox', { name: 'Company name' }).press('Enter');

  await expect(phone.getByRole('textbox', { name: 'VAT number' })).toBeFocused();
});

test('companies: unsaved edits are kept when the stored company changes', async ({ phone }) => {
  await seedPhone(phone, (services) => services.sync.link(SETUP_CODE));
  await openCompany(phone, SETUP_CODE.name);
  await fillCompany(phone, { address: '2 Edited St' });

  // A report finalized from a reminder increments the counter. The switch's write then reloads the company.
  await phone.sql('UPDATE companies SET nextNumber = 2');
  await phone.getByRole('switch', { name: 'Upload signed reports' }).click();

  await expect(phone.getByRole('textbox', { name: 'Next number' })).toHaveValue('2');
  await expect(phone.getByRole('textbox', { name: 'Address' })).toHaveValue('2 Edited St');
});

test('companies: a company from a setup code without a token keeps its own colleagues', async ({ phone }) => {
  await seedPhone(phone, (services) => services.sync.link({ ...SETUP_CODE, portalToken: null }));
  await openCompany(phone, SETUP_CODE.name);

  await phone.getByRole('textbox', { name: 'Colleague’s name' }).fill('Maria Example');
  await button(phone, 'Save').click();
  await openCompany(phone, SETUP_CODE.name);

  await expect(button(phone, 'Remove Maria Example')).toBeVisible();
});
