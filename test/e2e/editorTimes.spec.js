import { expect, openBlankDraft, test } from './support/editorFixtures.js';

const openDraftAt = async (openPhone, timestamp) => {
  const phone = await openPhone({ before: (page) => page.clock.setSystemTime(timestamp) });
  return { phone, editor: await openBlankDraft(phone) };
};

test('acceptance 3: arrival 10:00 and departure 12:30 total 2:30', async ({ editor }) => {
  await editor.enter({ arrival: '10:00', departure: '12:30' });

  await expect(editor.total).toHaveText('Total hours2:30');
});

test('acceptance 4: a departure before the arrival shows the banner and disables Finalize', async ({ editor }) => {
  const banner = editor.section('times').getByRole('alert');

  await editor.enter({ arrival: '10:00', departure: '09:00' });
  await expect(banner).toContainText('Departure before arrival');
  await expect(editor.button('finalize')).toBeDisabled();

  await editor.enter({ departure: '11:00' });
  await expect(banner).toBeHidden();
  await expect(editor.button('finalize')).toBeEnabled();
});

test('times: 9:30, 09.30 and 930 are normalized to 09:30', async ({ editor }) => {
  for (const arrival of ['9:30', '09.30', '930']) {
    await editor.enter({ arrival });
    await editor.field('arrival').blur();
    await expect(editor.field('arrival')).toHaveValue('09:30');
  }
});

test('times: an invalid time is kept and shows its error', async ({ editor }) => {
  await editor.enter({ arrival: '2575' });
  await editor.field('arrival').blur();

  await expect(editor.section('times').getByRole('alert')).toHaveText('Enter a time like 9:30.');
  await expect(editor.field('arrival')).toHaveValue('2575');
});

test('times: an unusual duration warns without disabling Finalize', async ({ editor }) => {
  for (const [departure, warning] of [
    ['05:04', 'Under 5 minutes'],
    ['21:01', 'Over 16 hours'],
  ]) {
    await editor.enter({ arrival: '05:00', departure });
    await expect(editor.section('times')).toContainText(warning);
    await expect(editor.button('finalize')).toBeEnabled();
  }
});

test('times: a departure after midnight takes its own date', async ({ openPhone }) => {
  const { phone, editor } = await openDraftAt(openPhone, '2027-01-14T22:00:00+02:00');
  await editor.enter({ arrival: '22:00', departure: '01:15' });

  await phone.getByRole('button', { name: 'Departure date' }).click();
  await phone.getByTestId('react-native-paper-dates-day-2027-0-15').click();

  await expect(editor.total).toHaveText('Total hours3:15');
});

test('times: the clock picker opens on the current time and fills an empty field', async ({ openPhone }) => {
  const { phone, editor } = await openDraftAt(openPhone, '2027-01-14T08:00:00+02:00');
  await phone.clock.setFixedTime('2027-01-14T09:05:00+02:00');

  await editor.button('times.departure.pick').click();
  await phone.getByRole('button', { name: 'Done', exact: true }).click();

  await expect(editor.field('departure')).toHaveValue('09:05');
});

test('times: Now sets the current date and time', async ({ openPhone }) => {
  const { phone, editor } = await openDraftAt(openPhone, '2027-01-14T22:00:00+02:00');
  await phone.clock.setFixedTime('2027-01-15T00:40:00+02:00');

  await editor.button('times.departure.now').click();

  await expect(editor.field('departure')).toHaveValue('00:40');
  await expect(phone.getByRole('button', { name: 'Departure date' })).toContainText('15/01/2027');
});

test('times: arrival Now on a later day moves an empty departure to that day', async ({ openPhone }) => {
  const { phone, editor } = await openDraftAt(openPhone, '2027-01-14T22:00:00+02:00');
  await phone.clock.setFixedTime('2027-01-15T08:00:00+02:00');

  await editor.button('times.arrival.now').click();

  await expect(phone.getByRole('button', { name: 'Departure date' })).toContainText('15/01/2027');
});
