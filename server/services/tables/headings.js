import { foldText } from '@fieldslip/rules';
import { MOST_COLUMNS } from './cells.js';
import { TableError } from './TableError.js';

const LONGEST_HEADING = 200;

/** `Α.Φ.Μ. (9 ψηφία):` and `αφμ` alike. */
const headingKey = (text) =>
  text.length > LONGEST_HEADING ? '' : foldText(text).replace(/\([^()]*\)|[^\p{L}\p{N}]/gu, '');

const getHeadingKeys = (cells) => Array.from(cells.slice(0, MOST_COLUMNS), (text = '') => headingKey(text));

/** Recognises the row of headings. `columns` is as `readTable` takes it. */
export function createHeadings(columns) {
  const wanted = Object.entries(columns).map(([field, { headings, label }]) => ({
    field,
    label,
    keys: headings.map(headingKey),
  }));
  const required = wanted.filter(({ label }) => label);
  let fewestMissing = required;

  function isHeader(cells) {
    const present = getHeadingKeys(cells);
    const missing = required.filter(({ keys }) => !keys.some((key) => present.includes(key)));
    if (missing.length < fewestMissing.length) fewestMissing = missing;
    return missing.length === 0;
  }

  /** `[field, column]` for each field, by its best heading in this row; the column is -1 where it has none. */
  function placesIn(cells) {
    const present = getHeadingKeys(cells);
    return wanted.map(({ field, keys }) => {
      const key = keys.find((candidate) => present.includes(candidate));
      const column = present.indexOf(key);
      if (column !== present.lastIndexOf(key))
        throw new TableError('repeatedHeading', { heading: cells[column].trim() });
      return [field, column];
    });
  }

  const notFound = () => new TableError('noHeadings', { headings: fewestMissing.map(({ label }) => label).join(', ') });

  return { isHeader, placesIn, notFound };
}
