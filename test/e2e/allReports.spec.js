import { COLD_ROOM, expect, test } from './support/history.js';

test.beforeEach(({ phone }) => phone.getByRole('button', { name: 'All reports' }).click());

test('history: each month has a heading with its report count and hours', async ({ phone }) => {
  await expect(phone.getByRole('heading', { name: '2026' })).toHaveText(['December 2026', 'November 2026']);
  await expect(phone.getByText(/reports? · /)).toHaveText(['3 reports · 7:30', '1 report · 2:30']);
});

test('history: reports are found by number, customer, serial and text', async ({ phone }) => {
  const reportCards = phone.getByRole('button', { name: 'Breakdown' });

  for (const [query, expectedNumbers] of [
    ['a3', [/A3/]],
    ['ξενοδοχειο', [/A4/]],
    [COLD_ROOM.serial, [/A2/, /A1/]],
    ['leak valve', [/A2/]],
  ]) {
    await phone.getByRole('searchbox').fill(query);
    await expect(reportCards).toHaveText(expectedNumbers);
  }
});

test('history: a search without results says what can be searched', async ({ phone }) => {
  await phone.getByRole('searchbox').fill('%');

  await expect(phone.getByText('Try a report number, a customer')).toBeVisible();
});
