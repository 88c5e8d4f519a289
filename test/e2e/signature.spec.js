import { PHOTO_JPEG } from '../support/phone.js';
import { expect, test } from './support/fixtures.js';
import { CUSTOMER_NAME, openFromHome, openSignableDraft } from './support/signableDraft.js';
import {
  DIAGONALS,
  drawStroke,
  finalizeReport,
  getButton,
  getSignaturePad,
  identifyDiagonal,
  sharePdf,
  signAndSave,
  signAsCustomer,
} from './support/signing.js';

const readSignatures = (phone) => phone.sql('SELECT role FROM signatures ORDER BY role');

async function openDraftWithDefaultSignature(phone, points) {
  await openSignableDraft(phone);
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Settings').click();
  await phone.getByRole('button', { name: 'Add your signature' }).click();
  await signAndSave(phone, { points });
  await getButton(phone, 'Back').click();
  await openFromHome(phone);
}

test('review: the customer sees every section and the acceptance text', async ({ phone }) => {
  await openSignableDraft(phone, {
    diagnosis: 'Leaking valve',
    tasksDone: 'Replaced the valve',
    equipment: [{ id: 'equipment-1', model: 'Cold room', serial: 'CR-2291' }],
    parts: [{ id: 'part-1', description: 'Filter drier', code: 'DML-083', quantity: '1,5' }],
    photos: [PHOTO_JPEG],
  });
  await getButton(phone, 'Customer’s signature').click();
  await expect(phone.getByText('I have read this report and accept')).toBeInViewport();

  const expectedTexts = [CUSTOMER_NAME, '2:30', 'Leaking valve', 'Replaced the valve', 'CR-2291', 'DML-083', '1.5'];
  for (const text of expectedTexts) {
    await expect(phone.getByText(text, { exact: true }).filter({ visible: true })).toHaveCount(1);
  }
  await expect(phone.getByRole('img', { name: 'Photo 1', exact: true })).toBeAttached();
});

test('review: remarks survive a restart before the signature', async ({ phone }) => {
  const remarksField = phone.getByRole('textbox', { name: 'Your remarks' });
  await openSignableDraft(phone);
  await getButton(phone, 'Customer’s signature').click();
  await remarksField.fill('Call first.');
  await expect
    .poll(() => phone.sql('SELECT customerRemarks FROM drafts'))
    .toEqual([{ customerRemarks: 'Call first.' }]);

  await phone.restart();
  await openFromHome(phone);
  await getButton(phone, 'Customer’s signature').click();
  await expect(remarksField).toHaveValue('Call first.');
});

test('signature: a blank pad and a dot are rejected', async ({ phone }) => {
  await openSignableDraft(phone);
  await getButton(phone, 'Technician’s signature').click();
  await getButton(phone, 'Save').click();
  await expect(phone.getByRole('alert')).toHaveText('Sign in the box first.');

  await drawStroke(getSignaturePad(phone), [[0.5, 0.5]]);
  await getButton(phone, 'Save').click();
  await expect(phone.getByRole('alert')).toContainText('too small for a signature');
  expect(await readSignatures(phone)).toEqual([]);
});

test('signature: a missing name is rejected, and the strokes are kept', async ({ phone }) => {
  const nameField = phone.getByRole('textbox', { name: 'Signer’s name' });
  await openSignableDraft(phone);
  await getButton(phone, 'Customer’s signature').click();
  await getButton(phone, 'Sign').click();
  await drawStroke(getSignaturePad(phone));
  await nameField.fill('  ');
  await getButton(phone, 'Save').click();
  await expect(phone.getByRole('alert')).toHaveText('Enter the name of the person signing.');
  expect(await readSignatures(phone)).toEqual([]);

  await nameField.fill('Shift Manager');
  await getButton(phone, 'Save').click();
  await expect(phone.getByText('Shift Manager, at')).toBeVisible();
});

test('signature: a failed save is shown, and the strokes are kept', async ({ phone }) => {
  await openSignableDraft(phone);
  await getButton(phone, 'Technician’s signature').click();
  await drawStroke(getSignaturePad(phone));
  const restoreFiles = await phone.breakDevice('files.write');
  await getButton(phone, 'Save').click();
  await expect(phone.getByRole('alert')).toContainText(/space|storage/);

  await restoreFiles();
  await getButton(phone, 'Save').click();
  await expect(phone.getByText('Signed at')).toBeVisible();
});

test('signature: the device is locked to landscape only while the screen is open', async ({ phone }) => {
  await getButton(phone, 'Settings').click();
  await phone.getByRole('button', { name: 'Add your signature' }).click();
  await expect(phone.locator('html')).toHaveAttribute('data-orientation', 'landscape');
  await getButton(phone, 'Back').click();
  await expect(phone.locator('html')).toHaveAttribute('data-orientation', 'portrait');
});

test('signature: the customer’s signature makes the form read-only', async ({ phone }) => {
  const editor = await openSignableDraft(phone);
  await signAsCustomer(phone);

  await expect(editor.field('diagnosis')).not.toBeEditable();
  for (const field of await phone.getByRole('textbox').all()) await expect(field).not.toBeEditable();
  await expect(editor.button('parts.add')).toBeHidden();
  await expect(editor.button('photos.gallery')).toBeHidden();
});

test('signature: back from the review, the form ignores taps until the draft is read again', async ({ phone }) => {
  const editor = await openSignableDraft(phone);
  await editor.button('signatures.customer.title').click();
  await phone.getByRole('textbox', { name: 'Your remarks (optional)' }).waitFor();
  const resumeQueries = await phone.suspendQueries('FROM drafts JOIN reports');

  await getButton(phone, 'Back').click();
  await editor.field('name').click({ force: true });
  await expect(editor.field('name')).not.toBeFocused();

  await resumeQueries();
  await editor.field('name').click();
  await expect(editor.field('name')).toBeFocused();
});

test('signature: Edit warns, then removes only the customer’s signature', async ({ phone }) => {
  const editor = await openSignableDraft(phone, { isSigned: true });
  await getButton(phone, 'Edit').click();
  await expect(phone.getByRole('dialog')).toContainText('Editing removes the customer’s signature');
  expect(await readSignatures(phone)).toEqual([{ role: 'customer' }, { role: 'technician' }]);

  await editor.button('lock.confirm').click();
  await expect(editor.field('diagnosis')).toBeEditable();
  expect(await readSignatures(phone)).toEqual([{ role: 'technician' }]);
});

test('default signature: it is shown in the editor and printed as the technician’s', async ({ phone }) => {
  await openDraftWithDefaultSignature(phone, DIAGONALS.ascending);
  await expect(phone.getByText('Your default signature')).toBeVisible();
  await signAsCustomer(phone);
  await finalizeReport(phone);

  const [, technicianSignature] = (await sharePdf(phone)).images;
  expect(identifyDiagonal(technicianSignature)).toBe('ascending');
});

test('default signature: a replacement is printed instead', async ({ phone }) => {
  await openDraftWithDefaultSignature(phone, DIAGONALS.ascending);
  await getButton(phone, 'Replace signature').click();
  await signAndSave(phone, { points: DIAGONALS.descending });
  await signAsCustomer(phone);
  await finalizeReport(phone);

  const [, technicianSignature] = (await sharePdf(phone)).images;
  expect(identifyDiagonal(technicianSignature)).toBe('descending');
});
