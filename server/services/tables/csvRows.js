import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { TableError } from './TableError.js';

const DELIMITERS = [';', ',', '\t', '|'];
const MOST_ROW_BYTES = 1024 * 1024;
const ROWS_IN_BATCH = 100;
const LINE_BREAKS = /\r\n|[\r\n]/g;

async function* utf8Text(chunks) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) {
    // UTF-16 text without a byte-order mark can pass for UTF-8, but for its zero bytes.
    if (chunk.includes(0)) throw new TableError('notUtf8');
    yield decoder.decode(chunk, { stream: true });
  }
  decoder.decode();
}

/** A quote that is never closed swallows rows up to the next quote. The parser then leaves it in the cell. */
const swallowsRows = (cells, delimiter) => cells.some((cell) => /^"[^"]*[\r\n]/.test(cell) && cell.includes(delimiter));

async function* batchesOf(chunks, delimiter) {
  let line = 1;
  function numbered(cells) {
    const row = { line, cells };
    const broken = (reason) => ({ cells: [], error: new TableError(reason, { line: row.line }) });
    if (cells instanceof CsvError) return broken(cells.code === 'CSV_MAX_RECORD_SIZE' ? 'rowTooLong' : 'openQuote');
    for (const cell of cells) line += cell.match(LINE_BREAKS)?.length ?? 0;
    if (line > row.line && swallowsRows(cells, delimiter)) return broken('openQuote');
    line += 1;
    return row;
  }

  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MOST_ROW_BYTES,
    // A mistake queues up behind the rows before it, so that its line is known.
    skip_records_with_error: true,
    on_skip: (mistake) => parser.push(mistake),
  });

  try {
    let batch = [];
    for await (const cells of pipeline(utf8Text(chunks), parser, () => {})) {
      if (batch.push(numbered(cells)) < ROWS_IN_BATCH) continue;
      yield batch;
      batch = [];
    }
    yield batch;
  } catch (cause) {
    throw cause.code === 'ERR_ENCODING_INVALID_ENCODED_DATA' ? new TableError('notUtf8', {}, { cause }) : cause;
  }
}

/**
 * A CSV file as one sheet for each delimiter in use. Only under the right one are its headings found, so a broken row
 * carries its `error` and does not throw it.
 */
export function* csvSheets(openBytes) {
  for (const delimiter of DELIMITERS) yield { name: null, batches: batchesOf(openBytes(), delimiter) };
}
