import { createReadStream } from 'node:fs';
import { csvSheets } from './csvRows.js';
import { createHeadings } from './headings.js';
import { createRowReader } from './rowReader.js';
import { TableError } from './TableError.js';
import { xlsxSheets } from './xlsxRows.js';

const MAX_ROWS_ABOVE_HEADER = 100;
const CHUNK_BYTES = 64 * 1024;
const ZIP_SIGNATURE = '504b0304';
// An .xls file, or an .xlsx file locked with a password.
const COMPOUND_SIGNATURE = 'd0cf11e0';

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

/**
 * Streams the rows of an .xlsx or UTF-8 CSV file, given as a path or a Buffer, in batches of
 * `{ line, sheet, values, problems }`. `values` has a string for each field. Every visible sheet with the headings is
 * read, and `sheet` is null for the first. Throws a TableError if the file is not such a table.
 * @param columns `{ field: { headings, label, append } }`. The first of `headings` that is present is read, and a
 *   `label` makes it required. The columns of `append.headings` are joined to it with `append.separator`; with
 *   `append.after`, only if it has one of those headings.
 * @param options `maxUnpackedBytes`, and `onIgnoredCell(heading)` for each non-empty cell that no field reads
 */
export async function* readTable(source, columns, { onIgnoredCell, ...limits } = {}) {
  const headings = createHeadings(columns);
  let hasFoundHeader = false;

  for await (const { name, batches } of await sheetsOf(source, limits)) {
    const isDelimited = name === null;
    let scannedRowCount = 0;
    let readRow;
    for await (let rows of batches) {
      if (!readRow) {
        const headerIndex = rows.findIndex(({ cells }) => headings.isHeader(cells));
        scannedRowCount += rows.length;
        if (headerIndex === -1 && scannedRowCount >= MAX_ROWS_ABOVE_HEADER) break;
        if (headerIndex === -1) continue;
        const { cells } = rows[headerIndex];
        const sheet = hasFoundHeader ? name : null;
        readRow = createRowReader(cells, headings.mapColumns(cells), { sheet, isDelimited, onIgnoredCell });
        hasFoundHeader = true;
        rows = rows.slice(headerIndex + 1);
      }
      yield rows.map(readRow).filter(Boolean);
    }
    if (hasFoundHeader && isDelimited) return;
  }
  if (!hasFoundHeader) throw headings.notFound();
}
