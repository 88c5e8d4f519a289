import { expect, openBlankDraft, test } from './support/editorFixtures.js';

const getNameField = (phone) => phone.getByRole('textbox', { name: 'New colleague’s name' });

test('colleagues: one tap adds a colleague, and another removes them', async ({ phone }) => {
  const editor = await openBlankDraft(phone, { colleagues: ['First Helper', 'Second Helper'] });
  const chip = phone.getByRole('checkbox', { name: 'Second Helper' });

  await chip.click();
  await expect(chip).toBeChecked();
  await expect.poll(editor.storedForm).toMatchObject({ colleagues: [{ fullName: 'Second Helper' }] });

  await chip.click();
  await expect.poll(editor.storedForm).toMatchObject({ colleagues: [] });
});

test('colleagues: a new colleague is offered in the next report', async ({ phone, editor }) => {
  const chip = phone.getByRole('checkbox', { name: 'New Helper' });
  await getNameField(phone).fill('New Helper');
  await editor.button('colleagues.add').click();
  await expect(chip).toBeChecked();

  await editor.closeDraft();
  await editor.startNew();

  await expect(chip).not.toBeChecked();
});

test('colleagues: a name that was typed but not submitted is added on leaving', async ({ phone, editor }) => {
  await getNameField(phone).fill('New Helper');

  await editor.closeDraft();

  await expect.poll(editor.storedForm).toMatchObject({ colleagues: [{ fullName: 'New Helper' }] });
});

test('colleagues: a company from a code without a token allows manual entry', async ({ phone, editor }) => {
  await editor.closeDraft();
  await phone.sql(`UPDATE companies SET remoteCompanyId = 'remote-id', hasPortal = 0`);

  await editor.reopenDraft();

  await expect(getNameField(phone)).toBeEditable();
});
