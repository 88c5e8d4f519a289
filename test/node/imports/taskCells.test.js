import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startServer } from '../../support/server.js';
import { csvOf } from '../../support/tables.js';

const server = await startServer();
after(server.stop);

const { company } = await server.addCompany();

/** Returns, for each row, its first problem's message key or else the task's `field`. */
async function previewField(field, csvRows) {
  const { rows } = await server.services.taskImport.preview(
    company,
    csvOf([['Customer', 'Date', 'Phone'], ...csvRows], ';'),
  );
  return rows.map(({ task, problems }) => problems[0]?.message ?? task[field]);
}

const previewDates = (dates) =>
  previewField(
    'dueAt',
    dates.map((date) => ['Άλφα', date]),
  );
const previewPhone = async (phone) => (await previewField('phone', [['Άλφα', '5/3/2027', phone]]))[0];

test('in a month-first file, no ambiguous date is read as day first', async () => {
  assert.deepEqual(await previewDates(['03/05/2027', '03/25/2027']), Array(2).fill('import.row.monthFirst'));
});

test('in a month-first file, unambiguous dates are still read', async () => {
  const [, ...dueTimes] = await previewDates(['03/25/2027', '03/03/2027', '2027-03-03', '3 Mar 27']);
  assert.deepEqual(dueTimes, Array(3).fill('2027-03-03T07:00:00.000Z'));
});

test('in a day-first file, a mistyped month affects only its own row', async () => {
  assert.deepEqual(await previewDates(['05/03/2027', '25/03/2027', '05/13/2027']), [
    '2027-03-05T07:00:00.000Z',
    '2027-03-25T07:00:00.000Z',
    'import.row.date',
  ]);
});

test('a serial number is read as the date and time that it encodes', async () => {
  assert.deepEqual(await previewDates(['46451', '46451,5']), ['2027-03-05T07:00:00.000Z', '2027-03-05T10:00:00.000Z']);
});

test('a phone number loses the decimal that a spreadsheet appended', async () => {
  assert.equal(await previewPhone('2100000000.0'), '2100000000');
});

test('a phone number in scientific notation is a problem of its row', async () => {
  assert.equal(await previewPhone('3,021E+11'), 'import.row.phoneRounded');
});

test('a no-break space is read as a space', async () => {
  assert.deepEqual(await previewField('customerName', [['Άλφα\u00a0Α.Ε.', '5/3/2027']]), ['Άλφα Α.Ε.']);
});

test('five digits that could be day, month and year are not read as a serial number', async () => {
  assert.deepEqual(await previewDates(['50327']), ['import.row.date']);
});
