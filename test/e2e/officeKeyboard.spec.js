import { createTestOffice } from '../support/testOffice.js';
import { expect, test } from './support/fixtures.js';

const MAX_TAB_PRESSES = 80;

/** Presses Tab until `locator` has the focus, and checks that it has a focus outline. */
async function tabTo(page, locator) {
  const isFocused = () => locator.evaluate((element) => element === document.activeElement);
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES && !(await isFocused()); pressCount += 1) {
    await page.keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
  await expect(locator).toHaveCSS('outline-style', 'solid');
}

async function typeInto(page, label, text) {
  await tabTo(page, page.getByLabel(label));
  await page.keyboard.type(text);
}

async function pressEnter(page) {
  const loadEvent = page.waitForEvent('load');
  await page.keyboard.press('Enter');
  await loadEvent;
}

async function activateControl(page, role, name) {
  await tabTo(page, page.getByRole(role, { name, exact: true }));
  await pressEnter(page);
}

test('accessibility: the office creates a company and a task by keyboard alone', async ({ page, server }) => {
  await page.goto(server.url);
  await typeInto(page, 'Company name', 'Aegean Cooling');
  await typeInto(page, 'First technician', 'Nikos');
  await pressEnter(page);
  await activateControl(page, 'button', 'I have saved the key');

  await activateControl(page, 'link', 'New task');
  await typeInto(page, 'Customer name', 'Harbour Hotel');
  await typeInto(page, 'Technician', 'N');
  await activateControl(page, 'button', 'Create task');

  await expect(page.getByRole('row', { name: 'Harbour Hotel' })).toContainText('Nikos');
});

test('accessibility: the office finds and invoices a report by keyboard alone', async ({ page, server }) => {
  const office = await createTestOffice(server);
  await office.uploadReport();
  await page.goto(`${server.url}/sign-in`);
  await typeInto(page, 'Office key', office.officeKey);
  await pressEnter(page);

  await typeInto(page, 'Search reports', 'LB24');
  await pressEnter(page);
  await typeInto(page, 'Select A1-1', ' ');
  await activateControl(page, 'button', 'Mark as invoiced');
  await activateControl(page, 'link', 'A1-1');

  await expect(page.getByRole('button', { name: 'Mark as not invoiced' })).toBeVisible();
});
