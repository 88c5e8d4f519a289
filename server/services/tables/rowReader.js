import { cleanText } from '@fieldslip/rules';
import { lettersOf } from '../letters.js';
import { rowProblem } from './rowProblem.js';

const FORMULA_ERROR = /^#(N\/A|Δ\/Υ|[\p{Lu}/.0]+[!?;])$/u;
// Exports write ="0123" or '0123 so that a spreadsheet keeps the leading zeros.
const TEXT_ESCAPE = /^="(.*)"$|^'(\+?[\d ]+)$/;
const NO_BREAK_SPACE = /[\u00a0\u202f]/g;
const BLANK_OR_DASHES = /^\p{Pd}*$/u;

const normalizeCell = (cell) => cleanText(cell).replace(NO_BREAK_SPACE, ' ').replace(TEXT_ESCAPE, '$1$2').normalize();

const joinCells = (texts, separator) =>
  [...new Set(texts)].filter((text) => !BLANK_OR_DASHES.test(text)).join(separator);

/**
 * Returns a function that converts a row under `header` to `{ line, sheet, values, problems }`, or to null if the row
 * is empty or repeats the header. `mappings` is the result of `mapColumns`.
 */
export function createRowReader(header, mappings, { sheet, isDelimited, onIgnoredCell }) {
  const headings = header.map(normalizeCell);
  const mappedColumns = new Set(mappings.flatMap(({ columns }) => columns));

  function reportIgnoredCell(cell, column) {
    if (!mappedColumns.has(column) && cleanText(cell)) onIgnoredCell(headings[column] || lettersOf(column + 1));
  }

  return ({ line, cells, error }) => {
    if (error) throw error;
    const row = { line, sheet, values: {}, problems: [] };
    let hasData = false;
    for (const { field, columns, separator } of mappings) {
      const texts = columns.map((column) => normalizeCell(cells[column]));
      row.values[field] = texts.length === 1 ? texts[0] : joinCells(texts, separator);
      hasData ||= texts.some((text, index) => text !== '' && text !== headings[columns[index]]);
      const formulaError = texts.find((text) => FORMULA_ERROR.test(text));
      if (formulaError) row.problems.push(rowProblem(field, 'formulaError', formulaError));
    }
    if (!hasData) return null;

    // An unquoted delimiter inside a cell shifts the later cells to the wrong columns.
    const extraCell = isDelimited && cells.slice(header.length).find(cleanText);
    if (extraCell) row.problems.push(rowProblem(null, 'extraCells', normalizeCell(extraCell)));
    else if (onIgnoredCell) cells.forEach(reportIgnoredCell);
    return row;
  };
}
