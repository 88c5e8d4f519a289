import { photoFile } from '../support/images.js';
import { expect, test } from './support/editorFixtures.js';

const DIAGNOSIS = 'Πίεση <2 bar & "R32"\nSecond line';

const setDatabaseReadOnly = (phone, isReadOnly) => phone.sql(`PRAGMA query_only = ${isReadOnly}`);
const getSaveError = (phone) => phone.getByRole('alert').filter({ hasText: 'Your last changes aren’t saved' });

test('autosave: a draft is intact after a restart, including the focused field', async ({ phone, editor }) => {
  await editor.enter({
    name: 'Example Hotel',
    vatNumber: '1234',
    workType: 'upgrade',
    parts: [{ description: 'Refrigerant', quantity: '1,5' }],
    photos: [await photoFile({ width: 160, height: 120 })],
  });
  await editor.enter({ diagnosis: DIAGNOSIS });
  await expect.poll(editor.storedForm).toMatchObject({ diagnosis: DIAGNOSIS });

  await phone.restart();
  await editor.reopenDraft();

  await expect(editor.field('name')).toHaveValue('Example Hotel');
  await expect(editor.field('vatNumber')).toHaveValue('1234');
  await expect(phone.getByRole('radio', { name: 'Upgrade' })).toBeChecked();
  await expect(editor.field('diagnosis')).toHaveValue(DIAGNOSIS);
  await expect(editor.field('quantity')).toHaveValue('1,5');
  await expect(editor.button('photos.open', { position: 1 })).toBeVisible();
});

test('autosave: going to the background saves without waiting for the debounce', async ({ phone, editor }) => {
  await phone.clock.pauseAt(Date.now() + 60_000);
  await editor.field('diagnosis').focus();
  await phone.keyboard.insertText(DIAGNOSIS);
  expect(await editor.storedForm()).toMatchObject({ diagnosis: '' });

  await phone.setAppState('background');

  await expect.poll(editor.storedForm).toMatchObject({ diagnosis: DIAGNOSIS });
});

test('autosave: a failed save is shown, and Retry stores every change', async ({ phone, editor }) => {
  const changes = { diagnosis: DIAGNOSIS, workType: 'upgrade' };
  await setDatabaseReadOnly(phone, true);
  await editor.enter({ diagnosis: changes.diagnosis });
  await expect(getSaveError(phone)).toBeInViewport();
  await editor.enter({ workType: changes.workType });
  // Finalize awaits the pending saves, so none of them runs once the database is writable.
  await editor.button('finalize').click();
  await expect(editor.button('finalize')).toBeEnabled();

  await setDatabaseReadOnly(phone, false);
  await phone.getByRole('button', { name: 'Retry' }).click();

  await expect(getSaveError(phone)).toBeHidden();
  expect(await editor.storedForm()).toMatchObject(changes);
});

test('autosave: leaving after a failed save asks first', async ({ phone, editor }) => {
  await setDatabaseReadOnly(phone, true);
  await editor.enter({ diagnosis: DIAGNOSIS });
  await expect(getSaveError(phone)).toBeVisible();

  await phone.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(phone.getByText('Leave without saving?')).toBeVisible();
  await phone.getByRole('button', { name: 'Keep editing' }).click();

  await expect(editor.field('diagnosis')).toHaveValue(DIAGNOSIS);
});

test('discard: no row or file of the draft remains', async ({ phone, editor }) => {
  await editor.enter({ name: 'Example Hotel', photos: [await photoFile({ width: 160, height: 120 })] });
  expect(await phone.storedFiles('reports')).not.toEqual([]);

  await editor.button('discard.action').click();
  await editor.button('discard.confirm').click();

  await expect(editor.heading).toBeHidden();
  for (const table of ['drafts', 'reports', 'cases', 'customers']) {
    expect(await phone.sql(`SELECT * FROM ${table}`), table).toEqual([]);
  }
  expect(await phone.storedFiles('reports')).toEqual([]);
});
