import { decodeImage, hasColorAt, isCopyOf, photoFile, samplePhoto } from '../support/images.js';
import { editorOn } from './support/editor.js';
import { expect, test } from './support/fixtures.js';
import { createCompany, openSection } from './support/office.js';
import { openSignableDraft } from './support/signableDraft.js';
import { drawStroke, getButton, sharePdf, signAndFinalize } from './support/signing.js';

const RED = '#FF2D20';
const GREEN = '#14D95A';
const UPPER_POINT = [0.5, 0.25];
const LOWER_POINT = [0.5, 0.75];

const LANDSCAPE_JPEG = await samplePhoto({ seed: 1, width: 1000, height: 750 });
const PORTRAIT_JPEG = await samplePhoto({ seed: 2, width: 750, height: 1000 });

const getCaptionField = (phone) => phone.getByRole('textbox', { name: 'Caption' });

/** Draws a horizontal line through the point `[x, y]`. */
async function drawMark(phone, colorName, [x, y]) {
  await phone.getByRole('radio', { name: colorName, exact: true }).click();
  await drawStroke(phone.getByRole('img', { name: 'Photo to draw on' }), [
    [x - 0.2, y],
    [x + 0.2, y],
  ]);
}

async function saveMarks(phone) {
  await getButton(phone, 'Save').click();
  await expect(getButton(phone, 'Save')).toBeHidden();
}

/** From the editor, adds a red upper and a green lower mark to the first photo. The viewer stays open. */
async function markFirstPhoto(phone) {
  await getButton(phone, 'Open photo 1').click();
  await getButton(phone, 'Mark').click();
  await drawMark(phone, 'Red', UPPER_POINT);
  await drawMark(phone, 'Green', LOWER_POINT);
  await saveMarks(phone);
}

test('photo markup: marks are in the PDF’s image, in their colors and positions', async ({ phone }) => {
  await openSignableDraft(phone, { photos: [PORTRAIT_JPEG] });
  await markFirstPhoto(phone);
  await getButton(phone, 'Done').click();
  await signAndFinalize(phone);

  const photo = (await sharePdf(phone)).images.at(-1);
  expect(hasColorAt(photo, UPPER_POINT, RED)).toBe(true);
  expect(hasColorAt(photo, LOWER_POINT, GREEN)).toBe(true);
});

test('photo markup: Undo removes the last mark, also after it was saved', async ({ phone }) => {
  await openSignableDraft(phone, { photos: [LANDSCAPE_JPEG] });
  await markFirstPhoto(phone);
  await getButton(phone, 'Mark').click();
  await getButton(phone, 'Undo').click();
  await saveMarks(phone);
  await getButton(phone, 'Done').click();

  const [photo] = (await sharePdf(phone, 'Share unsigned draft')).images;
  expect(hasColorAt(photo, UPPER_POINT, RED)).toBe(true);
  expect(hasColorAt(photo, LOWER_POINT, GREEN)).toBe(false);
});

test('photo markup: a moved photo is printed at its new position with its caption', async ({ phone }) => {
  await openSignableDraft(phone, { photos: [LANDSCAPE_JPEG, PORTRAIT_JPEG] });
  await getButton(phone, 'Open photo 1').click();
  await getCaptionField(phone).fill('After');
  await getButton(phone, 'Next photo').click();
  await getCaptionField(phone).fill('Before');
  await getButton(phone, 'Move earlier').click();
  await getButton(phone, 'Done').click();
  await signAndFinalize(phone);

  const pdf = await sharePdf(phone);
  expect(pdf.text).toMatch(/Photo 1 Before\s+Photo 2 After/);
  expect(await isCopyOf(pdf.images.at(-2), PORTRAIT_JPEG)).toBe(true);
  expect(await isCopyOf(pdf.images.at(-1), LANDSCAPE_JPEG)).toBe(true);
});

test('photo markup: marks and captions reach the office', async ({ page, openPhone, server }) => {
  const { image } = await createCompany(page, server.url, {
    name: 'Example Cooling',
    technicianName: 'Sample Technician',
  });
  const phone = await openPhone({ apiUrl: server.url });
  await getButton(phone, 'Scan QR code').click();
  const [chooser] = await Promise.all([
    phone.waitForEvent('filechooser'),
    getButton(phone, 'Choose a picture of the code').click(),
  ]);
  await chooser.setFiles({ name: 'code.png', mimeType: 'image/png', buffer: image });
  await getButton(phone, 'Confirm').click();

  const editor = editorOn(phone);
  await editor.startNew();
  await editor.fillIn({ name: 'Example Bakery', photos: [await photoFile()] });
  await markFirstPhoto(phone);
  await getCaptionField(phone).fill('Leak <2 bar');
  await getButton(phone, 'Done').click();
  const upload = phone.waitForResponse((response) => response.status() === 201, { timeout: 0 });
  await signAndFinalize(phone);
  await upload;

  await openSection(page, 'Reports');
  await page.getByRole('row', { name: 'Example Bakery' }).getByRole('link').first().click();
  const officePhoto = page.getByRole('figure', { name: 'Leak <2 bar' }).getByRole('img');
  const response = await page.request.get(await officePhoto.evaluate((element) => element.src));
  expect(hasColorAt(await decodeImage(await response.body()), UPPER_POINT, RED)).toBe(true);
});

test('photo markup: after the customer has signed, marking requires a new signature', async ({ phone }) => {
  const editor = await openSignableDraft(phone, { photos: [LANDSCAPE_JPEG], isSigned: true });
  await getButton(phone, 'Open photo 1').click();
  await expect(phone.getByRole('heading', { name: 'Photo 1 of 1' })).toBeVisible();
  await expect(getButton(phone, 'Mark')).toBeHidden();
  await expect(getCaptionField(phone)).toBeHidden();
  await getButton(phone, 'Close').click();

  await getButton(phone, 'Edit').click();
  await editor.button('lock.confirm').click();
  await markFirstPhoto(phone);
  await getButton(phone, 'Done').click();
  await getButton(phone, 'Finalize').click();
  await expect(phone.getByText('The customer’s signature is missing.')).toBeVisible();
});

test('photo viewer: a swipe shows the next photo', async ({ phone }) => {
  await openSignableDraft(phone, { photos: [LANDSCAPE_JPEG, PORTRAIT_JPEG] });
  await getButton(phone, 'Open photo 1').click();
  await drawStroke(phone.getByRole('dialog'), [
    [0.7, 0.3],
    [0.5, 0.3],
    [0.1, 0.3],
  ]);
  await expect(phone.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
});
