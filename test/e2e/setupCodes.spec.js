import sharp from 'sharp';
import { LOGO_PNG } from '../support/phone.js';
import { activeCompany, addCompany, openTab } from './support/companies.js';
import { barcodePng } from './support/fakeCamera.js';
import { createCompany } from './support/office.js';
import { COMPANY_NAME, expect, getButton, getNotice, renderSetupCode, scanAndConfirm, test } from './support/sync.js';

async function pickGalleryImage(phone, png) {
  const fileChooser = phone.waitForEvent('filechooser');
  await getButton(phone, 'Choose a picture of the code').click();
  await (await fileChooser).setFiles({ name: 'code.png', mimeType: 'image/png', buffer: png });
}

test("acceptance 2: the portal's code is previewed, and confirming lists the company with its next number", async ({
  page,
  server,
  camera,
  openPhone,
}) => {
  const { image } = await createCompany(page, server.url, {
    name: COMPANY_NAME,
    vatNumber: '999000018',
    address: 'Οδός Δείγματος 12, Αθήνα',
    technicianName: 'Νίκος Δοκιμής',
    logo: LOGO_PNG,
  });
  const phone = await openPhone({ apiUrl: server.url });
  await camera.show(image);

  await getButton(phone, 'Scan QR code').click();
  await expect(phone.getByRole('heading', { name: COMPANY_NAME })).toBeVisible();
  await getButton(phone, 'Confirm').click();

  await openTab(phone, 'Companies');
  await expect(phone.getByRole('button', { name: COMPANY_NAME })).toContainText('A1-1');
});

test('a setup code is read from a gallery picture', async ({ phone, office }) => {
  await getButton(phone, 'Scan QR code').click();
  await pickGalleryImage(phone, await renderSetupCode(office.code));
  await getButton(phone, 'Confirm').click();
  await expect(activeCompany(phone)).toContainText(COMPANY_NAME);
});

test('a gallery picture without a QR code shows an error', async ({ phone }) => {
  await getButton(phone, 'Scan QR code').click();
  await pickGalleryImage(phone, LOGO_PNG);
  await expect(phone.getByRole('alert')).toContainText('No QR code was found in this picture');
});

test('another QR code shows "Not a company setup code", and scanning continues', async ({ phone, camera, office }) => {
  await camera.show(await barcodePng('https://example.com/menu'));
  await getButton(phone, 'Scan QR code').click();
  await expect(phone.getByRole('alert')).toContainText('Not a company setup code');

  await camera.show(await renderSetupCode(office.code));
  await expect(phone.getByRole('heading', { name: COMPANY_NAME })).toBeVisible();
});

test('a setup code is read while other QR codes are in the same frame', async ({ phone, camera, office }) => {
  const frame = sharp(await renderSetupCode(office.code))
    .extend({ left: 200, background: 'white' })
    .composite([
      { input: await barcodePng('first'), gravity: 'northwest' },
      { input: await barcodePng('second'), gravity: 'southwest' },
    ]);
  await camera.show(await frame.png().toBuffer());
  await getButton(phone, 'Scan QR code').click();
  await expect(phone.getByRole('heading', { name: COMPANY_NAME })).toBeVisible();
});

test('a code with an unknown version asks for an app update', async ({ phone, camera, office }) => {
  await camera.show(await renderSetupCode({ ...office.code, v: 2 }));
  await getButton(phone, 'Scan QR code').click();
  await expect(phone.getByRole('alert')).toContainText('Update the app');
});

test('with the camera denied, the Scan screen links to manual entry', async ({ openPhone }) => {
  const phone = await openPhone({ permissions: [] });
  await getButton(phone, 'Scan QR code').click();
  await expect(phone.getByText('The camera is not allowed')).toBeVisible();
  await getButton(phone, 'Enter the company manually').click();
  await expect(phone.getByRole('textbox', { name: 'Company name' })).toBeVisible();
});

test('a code that matches a manual company by VAT number is linked only after the user answers', async ({
  phone,
  camera,
  office,
}) => {
  await addCompany(phone, { vatNumber: office.code.vatNumber, nextNumber: 40 });
  await camera.show(await renderSetupCode(office.code));
  await openTab(phone, 'Companies');
  await getButton(phone, 'Scan QR code').click();
  await expect(getButton(phone, 'Confirm')).toBeDisabled();

  await phone.getByRole('radio', { name: 'Yes, link it' }).click();
  await getButton(phone, 'Confirm').click();
  await expect(phone.getByRole('button', { name: COMPANY_NAME })).toContainText('A1-40');
});

test('a build without a backend address adds the company and says why it cannot connect', async ({
  phone,
  camera,
  office,
}) => {
  await camera.show(await renderSetupCode(office.code));
  await getButton(phone, 'Scan QR code').click();
  await expect(getNotice(phone, 'has no server address')).toBeVisible();

  await getButton(phone, 'Confirm').click();
  await expect(activeCompany(phone)).toContainText('A1-1');
  await expect(getNotice(phone, 'Not updated')).toContainText('has no server address');
});

test('a revoked code for a connected company is refused with a message', async ({
  openPhone,
  server,
  camera,
  office,
  watchdog,
}) => {
  watchdog.expectFailedRequest(/\/tasks$/);
  const phone = await openPhone({ apiUrl: server.url });
  await getButton(phone, 'Scan QR code').click();
  await pickGalleryImage(phone, await renderSetupCode(await office.reissueCode()));
  await getButton(phone, 'Confirm').click();
  await openTab(phone, 'Companies');

  await camera.show(await renderSetupCode(office.code));
  await scanAndConfirm(phone);

  await expect(phone.getByRole('alert')).toContainText('This phone keeps the one it has');
});

test('the toast after a scan stays above the buttons of the Companies tab', async ({ openPhone, office }) => {
  const phone = await openPhone({ before: (page) => page.clock.install() });
  await openTab(phone, 'Companies');
  await getButton(phone, 'Scan QR code').click();
  await pickGalleryImage(phone, await renderSetupCode(office.code));
  await getButton(phone, 'Confirm').waitFor();
  // With the clock paused, the toast's animation and timeout advance only in `runFor`.
  await phone.clock.pauseAt(Date.now() + 60_000);

  await getButton(phone, 'Confirm').click();
  const toast = phone.getByRole('alert').filter({ hasText: 'is ready' });
  await toast.waitFor();
  await getButton(phone, 'Scan QR code').waitFor();

  await phone.clock.runFor(1000);
  await expect(async () => {
    await phone.clock.runFor(20);
    const toastBox = await toast.boundingBox();
    const buttonBox = await getButton(phone, 'Scan QR code').boundingBox();
    // The bar's border and padding, and the toast's margin.
    expect(buttonBox.y - (toastBox.y + toastBox.height)).toBe(25);
  }).toPass({ intervals: [100], timeout: 30_000 });
});
