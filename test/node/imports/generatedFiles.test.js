import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { importRegistry } from '../../../server/services/registry/importRegistry.js';
import { TableError } from '../../../server/services/tables/TableError.js';
import { applyByteEdits, byteEdits, FUZZ_OPTIONS } from '../../support/fuzzing.js';
import { startServer } from '../../support/server.js';
import { csvOf, tableWords, xlsxOf } from '../../support/tables.js';

const server = await startServer();
after(server.stop);

const { company } = await server.addCompany();
const { taskImport } = server.services;
const translate = await tableWords('en');

// These headings are valid for both the task import and the registry import.
const HEADER = ['Επωνυμία', 'Διεύθυνση', 'ΑΦΜ', 'Τηλέφωνο', 'Ημερομηνία', 'Ώρα', 'Τεχνικός', 'Είδος εργασίας'];
const ROW = ['Άλφα Α.Ε.', 'Οδός 1', '099900015', '2100000000', '05/03/2027', '9:30', 'Νίκος Δοκιμαστικός', 'Βλάβη'];
const CSV = csvOf([HEADER, ROW, ROW]);
const XLSX = await xlsxOf([HEADER, ROW.with(4, new Date('2027-03-05')), ROW], (sheet) => sheet.mergeCells('E2:E3'));
const XLSX_PARTS = unzipSync(XLSX);

const xmlPartPath = fc.constantFrom(
  'xl/workbook.xml',
  'xl/_rels/workbook.xml.rels',
  'xl/styles.xml',
  'xl/sharedStrings.xml',
  ...Array(4).fill('xl/worksheets/sheet1.xml'),
);

const edgeCaseText = fc.constantFrom(
  '',
  '0',
  '-1',
  '0.5',
  '1e400',
  'NaN',
  '99999999999',
  'ZZZZZZZZ1',
  'A1:XFD99999999999',
  'A9:A1',
  'length',
  '__proto__',
  'e',
  'b',
  'd',
  'str',
  'inlineStr',
  '_x0000_',
  '_xD800_',
  '31/02/2027',
  '1000-01-01T00:00Z',
  '28/03/2027 03:30',
  '13:00 π.μ.',
  'ω'.repeat(501),
);

const assertTranslated = (key) => assert.notEqual(translate(key), key);

async function importTasks(bytes) {
  const { rows } = await taskImport.preview(company, bytes);
  for (const { message } of rows.flatMap(({ problems }) => problems)) assertTranslated(message);
  await taskImport.save(
    company,
    rows.filter(({ problems }) => problems.length === 0).map(({ task }) => task),
  );
}

const importBusinesses = (bytes) =>
  importRegistry(server.database, bytes, { onBadRow: ({ message }) => assertTranslated(message), onOverruled() {} });

async function assertImportedOrRefused(bytes) {
  for (const importFile of [importTasks, importBusinesses]) {
    try {
      await importFile(Buffer.from(bytes));
    } catch (error) {
      if (!(error instanceof TableError)) throw error;
      assertTranslated(error.key);
    }
  }
}

const assertForAllFiles = (file) => fc.assert(fc.asyncProperty(file, assertImportedOrRefused), FUZZ_OPTIONS);

/** Returns the workbook with one attribute value or text node of one XML part replaced. */
function replaceXmlValue([partPath, valueIndex, replacement]) {
  const xml = strFromU8(XLSX_PARTS[partPath]);
  const values = [...xml.matchAll(/(?<==")[^"]*|(?<=>)[^<]+/g)];
  const { index, 0: value } = values[valueIndex % values.length];
  const editedXml = xml.slice(0, index) + replacement + xml.slice(index + value.length);
  return zipSync({ ...XLSX_PARTS, [partPath]: strToU8(editedXml) }, { level: 0 });
}

test('a CSV file with any text in one cell is imported or refused with a message', () => {
  const cellEdit = fc.tuple(fc.nat(ROW.length - 1), fc.oneof(edgeCaseText, fc.string({ unit: 'binary' })));
  return assertForAllFiles(cellEdit.map(([column, text]) => csvOf([HEADER, ROW.with(column, text)])));
});

test('a corrupted CSV file is imported or refused with a message', () => {
  const edits = byteEdits(fc.nat(CSV.length), ['"', '""', ',', ';', '\r', '\n', '\0', '\ufeff']);
  return assertForAllFiles(edits.map((editList) => applyByteEdits(CSV, editList)));
});

test('a workbook with a corrupted zip container is imported or refused with a message', () => {
  const edits = byteEdits(fc.nat(XLSX.length), ['\0\0\0\0', 'PK\x01\x02', 'PK\x05\x06']);
  return assertForAllFiles(edits.map((editList) => applyByteEdits(XLSX, editList)));
});

test('a workbook with one byte overwritten is imported or refused with a message', () => {
  const overwrite = fc.tuple(fc.nat(XLSX.length - 1), fc.nat(255));
  return assertForAllFiles(overwrite.map(([offset, byte]) => XLSX.with(offset, byte)));
});

test('a workbook with any one XML value replaced is imported or refused with a message', () =>
  assertForAllFiles(fc.tuple(xmlPartPath, fc.nat(), edgeCaseText).map(replaceXmlValue)));

for (const rowNumber of ['0.5', '-1', '1e400', '99999999999']) {
  test(`a workbook row numbered ${rowNumber} is read as the next row`, async () => {
    const sheetPath = 'xl/worksheets/sheet1.xml';
    const sheetXml = strFromU8(XLSX_PARTS[sheetPath]).replace('<row r="3"', `<row r="${rowNumber}"`);
    const workbook = Buffer.from(zipSync({ ...XLSX_PARTS, [sheetPath]: strToU8(sheetXml) }));

    const { rows } = await taskImport.preview(company, workbook);
    assert.deepEqual(
      rows.map(({ line }) => line),
      [2, 3],
    );
  });
}
