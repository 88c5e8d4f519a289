import { PAGE_SIZE, pageOf, wordsFilter } from '../database/paging.js';
import { readSummaries } from './summaries.js';

// Sorts after every digit, so after every timestamp that starts the same.
const AFTER_ALL = '~';

const monthOf = ({ arrivalAt }) => arrivalAt.slice(0, 7);

/** A company's signed reports, newest visit first. */
export function createHistory({ database }) {
  async function reports({ companyId, query, cursor, limit = PAGE_SIZE }) {
    const words = wordsFilter('searchText', query);
    const rows = await readSummaries(
      database,
      `WHERE summary.companyId = ? AND (summary.arrivalAt, signedAtMs, reportId) < (?, ?, ?) ${words.sql}
       ORDER BY summary.arrivalAt DESC, signedAtMs DESC, reportId DESC LIMIT ?`,
      [companyId, ...(cursor ?? [AFTER_ALL, 0, '']), ...words.params, limit + 1],
    );
    return pageOf(rows, limit, ({ arrivalAt, signedAtMs, id }) => [arrivalAt, signedAtMs, id]);
  }

  return {
    reports,

    /** The same page, each row with the `month` that it falls in: the count and minutes of all its matching visits. */
    async reportsByMonth(request) {
      const { rows, cursor } = await reports(request);
      if (rows.length === 0) return { rows, cursor };
      const words = wordsFilter('searchText', request.query);
      const months = await database.all(
        `SELECT substr(arrivalAt, 1, 7) AS key, sum(NOT isReplaced) AS count, sum(totalMinutes * NOT isReplaced) AS minutes
         FROM report_summaries WHERE companyId = ? AND arrivalAt BETWEEN ? AND ? ${words.sql} GROUP BY key`,
        [request.companyId, monthOf(rows.at(-1)), monthOf(rows[0]) + AFTER_ALL, ...words.params],
      );
      return { rows: rows.map((row) => ({ ...row, month: months.find(({ key }) => key === monthOf(row)) })), cursor };
    },
  };
}
