import { activeCompany, addCompany } from './support/companies.js';
import { expect, test } from './support/fixtures.js';

test('recovery: a screen that fails to render leads back to Home, with the data whole', async ({ phone, watchdog }) => {
  watchdog.expectError(/Unreadable version/);
  await addCompany(phone, { name: 'Example Cooling' });
  await phone.evaluate(() => {
    Object.defineProperty(window.preview.device, 'appVersion', {
      get() {
        throw new Error('Unreadable version');
      },
    });
  });

  await phone.getByRole('button', { name: 'Settings' }).click();
  await expect(phone.getByRole('heading', { name: 'This screen ran into a problem' })).toBeVisible();
  // By keyboard, because a development server lays its own error report over the page.
  await phone.getByRole('button', { name: 'Back to Home' }).press('Enter');
  await expect(activeCompany(phone)).toContainText('Example Cooling');
});

test('recovery: a failed start names its cause and can be tried again', async ({ openPhone }) => {
  const failStorageOnce = () => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key !== 'settings') return getItem.call(this, key);
      Storage.prototype.getItem = getItem;
      throw new Error('No space left on device');
    };
  };
  const phone = await openPhone({ before: (page) => page.addInitScript(failStorageOnce) });

  await expect(phone.getByRole('heading', { name: 'Fieldslip couldn’t start' })).toBeVisible();
  await expect(phone.getByText('The phone’s storage is full.')).toBeVisible();
  await phone.getByRole('button', { name: 'Try again' }).click();
  await addCompany(phone);
});
