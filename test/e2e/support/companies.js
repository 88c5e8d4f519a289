import { expect } from '@playwright/test';

const LABELS = {
  name: 'Company name',
  vatNumber: 'VAT number',
  address: 'Address',
  phone: 'Phone',
  email: 'Email',
  prefix: 'Number prefix',
  nextNumber: 'Next number',
};

export const openTab = (phone, name) => phone.getByRole('tab', { name }).click();

export async function fillCompany(phone, fields) {
  for (const [field, value] of Object.entries(fields)) {
    await phone.getByRole('textbox', { name: LABELS[field], exact: true }).fill(String(value));
  }
}

/** Picks a file from the gallery, which opens the cropper. */
export async function pickLogo(phone, file) {
  const gallery = phone.waitForEvent('filechooser');
  await phone.getByRole('button', { name: 'Choose a logo' }).click();
  await (await gallery).setFiles(file);
}

/** Adds a company by hand from any tab, in English, and ends on Home with it active. `logo` is a file for the gallery. */
export async function addCompany(phone, { name = 'Example Cooling', logo, colleagues = [], ...fields } = {}) {
  await openTab(phone, 'Companies');
  await phone.getByRole('button', { name: 'Add manually' }).click();
  await fillCompany(phone, { name, prefix: 'A', ...fields });
  if (logo) {
    await pickLogo(phone, logo);
    await phone.getByRole('button', { name: 'Use logo' }).click();
    await expect(phone.getByRole('img', { name: 'Company logo' })).toBeVisible();
  }
  for (const colleague of colleagues) {
    await phone.getByRole('textbox', { name: 'Colleague’s name' }).fill(colleague);
    await phone.getByRole('button', { name: 'Add colleague' }).click();
  }
  await phone.getByRole('button', { name: 'Save' }).click();
  await openTab(phone, 'Home');
  await expect(activeCompany(phone)).toContainText(name);
}

/** Home's switcher, which shows the active company and its next number. */
export const activeCompany = (phone) => phone.getByRole('button', { name: 'Next report', expanded: false });

export async function switchCompany(phone, name) {
  await activeCompany(phone).click();
  await phone.getByRole('radio', { name }).click();
  await expect(activeCompany(phone)).toContainText(name);
}

export async function openCompany(phone, name) {
  await openTab(phone, 'Companies');
  await phone.getByRole('button', { name }).click();
}
