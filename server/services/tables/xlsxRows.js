import { MEGABYTE } from '../../limits.js';
import { openScratchFile } from '../scratchFile.js';
import { columnOf, putCell } from './cells.js';
import { mergedCellFiller } from './mergedCells.js';
import { createRichText, unescapeCell } from './richText.js';
import { serialText } from './serialDates.js';
import { readSharedStrings } from './sharedStrings.js';
import { readOutline } from './workbookOutline.js';
import { openXmlParts } from './xmlParts.js';

const LARGEST_SHEET_WITH_MERGES = 10 * MEGABYTE;
const SHOWN_DIGITS = 15;
const NO_VALUE = '#N/A';
const MAX_ROW_NUMBER = 1_048_576;

/** Returns null if a row's `r` attribute is absent, or is not an integer within a sheet's range. */
function parseRowNumber(attribute) {
  const rowNumber = Number(attribute);
  return Number.isInteger(rowNumber) && rowNumber >= 1 && rowNumber <= MAX_ROW_NUMBER ? rowNumber : null;
}

/** A sheet lists its merged cells last, so they cost a pass of their own. Only people merge, and only in small sheets. */
async function readMergedRanges(parts, path) {
  const ranges = [];
  if (parts.sizeOf(path) > LARGEST_SHEET_WITH_MERGES) return ranges;
  await parts.read(path, { onOpen: (name, { ref }) => name === 'mergeCell' && ranges.push(ref) });
  return ranges;
}

async function* batchesOf(parts, path, { sharedString, dateStyles, countsFrom1904 }) {
  const richText = createRichText();
  const fillMergedCells = mergedCellFiller(await readMergedRanges(parts, path));
  let batch = [];
  let row = { line: 0, cells: [] };
  let column = -1;
  let cell = {};
  let content = '';

  function valueText(value) {
    if (value === '') return cell.t === 'str' ? '' : content;
    if (cell.t === 's') return sharedString(Number(value));
    if (cell.t === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    if (cell.t && cell.t !== 'n') return unescapeCell(value);
    if (dateStyles[cell.s]) return serialText(Number(value), countsFrom1904);
    return String(Number(Number(value).toPrecision(SHOWN_DIGITS)));
  }

  function onOpen(name, attributes) {
    if (name === 'c') {
      cell = attributes;
      column = cell.r ? columnOf(cell.r) : column + 1;
      content = '';
    } else if (name === 'row') {
      row = { line: parseRowNumber(attributes.r) ?? row.line + 1, cells: [] };
      column = -1;
    }
  }

  function onClose(name, text) {
    if (name === 'v') content = valueText(text);
    // A formula that was never calculated must not pass for an empty cell.
    else if (name === 'f') content = NO_VALUE;
    else if (name === 'is') content = richText.take();
    else if (name === 'row' && row.cells.length > 0) batch.push(row);
    else if (name === 'c') putCell(row.cells, column, content);
    else richText.onClose(name, text);
  }

  const chunks = parts.stream(path, { onOpen, onClose });
  try {
    while (!(await chunks.next()).done) {
      batch.forEach(fillMergedCells);
      yield batch;
      batch = [];
    }
  } finally {
    await chunks.return();
  }
}

/** A workbook's visible sheets, with every cell as text and dates in ISO order. */
export async function* xlsxSheets(source, limits) {
  const parts = await openXmlParts(source, limits);
  let scratch;
  try {
    scratch = await openScratchFile();
    const { sheets, stringsPath, ...dates } = await readOutline(parts);
    const sharedString = await readSharedStrings(parts, stringsPath, scratch);
    for (const { name, path } of sheets) yield { name, batches: batchesOf(parts, path, { sharedString, ...dates }) };
  } finally {
    parts.close();
    await scratch?.close();
  }
}
