import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startServer } from '../../support/server.js';
import { createTestOffice, getFieldError, getFieldValue, getFlashText } from '../../support/testOffice.js';

const server = await startServer();
after(server.stop);

const CSV = Buffer.from('Πελάτης;Ημερομηνία\nΚλινική;3/2/2030\nΤαβέρνα;31/2/2030\n');
const previewFile = (office, file) => office.postForm('/office/tasks/import', { file });

test('the preview names each invalid row and saves nothing', async () => {
  const office = await createTestOffice(server);
  assert.match((await previewFile(office, CSV)).text, /Ταβέρνα “31\/2\/2030” is not a date.* Row 3/);
  assert.deepEqual(await office.fetchPhoneTasks(), []);
});

test('confirming a preview twice imports its valid rows once', async () => {
  const office = await createTestOffice(server);
  const encodedFile = getFieldValue(await previewFile(office, CSV), 'encodedFile');
  const confirmImport = async () => getFlashText(await office.postForm('/office/tasks/import/save', { encodedFile }));
  assert.equal(await confirmImport(), '1 task was imported.');
  assert.equal(await confirmImport(), '0 tasks were imported.');
});

const INVALID_FILES = [
  ['no file', Buffer.alloc(0), /Choose a file/],
  ['a file without the headings', Buffer.from('a,b\n1,2\n'), /Πελάτης \/ Customer/],
  ['a Windows-1253 file', Buffer.from('d0e5ebdcf4e7f20a', 'hex'), /UTF-8/],
  ['an 8 MB file', Buffer.alloc(8 * 1024 * 1024, 'a'), /larger than 2 MB/],
];
for (const [description, file, expectedError] of INVALID_FILES) {
  test(`${description} is refused beside the field`, async () => {
    const page = await previewFile(await createTestOffice(server), file);
    assert.equal(page.status, 400);
    assert.match(getFieldError(page, 'file'), expectedError);
  });
}

const DETAILED_CSV = Buffer.from('Customer;Date;Phone;Notes;Balance\nΚλινική;3/2/2030;6900000000;Αλλαγή φίλτρων;12\n');

test('the preview names the columns that are not imported', async () => {
  assert.match((await previewFile(await createTestOffice(server), DETAILED_CSV)).text, /won’t be imported: Balance\./);
});

test('the preview shows each task’s phone number and notes', async () => {
  assert.match((await previewFile(await createTestOffice(server), DETAILED_CSV)).text, /6900000000 Αλλαγή φίλτρων/);
});
