import assert from 'node:assert/strict';
import { test } from 'node:test';
import { vatOfCell } from '../../../server/services/tables/commonColumns.js';
import { readTable } from '../../../server/services/tables/index.js';
import { rawXlsx, xlsxOf } from '../../support/tables.js';

const COLUMNS = {
  vat: { headings: ['ΑΦΜ', 'VAT number'], label: 'ΑΦΜ' },
  name: { headings: ['Επωνυμία', 'Name'], label: 'Επωνυμία' },
};
const HEADER = ['ΑΦΜ', 'Επωνυμία'];

async function read(file, limits) {
  const rows = [];
  for await (const batch of readTable(Buffer.from(await file), COLUMNS, limits)) rows.push(...batch);
  return rows;
}
const pairsIn = async (file) => (await read(file)).map(({ values }) => [values.vat, values.name]);
const refusal = (reason, values = {}) => ({ key: `import.file.${reason}`, values });

const SAVED_FORMS = {
  commas: 'ΑΦΜ,Επωνυμία\n1,"Άλφα, Βήτα"\n2,Γάμμα\n',
  'semicolons, a BOM and CRLF': '\ufeffΑΦΜ;Επωνυμία\r\n1;Άλφα, Βήτα\r\n2;Γάμμα',
  'tabs and CR': '\tΑΦΜ\tΕπωνυμία\r\t1\tΆλφα, Βήτα\r\t2\tΓάμμα\r',
  'a sep= line': 'sep=;\nΑΦΜ;Επωνυμία\n1;Άλφα, Βήτα\n2;Γάμμα\n',
  'every cell quoted, with spaces between': '"ΑΦΜ", "Επωνυμία"\n"1", "Άλφα, Βήτα"\n"2", " Γάμμα "\n',
  'a title and empty rows': 'Μητρώο; Ιανουάριος, 2027\n\nΑΦΜ,Επωνυμία\n,\n1,"Άλφα, Βήτα"\n\n2,Γάμμα\n,,,\n',
  'other columns in another order': 'NAME;Δ.Ο.Υ.;vat_number\nΆλφα, Βήτα;Α;1\nΓάμμα;Β;2\n',
  'dotted, capital and annotated headings': 'Α.Φ.Μ. (9 ψηφία);ΕΠΩΝΥΜΙΑ:\n1;Άλφα, Βήτα\n2;Γάμμα\n',
  'a header on every page': 'ΑΦΜ;Επωνυμία\n1;Άλφα, Βήτα\nΑΦΜ;Επωνυμία\n2;Γάμμα\n',
  'numbers kept as text': 'ΑΦΜ;Επωνυμία\n="1";Άλφα, Βήτα\n\'2;Γάμμα\n',
  'decomposed accents': 'ΑΦΜ;Επωνυμία\n1;Άλφα, Βήτα\n2;Γάμμα\n'.normalize('NFD'),
  'a workbook with a title, rich text and a formula': xlsxOf([
    ['Μητρώο'],
    [],
    [null, ...HEADER],
    [null, 1, { richText: [{ text: 'Άλφα, ' }, { text: 'Βήτα', font: { bold: true } }] }],
    [null, { formula: '1+1', result: 2 }, 'Γάμμα'],
  ]),
  'a workbook with prefixed names and no cell references': rawXlsx({
    strings: '<x:sst><x:si><x:t>ΑΦΜ</x:t></x:si><x:si><x:t>Name</x:t><x:rPh><x:t>hint</x:t></x:rPh></x:si></x:sst>',
    sheet: `<x:worksheet><x:row><x:c t="s"><x:v>0</x:v></x:c><x:c t="s"><x:v>1</x:v></x:c></x:row>
      <x:row><x:c><x:v>1E0</x:v></x:c><x:c t="inlineStr"><x:is><x:t>Άλφα,_x0020_Βήτα</x:t></x:is></x:c></x:row>
      <x:row><x:c><x:v>1.9999999999999998</x:v></x:c><x:c t="str"><x:v>Γάμμα</x:v></x:c></x:row></x:worksheet>`,
  }),
};

for (const [form, file] of Object.entries(SAVED_FORMS)) {
  test(`a table reads the same from ${form}`, async () => {
    assert.deepEqual(await pairsIn(file), [
      ['1', 'Άλφα, Βήτα'],
      ['2', 'Γάμμα'],
    ]);
  });
}

test('a row knows its line, past empty lines and cells of several lines', async () => {
  const rows = await read('Τίτλος\r\nΑΦΜ,Επωνυμία\r\n\r\n1,"Άλφα\r\nΒήτα\r\n"\r\n2,"Γάμμα" Α.Ε.\r\n3,Σωλήνες 3/8"\r\n');
  assert.deepEqual(
    rows.map(({ line, values }) => [line, values.name]),
    [
      [4, 'Άλφα\nΒήτα'],
      [7, '"Γάμμα" Α.Ε.'],
      [8, 'Σωλήνες 3/8"'],
    ],
  );
});

