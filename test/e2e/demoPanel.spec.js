import logins from '../../dev/logins.json' with { type: 'json' };
import { expect, getButton, test } from './support/sync.js';

const [{ name: companyName }] = logins[0].setupCodes;

const getPhoneFrame = (page) => page.getByTitle('Fieldslip on a phone').contentFrame();
const showCodeToCamera = (page) =>
  getButton(page.getByRole('region', { name: companyName }), 'Show to the camera').click();

// `page` has no camera permission, like a computer without a camera.
test.beforeEach(({ page }) => page.goto('/?api='));

test('demo panel: a code shown before the scanner opens is read without a camera', async ({ page }) => {
  const phone = getPhoneFrame(page);
  await showCodeToCamera(page);
  await getButton(phone, 'Scan QR code').click();
  await expect(phone.getByRole('heading', { name: companyName })).toBeVisible();
});

test('demo panel: a code shown after the camera was denied is read', async ({ page }) => {
  const phone = getPhoneFrame(page);
  await getButton(phone, 'Scan QR code').click();
  await phone.getByText('The camera is not allowed').waitFor();
  await showCodeToCamera(page);
  await expect(phone.getByRole('heading', { name: companyName })).toBeVisible();
});

test('demo panel: airplane mode disconnects and reconnects the phone', async ({ page }) => {
  const phone = getPhoneFrame(page);
  const offlineStrip = phone.getByText('Offline. Your work is kept');
  await getButton(phone, 'Scan QR code').waitFor();

  await page.getByLabel('Airplane mode').check();
  await expect(offlineStrip).toBeVisible();
  await page.getByLabel('Airplane mode').uncheck();
  await expect(offlineStrip).toBeHidden();
});
