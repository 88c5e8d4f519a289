import { createParts } from './support/editor.js';
import { expect, test } from './support/editorFixtures.js';

test('quantities: 1,5 and 1.5 reach the review as the same number', async ({ phone, editor }) => {
  await editor.fillIn({
    parts: [
      { description: 'Refrigerant', quantity: '1,5' },
      { description: 'Oil', quantity: '1.5' },
    ],
  });

  await editor.button('signatures.customer.title').click();

  await expect(phone.getByText(/\b1\.5\b/)).toHaveCount(2);
});

test('quantities: zero shows an error in its row', async ({ editor }) => {
  const row = await editor.addRow('parts', { description: 'Refrigerant', quantity: '0' });
  await editor.field('quantity').blur();

  await expect(row.getByRole('alert')).toHaveText('Enter a number above zero, like 2 or 1.5.');
});

test('rows: a new row takes the focus, and the return key moves through its fields', async ({ phone, editor }) => {
  await editor.button('parts.add').click();

  for (const name of ['description', 'code', 'quantity']) {
    await expect(editor.field(name)).toBeFocused();
    await phone.keyboard.press('Enter');
  }
});

test('rows: Undo restores a removed row at its index', async ({ editor }) => {
  const equipment = [
    { model: 'Chiller', serial: 'CH-1' },
    { model: 'Pump', serial: 'PU-2' },
  ];
  await editor.enter({ equipment });
  await editor.button('equipment.remove', { position: 1 }).click();
  await expect(editor.field('model')).toHaveValue('Pump');

  await editor.undoButton.click();

  await expect(editor.field('serial', editor.row('equipment', 1))).toHaveValue('CH-1');
  await expect.poll(editor.storedForm).toMatchObject({ equipment });
});

test('rows: a long list opens collapsed, and a tap expands one row for editing', async ({ editor }) => {
  await editor.reopenWithParts(createParts(12));
  await expect(editor.field('description')).toHaveCount(0);

  await editor.row('parts', 7).getByRole('button', { name: 'Copper fitting 7' }).click();
  await editor.field('quantity').fill('9');

  await expect.poll(async () => (await editor.storedForm()).parts[6].quantity).toBe('9');
});

test('rows: a long list shows its last eight rows until "Show all" is tapped', async ({ editor }) => {
  await editor.reopenWithParts(createParts(12));
  const rows = editor.section('parts').getByRole('group');
  await expect(rows).toHaveCount(8);
  await expect(rows.last()).toContainText('Copper fitting 12');

  await editor.button('showAllRows', { total: 12 }).click();

  await expect(rows).toHaveCount(12);
});

test('rows: a ninth row has the focus in view, although the first is hidden', async ({ editor }) => {
  await editor.reopenWithParts(createParts(8));

  await editor.button('parts.add').click();

  await expect(editor.row('parts', 1)).toBeHidden();
  await expect(editor.field('description', editor.row('parts', 9))).toBeFocused();
  await expect(editor.field('description', editor.row('parts', 9))).toBeInViewport();
});

test('rows: adding a sixth row collapses the first, and the new row has the focus in view', async ({ editor }) => {
  await editor.reopenWithParts(createParts(5));

  const newRow = await editor.addRow('parts');

  await expect(editor.row('parts', 1).getByRole('button', { name: 'Copper fitting 1' })).toBeVisible();
  await expect(editor.field('description', newRow)).toBeFocused();
  await expect(editor.field('description', newRow)).toBeInViewport();
});

test('rows: a row with an error stays expanded when a sixth row is added', async ({ editor }) => {
  await editor.reopenWithParts(createParts(5));
  const firstRow = editor.row('parts', 1);
  await editor.field('quantity', firstRow).fill('0');
  await editor.field('quantity', firstRow).blur();
  await firstRow.getByRole('alert').waitFor();

  await editor.addRow('parts', { description: 'Oil' });

  await expect(editor.field('quantity', firstRow)).toHaveValue('0');
});

test('rows: Finalize expands a collapsed row that has an error and scrolls to it', async ({ editor }) => {
  await editor.fillIn();
  const parts = createParts(30);
  parts[24].quantity = '0';
  await editor.reopenWithParts(parts);

  await editor.button('finalize').click();
  await expect(editor.row('parts', 25).getByRole('alert')).toBeInViewport();

  await editor.field('quantity').fill('3');
  await expect(editor.row('parts', 25).getByRole('alert')).toBeHidden();
  await expect(editor.field('quantity')).toBeFocused();
});
