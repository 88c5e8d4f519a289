import { expect, test } from './support/editorFixtures.js';

test('dictation: partial text is shown live, and the final text is appended', async ({ phone, editor }) => {
  await editor.enter({ diagnosis: 'No cooling.' });
  await editor.button('dictation.diagnosis').click();
  await expect(editor.section('work')).toContainText('Listening in Greek…');

  await phone.microphone.sayPartly('The fan is');
  await expect(editor.section('work').getByRole('status')).toContainText('The fan is');
  await expect(editor.field('diagnosis')).toHaveValue('No cooling.');

  await phone.microphone.say('The fan is stuck.');
  await expect(editor.field('diagnosis')).toHaveValue('No cooling. The fan is stuck.');
});

test('dictation: the recognizer uses the language from Settings', async ({ phone, editor }) => {
  await editor.closeDraft();
  await phone.getByRole('button', { name: 'Settings' }).click();
  await phone.getByRole('radiogroup', { name: 'Dictation language' }).getByRole('radio', { name: 'English' }).click();
  await phone.getByRole('button', { name: 'Back', exact: true }).click();
  await editor.startNew();

  await editor.button('dictation.tasksDone').click();

  await expect(phone.microphone.field).toHaveAttribute('lang', 'en');
});

test('dictation: starting the other field ends the first, which keeps its text', async ({ phone, editor }) => {
  await editor.button('dictation.diagnosis').click();
  await phone.microphone.sayPartly('Gas leak');

  await editor.button('dictation.tasksDone').click();
  await expect(editor.button('dictation.diagnosis')).toBeVisible();
  await phone.microphone.say('Replaced the valve');

  await expect(editor.field('diagnosis')).toHaveValue('Gas leak');
  await expect(editor.field('tasksDone')).toHaveValue('Replaced the valve');
});

test('dictation: leaving the editor stops the microphone and saves the partial text', async ({ phone, editor }) => {
  await editor.button('dictation.diagnosis').click();
  await phone.microphone.sayPartly('Gas leak');

  await editor.closeDraft();

  await expect(phone.microphone.field).toBeHidden();
  await expect.poll(editor.storedForm).toMatchObject({ diagnosis: 'Gas leak' });
});

test('dictation: a recognizer error is explained, and the partial text is kept', async ({ phone, editor }) => {
  await editor.button('dictation.diagnosis').click();
  await phone.microphone.sayPartly('Gas leak');

  await phone.microphone.fail('network');

  await expect(editor.section('work')).toContainText('Dictation needs a connection');
  await expect(editor.field('diagnosis')).toHaveValue('Gas leak');
});

test('dictation: the buttons hide while the microphone is denied', async ({ phone, editor }) => {
  const buttons = phone.getByRole('button', { name: 'Dictate' });
  await editor.button('dictation.diagnosis').click();

  await phone.microphone.fail('denied');
  await expect(buttons).toHaveCount(0);
  await expect(editor.field('diagnosis')).toBeEditable();

  await phone.setAppState('background');
  await phone.microphone.setAvailable(true);
  await phone.setAppState('active');
  await expect(buttons).toHaveCount(2);
  await expect(editor.section('work')).not.toContainText('may not use the microphone');
});