test('shifted cells and formulas without a value are problems of their rows', async () => {
  const problemsIn = async (file) => (await read(file)).map(({ problems }) => problems[0]?.message);
  assert.deepEqual(await problemsIn('ΑΦΜ,Επωνυμία\n1,Άλφα, Βήτα\n2,#REF!\n3,#1 Γάμμα,\n'), [
    'import.row.extraCells',
    'import.row.formulaError',
    undefined,
  ]);
  assert.deepEqual(
    await problemsIn(xlsxOf([HEADER, [1, { error: '#N/A' }], [2, { formula: 'Z9' }]])),
    Array(2).fill('import.row.formulaError'),
  );
});

test('a workbook gives every visible sheet that has the headings', async () => {
  const rows = await read(
    xlsxOf([['Οδηγίες']], (_, workbook) => {
      workbook.addWorksheet('Παλιό', { state: 'hidden' }).addRows([HEADER, [1, 'Κρυφό']]);
      workbook.addWorksheet('Α-Λ').addRows([HEADER, [2, 'Άλφα']]);
      workbook.addWorksheet('Μ-Ω').addRows([HEADER.toReversed(), ['Ωμέγα', 3]]);
    }),
  );
  assert.deepEqual(
    rows.map(({ sheet, values }) => [sheet, values.name]),
    [
      [null, 'Άλφα'],
      ['Μ-Ω', 'Ωμέγα'],
    ],
  );
});

test('dates and times read as the sheet shows them, under both epochs', async () => {
  for (const date1904 of [false, true]) {
    const file = xlsxOf(
      [HEADER, [1, new Date('2027-03-05')], [2, new Date('2027-03-05T10:30Z')], [3, 0.4375]],
      (sheet, workbook) => {
        workbook.properties.date1904 = date1904;
        sheet.getCell('B4').numFmt = '[$-408]h:mm\\ AM/PM;@';
        sheet.getCell('A4').numFmt = '0 "days";[Red]0';
      },
    );
    assert.deepEqual(await pairsIn(file), [
      ['1', '2027-03-05'],
      ['2', '2027-03-05 10:30'],
      ['3', '10:30'],
    ]);
  }
});

test('Greek text survives the seams between the chunks of a large file', async () => {
  const rows = Array.from({ length: 20000 }, (_, at) => [String(at), `Επιχείρηση ${(at * 7919) % 9000}`]);
  assert.deepEqual(await pairsIn(xlsxOf([HEADER, ...rows])), rows);
  assert.deepEqual(await pairsIn([HEADER, ...rows].join('\n')), rows);
});

test('a file that is no such table is refused with its cause', async () => {
  const windows1253 = Buffer.from([0xc1, 0xd6, 0xcc, 0x3b, 0x4e, 0x61, 0x6d, 0x65]);
  const workbook = await xlsxOf([HEADER]);
  for (const [file, expected] of [
    ['', refusal('empty')],
    [windows1253, refusal('notUtf8')],
    [Buffer.from('VAT number,Name\n', 'utf16le'), refusal('notUtf8')],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), refusal('oldOrLocked')],
    [workbook.subarray(0, -40), refusal('unreadable')],
    ['ΑΦΜ;Πόλη\n1;Βόλος\n', refusal('noHeadings', { headings: 'Επωνυμία' })],
    ['ΑΦΜ;Επωνυμία;αφμ\n', refusal('repeatedHeading', { heading: 'ΑΦΜ' })],
    ['ΑΦΜ;Επωνυμία\n1;Άλφα\n2;"Βήτα\n3;Γάμμα\n', refusal('openQuote', { line: 3 })],
    ['ΑΦΜ;Επωνυμία\n1;"Άλφα\n2;Βήτα\n3;"Γάμμα" Α.Ε.\n', refusal('openQuote', { line: 2 })],
    [`ΑΦΜ;Επωνυμία\n1;${'x'.repeat(2 ** 21)}\n`, refusal('rowTooLong', { line: 2 })],
  ]) {
    await assert.rejects(read(file), expected);
  }
});

test('a small workbook that unpacks to a huge or bottomless one is refused', async () => {
  const wide = rawXlsx({ sheet: `<worksheet>${'<row/>'.repeat(200000)}</worksheet>` });
  await assert.rejects(read(wide, { maxUnpackedBytes: 1e6 }), refusal('unpacksTooLarge'));
  await assert.rejects(read(rawXlsx({ sheet: '<a><b/>'.repeat(200000) })), refusal('unreadable'));
  await assert.rejects(read(rawXlsx({ sheet: `<a>${'x'.repeat(5e6)}</a>` })), refusal('unreadable'));
});

test('a VAT number is whole again after a spreadsheet has treated it as a number', () => {
  for (const cell of ['099900015', '99900015', '99900015.0', '99.900.015', '99,900,015.00', 'EL 099 900 015']) {
    assert.equal(vatOfCell(cell), '099900015', cell);
  }
});
