import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { vatCheckDigit } from '@fieldslip/rules';
import ExcelJS from 'exceljs';
import { createInstance } from 'i18next';
import yazl from 'yazl';

/** The valid VAT number whose first eight digits spell this number. */
export function vatNumberOf(number) {
  const digits = String(number).padStart(8, '0');
  return digits + vatCheckDigit(digits);
}

export const csvOf = (rows, delimiter = ',') => Buffer.from(rows.map((row) => `${row.join(delimiter)}\n`).join(''));

/** An .xlsx file written by another library. `adjust(sheet, workbook)` may change it first. */
export async function xlsxOf(rows, adjust) {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('Φύλλο1');
  sheet.addRows(rows);
  adjust?.(sheet, workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

export const openWorkbook = (bytes) => new ExcelJS.Workbook().xlsx.load(bytes);

/** A stream of the least workbook around this XML for its sheet and its shared strings, each a text or a stream. */
export function rawXlsxStream({ sheet, strings = '<sst/>' }) {
  const zip = new yazl.ZipFile();
  const parts = {
    'xl/workbook.xml': '<workbook><sheets><sheet name="One" r:id="a"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="a" Type="x/worksheet" Target="/xl/one.xml"/>
      <Relationship Id="b" Type="x/sharedStrings" Target="texts.xml"/></Relationships>`,
    'xl/one.xml': sheet,
    'xl/texts.xml': strings,
  };
  for (const [path, xml] of Object.entries(parts)) {
    if (typeof xml === 'string') zip.addBuffer(Buffer.from(xml), path);
    else zip.addReadStream(xml, path);
  }
  zip.end();
  return zip.outputStream;
}

export const rawXlsx = (parts) => buffer(rawXlsxStream(parts));

/** `t` for the words of imports and exports. Any other key comes back as it is. */
export async function tableWords(language) {
  const read = async (name) =>
    JSON.parse(await readFile(new URL(`../../server/locales/${language}/${name}.json`, import.meta.url)));
  const translation = { import: await read('import'), export: await read('export') };
  return createInstance().init({ lng: language, resources: { [language]: { translation } } });
}
