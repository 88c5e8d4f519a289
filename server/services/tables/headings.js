import { foldText } from '@fieldslip/rules';
import { MOST_COLUMNS } from './cells.js';
import { TableError } from './TableError.js';

const LONGEST_HEADING = 200;

/** `Α.Φ.Μ. (9 ψηφία):` and `αφμ` alike. */
const headingKey = (text) =>
  text.length > LONGEST_HEADING ? '' : foldText(text).replace(/\([^()]*\)|[^\p{L}\p{N}]/gu, '');

const getHeadingKeys = (cells) => Array.from(cells.slice(0, MOST_COLUMNS), (text = '') => headingKey(text));

/** Detects the header row and maps its columns to fields. See `readTable` for `columns`. */
export function createHeadings(columns) {
  const fields = Object.entries(columns).map(([field, { headings, label, append }]) => ({
    field,
    label,
    keys: headings.map(headingKey),
    appendAfterKeys: (append?.after ?? headings).map(headingKey),
    appendKeys: (append?.headings ?? []).map(headingKey),
    separator: append?.separator,
  }));
  const required = fields.filter(({ label }) => label);
  let fewestMissing = required;

  function isHeader(cells) {
    const present = getHeadingKeys(cells);
    const missing = required.filter(({ keys }) => !keys.some((key) => present.includes(key)));
    if (missing.length < fewestMissing.length) fewestMissing = missing;
    return missing.length === 0;
  }

  /** Returns `{ field, columns, separator }` for each field. `columns` is empty if the header lacks the field. */
  function mapColumns(cells) {
    const presentKeys = getHeadingKeys(cells);
    const isPresent = (key) => presentKeys.includes(key);

    function getColumn(key) {
      const column = presentKeys.indexOf(key);
      if (column === presentKeys.lastIndexOf(key)) return column;
      throw new TableError('repeatedHeading', { heading: cells[column].trim() });
    }

    return fields.map(({ field, keys, appendAfterKeys, appendKeys, separator }) => {
      const mainKey = keys.find(isPresent);
      const fieldKeys = appendAfterKeys.includes(mainKey) ? [mainKey, ...appendKeys] : [mainKey];
      return { field, columns: [...new Set(fieldKeys)].filter(isPresent).map(getColumn), separator };
    });
  }

  const notFound = () => new TableError('noHeadings', { headings: fewestMissing.map(({ label }) => label).join(', ') });

  return { isHeader, mapColumns, notFound };
}
