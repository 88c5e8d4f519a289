import { expect, test } from './support/editorFixtures.js';

/** The clock face reads the pointer's position, so its digits are not click targets themselves. */
async function tapClockFace(dialog, digits) {
  const { x, y, width, height } = await dialog.getByText(digits, { exact: true }).first().boundingBox();
  await dialog.page().mouse.click(x + width / 2, y + height / 2);
}

test('clock dialog: hour 00 and minute 45 select 00:45', async ({ phone, editor }) => {
  const dialog = phone.getByRole('dialog');
  await editor.enter({ departure: '10:00' });
  await editor.button('times.departure.pick').click();

  await tapClockFace(dialog, '00');
  await tapClockFace(dialog, '45');
  await dialog.getByRole('button', { name: 'Done' }).click();

  await expect(editor.field('departure')).toHaveValue('00:45');
});
