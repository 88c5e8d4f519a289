import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

const { company } = await server.addCompany();

/** Previews CSV lines after prepending a date column. */
function previewLines(header, ...lines) {
  const csv = [`Ημερομηνία;${header}`, ...lines.map((line) => `25/03/2027;${line}`)].join('\n');
  return server.services.taskImport.preview(company, Buffer.from(csv));
}

const JOINED_COLUMNS = [
  ['customerName', 'Όνομα;Επώνυμο', 'Γιώργος;Δοκιμής', 'Δοκιμής Γιώργος'],
  ['address', 'Πελάτης;Πόλη;Διεύθυνση', 'Άλφα;Βόλος;Ερμού 1', 'Ερμού 1, Βόλος'],
  ['phone', 'Πελάτης;Τηλέφωνο;Κινητό', 'Άλφα;2100000000;6900000000', '2100000000, 6900000000'],
  ['phone', 'Πελάτης;Τηλέφωνο;Κινητό', 'Άλφα;-;6900000000', '6900000000'],
  ['notes', 'Πελάτης;Σημειώσεις;Περιγραφή', 'Άλφα;2ος όροφος;Διαρροή', 'Διαρροή\n2ος όροφος'],
];

for (const [field, header, line, expected] of JOINED_COLUMNS) {
  test(`${field} is joined from "${line}" under "${header}"`, async () => {
    const { rows } = await previewLines(header, line);
    assert.equal(rows[0].task[field], expected);
  });
}

test('a first name is not appended to a full customer name', async () => {
  const { rows, ignoredHeadings } = await previewLines('Πελάτης;Όνομα', 'Άλφα Α.Ε.;Γιώργος');

  assert.equal(rows[0].task.customerName, 'Άλφα Α.Ε.');
  assert.deepEqual(ignoredHeadings, ['Όνομα']);
});

test('the preview names each non-empty column that is not read, by its heading or letter', async () => {
  const { ignoredHeadings } = await previewLines('Πελάτης;Συμβόλαιο;Κενή;', 'Άλφα;12;;', 'Βήτα;13;;x');
  assert.deepEqual(ignoredHeadings, ['Συμβόλαιο', 'E']);
});

test('rows that differ only in the phone number are not duplicates', async () => {
  const { rows } = await previewLines('Πελάτης;Τηλέφωνο', 'Δοκιμής;6900000000', 'Δοκιμής;6911111111');
  assert.equal(rows[1].isDuplicate, false);
});
