import { expect, FREQUENT_PART, KNOWN_EQUIPMENT, openBlankDraft, test } from './support/editorFixtures.js';
import { barcodePng } from './support/fakeCamera.js';

const showCode128 = async (camera, text) => camera.show(await barcodePng(text, 'Code128'));

test('barcode: a known serial fills in its model', async ({ camera, openDraftWithHistory }) => {
  const editor = await openDraftWithHistory();
  await editor.addRow('equipment');
  await showCode128(camera, KNOWN_EQUIPMENT.serial);

  await editor.button('equipment.scan').click();

  await expect(editor.field('serial')).toHaveValue(KNOWN_EQUIPMENT.serial);
  await expect(editor.field('model')).toHaveValue(KNOWN_EQUIPMENT.model);
});

test('barcode: a known part code fills in its description', async ({ camera, openDraftWithHistory }) => {
  const editor = await openDraftWithHistory();
  await editor.addRow('parts');
  await showCode128(camera, FREQUENT_PART.code);

  await editor.button('parts.scan').click();

  await expect(editor.field('code')).toHaveValue(FREQUENT_PART.code);
  await expect(editor.field('description')).toHaveValue(FREQUENT_PART.description);
});

test('barcode: closing the scanner without a result keeps the typed serial', async ({ phone, editor }) => {
  await editor.addRow('equipment', { serial: 'CR40' });

  await editor.button('equipment.scan').click();
  await expect(phone.getByText('Point the camera at the barcode')).toBeVisible();
  await phone.getByRole('button', { name: 'Close' }).click();

  await expect(editor.field('serial')).toHaveValue('CR40');
});

test('barcode: with the camera denied, the serial can still be typed', async ({ openPhone }) => {
  const editor = await openBlankDraft(await openPhone({ permissions: [] }));
  await editor.addRow('equipment', { serial: 'CR40' });

  await editor.button('equipment.scan').click();
  await editor.button('scan.typeInstead').click();
  await expect(editor.field('serial')).toHaveValue('CR40');

  await editor.field('serial').fill('CR40-7');
  await expect.poll(editor.storedForm).toMatchObject({ equipment: [{ serial: 'CR40-7' }] });
});
