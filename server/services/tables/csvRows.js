import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { MOST_COLUMNS } from './cells.js';
import { TableError } from './TableError.js';

const DELIMITERS = [';', ',', '\t', '|'];
const MAX_CELL_BYTES = 1024 * 1024;
const BATCH_SIZE = 100;
const LINE_BREAKS = /\r\n|[\r\n]/g;

async function* decodeUtf8(chunks) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of chunks) {
      // UTF-16 without a byte-order mark can be valid UTF-8, but it contains NUL bytes.
      if (chunk.includes(0)) throw new TableError('notUtf8');
      yield decoder.decode(chunk, { stream: true });
    }
    decoder.decode();
  } catch (cause) {
    throw cause.code === 'ERR_ENCODING_INVALID_ENCODED_DATA' ? new TableError('notUtf8', {}, { cause }) : cause;
  }
}

/**
 * Streams `{ record: [text], raw }` for each cell, or a CsvError in its position. Each cell is a record of its own
 * because csv-parse builds an Error for every record whose length differs from the first, even if it then accepts
 * it. With whole rows as records, a title above the header makes the parse four times slower.
 */
function parseCells(chunks, delimiter) {
  const parser = parse({
    // decodeUtf8 rejects NUL, so this never matches.
    delimiter: '\0',
    record_delimiter: [delimiter, '\r\n', '\n', '\r'],
    raw: true,
    ltrim: true,
    relax_quotes: true,
    max_record_size: MAX_CELL_BYTES,
    skip_records_with_error: true,
    on_skip: (error) => parser.push(error),
  });
  // A pipeline error also rejects the iteration of `parser`.
  return pipeline(decodeUtf8(chunks), parser, () => {});
}

/** An unclosed quote extends its cell over the rows up to the next quote, and then stays in the cell's text. */
const hasUnclosedQuote = (text, delimiter) => /^"[^"]*[\r\n]/.test(text) && text.includes(delimiter);

function getErrorReason(cell, delimiter) {
  if (cell instanceof CsvError) return cell.code === 'CSV_MAX_RECORD_SIZE' ? 'rowTooLong' : 'openQuote';
  return hasUnclosedQuote(cell.record[0], delimiter) ? 'openQuote' : null;
}

async function* readRowBatches(chunks, delimiter) {
  const batch = [];
  let line = 1;
  let row = { line, cells: [] };

  for await (const cell of parseCells(chunks, delimiter)) {
    const errorReason = getErrorReason(cell, delimiter);
    if (errorReason) {
      row = { cells: [], error: new TableError(errorReason, { line: row.line }) };
    } else {
      const [text] = cell.record;
      if (row.cells.length < MOST_COLUMNS) row.cells.push(text);
      line += text.match(LINE_BREAKS)?.length ?? 0;
      if (cell.raw.endsWith(delimiter)) continue;
    }

    batch.push(row);
    line += 1;
    row = { line, cells: [] };
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  yield row.cells.length > 0 ? [...batch, row] : batch;
}

/**
 * Yields a CSV file as one sheet per candidate delimiter; only the correct one has the headings. A malformed row
 * therefore has an `error` property instead of throwing.
 */
export function* csvSheets(openBytes) {
  for (const delimiter of DELIMITERS) yield { name: null, batches: readRowBatches(openBytes(), delimiter) };
}
