import { searchWords } from '@fieldslip/rules';

export const PAGE_SIZE = 30;

/** SQL that asks a folded column for every word of a search. `instr` keeps `%` and `_` plain characters. */
export function wordsFilter(column, query = '') {
  const params = searchWords(query);
  return { sql: params.map(() => `AND instr(${column}, ?) > 0`).join(' '), params };
}

/** Makes a page from a query that asked for one row more than `limit`. */
export function pageOf(found, limit, cursorOf) {
  const rows = found.slice(0, limit);
  return { rows, cursor: found.length > limit ? cursorOf(rows.at(-1)) : null };
}
