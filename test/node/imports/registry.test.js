import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { createStorage } from '../../support/server.js';
import { runScript, spawnServer } from '../../support/serverProcess.js';
import { csvOf, vatNumberOf, xlsxOf } from '../../support/tables.js';

const storage = await createStorage();
const server = await spawnServer(storage.env);
after(() => server.stop().then(storage.remove));

const HEADER = ['ΑΦΜ', 'Επωνυμία', 'Διεύθυνση'];
const importPath = (path) =>
  runScript('server/commands/importRegistry.js', [path], { DATABASE_URL: storage.env.DATABASE_URL });

async function importFile(bytes) {
  const path = join(storage.filesDir, 'extract');
  await writeFile(path, bytes);
  return importPath(path);
}

async function lookUp(vat) {
  const response = await fetch(`${server.url}/registry/vat/${vat}`);
  return response.ok ? response.json() : response.status;
}

test('bad rows are listed by line and the rest are served', async () => {
  const { exitCode, output } = await importFile(
    csvOf(
      [
        ['Μητρώο'],
        HEADER,
        ['99900015', 'Άλφα & "Βήτα" $1', 'Οδός 1'],
        ['099900016', 'Λάθος', ''],
        [],
        [vatNumberOf(12345678), '', 'Οδός 2'],
        ['', 'Χωρίς', ''],
      ],
      ';',
    ),
  );
  assert.equal(exitCode, 0);
  assert.deepEqual(output.trim().split('\n'), [
    'Line 4: “099900016” is not a valid VAT number. Check its digits.',
    'Line 6: The name is missing.',
    'Line 7: The VAT number is missing.',
    'Businesses loaded: 1. Rows skipped: 3.',
  ]);
  assert.deepEqual(await lookUp('099900015'), { name: 'Άλφα & "Βήτα" $1', address: 'Οδός 1' });
  assert.equal(await lookUp(vatNumberOf(12345678)), 404);
});

test('a later extract updates what it names and keeps the rest, and within a file the later row counts', async () => {
  const [kept, moved] = [20000001, 20000002].map(vatNumberOf);
  await importFile(csvOf([HEADER, [kept, 'Μένει', 'Οδός 1'], [moved, 'Μετακομίζει', 'Οδός 2']]));
  const { output } = await importFile(
    await xlsxOf([
      ['Address', 'VAT number', 'Name'],
      ['Οδός 3', Number(moved), 'Μετακομίζει'],
      ['Οδός\n4', moved, 'Μετακομίζει'],
    ]),
  );
  assert.match(output, /^Line 2: .* in line 3, which counts/);
  assert.deepEqual([(await lookUp(kept)).address, (await lookUp(moved)).address], ['Οδός 1', 'Οδός 4']);
});

test('a long file shows progress, and loads nothing if its encoding turns out wrong at the end', async () => {
  const rows = Array.from({ length: 60000 }, (_, at) => [vatNumberOf(30000000 + at), `Business ${at}`, 'Street']);
  const file = csvOf([HEADER, ...rows]);
  const refused = await importFile(Buffer.concat([file, Buffer.from([0xc1, 0xd6, 0xcc])]));
  assert.equal(refused.exitCode, 1);
  assert.match(refused.output, /“CSV UTF-8”.*Nothing was loaded/);
  assert.equal(await lookUp(rows[0][0]), 404);

  assert.match((await importFile(file)).output, /Read 50000 rows…\nBusinesses loaded: 60000\./);
  assert.equal((await lookUp(rows.at(-1)[0])).name, 'Business 59999');
});

test('a missing file is named', async () => {
  const { exitCode, output } = await importPath('no-such-extract.csv');
  assert.equal(exitCode, 1);
  assert.match(output, /^Cannot read .*no-such-extract\.csv \(ENOENT\)\.\n$/);
});
