import { createReadStream } from 'node:fs';
import { cleanText } from '@fieldslip/rules';
import { csvSheets } from './csvRows.js';
import { createHeadings } from './headings.js';
import { rowProblem } from './rowProblem.js';
import { TableError } from './TableError.js';
import { xlsxSheets } from './xlsxRows.js';

const MOST_ROWS_ABOVE_HEADER = 100;
const CHUNK_BYTES = 64 * 1024;
const ZIP_SIGNATURE = '504b0304';
// An .xls file, or an .xlsx file locked with a password.
const COMPOUND_SIGNATURE = 'd0cf11e0';
const FORMULA_ERROR = /^#(N\/A|Δ\/Υ|[\p{Lu}/.0]+[!?;])$/u;
// How exports keep a spreadsheet from dropping leading zeros: ="0123" and '0123.
const KEPT_AS_TEXT = /^="(.*)"$|^'(\+?[\d ]+)$/;
const NO_BREAK_SPACE = /[\u00a0\u202f]/g;

async function* bytesOf(source) {
  if (!Buffer.isBuffer(source)) return yield* createReadStream(source);
  for (let at = 0; at < source.length; at += CHUNK_BYTES) yield source.subarray(at, at + CHUNK_BYTES);
}

async function sheetsOf(source, limits) {
  for await (const start of bytesOf(source)) {
    const signature = start.toString('hex', 0, 4);
    if (signature === COMPOUND_SIGNATURE) throw new TableError('oldOrLocked');
    return signature === ZIP_SIGNATURE ? xlsxSheets(source, limits) : csvSheets(() => bytesOf(source));
  }
  throw new TableError('empty');
}

const normalizeCell = (cell) => cleanText(cell).replace(NO_BREAK_SPACE, ' ').replace(KEPT_AS_TEXT, '$1$2').normalize();

/** Reads the rows under a header. Answers null for a row that says nothing: an empty one, or the header again. */
function rowReader(header, places, { sheet, isDelimited }) {
  const headings = header.map(normalizeCell);
  return ({ line, cells, error }) => {
    if (error) throw error;
    const row = { line, sheet, values: {}, problems: [] };
    let saysSomething = false;
    for (const [field, column] of places) {
      const value = normalizeCell(cells[column]);
      row.values[field] = value;
      saysSomething ||= value !== '' && value !== headings[column];
      if (FORMULA_ERROR.test(value)) row.problems.push(rowProblem(field, 'formulaError', value));
    }
    // An unquoted delimiter inside a cell pushes the later cells under the wrong headings.
    const beyond = isDelimited && cells.slice(header.length).find(cleanText);
    if (beyond) row.problems.push(rowProblem(null, 'extraCells', normalizeCell(beyond)));
    return saysSomething ? row : null;
  };
}

/**
 * Streams the rows of an .xlsx or UTF-8 CSV file, given by its path or its bytes, in batches of
 * `{ line, sheet, values, problems }`. `values` holds a text for each field. A workbook gives every visible sheet
 * that has the headings, and `sheet` names all but the first. Throws a TableError for a file that is no such table.
 * @param columns `{ field: { headings, label } }`: the best heading comes first, and a `label` makes it required
 */
export async function* readTable(source, columns, limits = {}) {
  const headings = createHeadings(columns);
  let isFound = false;

  for await (const { name, batches } of await sheetsOf(source, limits)) {
    const isDelimited = name === null;
    let rowsAbove = 0;
    let readRow;
    for await (let rows of batches) {
      if (!readRow) {
        const at = rows.findIndex(({ cells }) => headings.isHeader(cells));
        rowsAbove += rows.length;
        if (at === -1 && rowsAbove >= MOST_ROWS_ABOVE_HEADER) break;
        if (at === -1) continue;
        const { cells } = rows[at];
        readRow = rowReader(cells, headings.placesIn(cells), { sheet: isFound ? name : null, isDelimited });
        isFound = true;
        rows = rows.slice(at + 1);
      }
      yield rows.map(readRow).filter(Boolean);
    }
    if (isFound && isDelimited) return;
  }
  if (!isFound) throw headings.notFound();
}
