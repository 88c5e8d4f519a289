import { editorOn } from './support/editor.js';
import { BAKERY, COLD_ROOM, expect, OPEN_CASE_TITLE, openCustomer, test } from './support/history.js';

test('equipment history: a machine of a customer shows every visit, diagnosis and part', async ({ phone }) => {
  await openCustomer(phone, BAKERY);
  await phone.getByRole('button', { name: COLD_ROOM.model }).click();

  await expect(phone.getByRole('button', { name: 'Breakdown' })).toHaveText([/^A2/, /^A1/]);
  for (const text of ['Refrigerant leak at the valve', '1.5 × Refrigerant R32', OPEN_CASE_TITLE, '1 × Filter drier']) {
    await expect(phone.getByText(text).filter({ visible: true })).toBeVisible();
  }
});

test('equipment history: a known serial in the editor opens its history', async ({ phone }) => {
  const editor = editorOn(phone);
  await editor.startNew();
  await editor.addRow('equipment', { serial: COLD_ROOM.serial.toLowerCase() });
  await editor.button('equipment.history').click();

  await expect(phone.getByRole('button', { name: BAKERY.name })).toHaveText([/^A2/, /^A1/]);
});
