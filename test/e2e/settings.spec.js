import { expect, test } from './support/fixtures.js';

const choice = (phone, group, name) => phone.getByRole('radiogroup', { name: group }).getByRole('radio', { name });
const NIGHT_TEXT = 'rgb(232, 237, 245)';

test('settings: each choice applies at once and outlasts a restart', async ({ phone }) => {
  await phone.getByRole('button', { name: 'Settings' }).click();
  await expect(choice(phone, 'before a task', '1 hour')).toBeChecked();
  await expect(phone.getByText(/version \d+\.\d+\.\d+/)).toBeVisible();
  await phone.getByRole('textbox', { name: 'Your name' }).fill(' Nikos Sample ');
  await choice(phone, 'before a task', '30 min').click();
  await choice(phone, 'Dictation language', 'English').click();
  await choice(phone, 'Theme', 'Dark').click();
  await choice(phone, 'App language', 'Ελληνικά').click();
  await expect(phone.getByRole('heading', { name: 'Υπενθυμίσεις' })).toHaveCSS('color', NIGHT_TEXT);

  await phone.restart();
  await phone.getByRole('button', { name: 'Ρυθμίσεις' }).click();
  await expect(phone.getByRole('textbox', { name: 'Ονοματεπώνυμο' })).toHaveValue('Nikos Sample');
  await expect(phone.getByRole('radio', { checked: true })).toContainText([
    '30 λεπτά',
    'Ελληνικά',
    'English',
    'Σκούρο',
  ]);
});

test('settings: language and theme follow the phone until they are set', async ({ openPhone }) => {
  const phone = await openPhone({ locale: 'el-GR', colorScheme: 'dark' });
  const welcome = phone.getByRole('heading', { name: 'Προσθέστε μια εταιρεία' });
  await expect(welcome).toHaveCSS('color', NIGHT_TEXT);
  await phone.emulateMedia({ colorScheme: 'light' });
  await expect(welcome).not.toHaveCSS('color', NIGHT_TEXT);
});
