import { buildPage, PAGE_SIZE } from '../pagination.js';
import { hashReportNumber } from '../reportIndex/entries.js';
import { buildStatePredicate } from './filter.js';

const EXPORT_BATCH_SIZE = 200;

/** The filters that `report_totals` has columns for. */
const PREAGGREGATED_FILTERS = ['technician', 'workType', 'invoicing'];

const LIST_COLUMNS = `id, entry_id AS "entryId", number, state, technician_id AS "technicianId",
  arrival_at AS "arrivalAt", customer_name AS "customerName", case_title AS "caseTitle", work_type AS "workType",
  total_minutes AS "totalMinutes", has_duplicate_number AS "hasDuplicateNumber"`;

const buildTotalColumns = (countExpression) => `
  coalesce(sum(${countExpression}) FILTER (WHERE state <> 'replaced'), 0)::integer AS count,
  coalesce(sum(total_minutes) FILTER (WHERE state <> 'replaced'), 0)::float8 AS minutes,
  coalesce(sum(${countExpression}) FILTER (WHERE state = 'open'), 0)::integer AS "openCount",
  coalesce(sum(${countExpression}) FILTER (WHERE state = 'replaced'), 0)::integer AS "replacedCount"`;

const encodeCursor = ({ arrivalAt, entryId }) => `${arrivalAt}_${entryId}`;

/** Queries the report index with keyset pagination. Totals exclude replaced reports. */
export function createReportSearch({ database, reportFilter: { buildWhereClause } }) {
  const { Report, ReportIndexEntry } = database;

  function selectEntries(where, { cursor, isAscending, limit }) {
    const [operator, direction] = isAscending ? ['>', 'ASC'] : ['<', 'DESC'];
    const [cursorArrivalAt, cursorEntryId] = cursor?.split('_') ?? [];
    const keyset = cursor ? `AND (arrival_at, entry_id) ${operator} ($cursorArrivalAt, $cursorEntryId)` : '';
    return database.select(
      `SELECT ${LIST_COLUMNS} FROM report_index WHERE ${where.sql} ${keyset}
       ORDER BY arrival_at ${direction}, entry_id ${direction} LIMIT ${limit}`,
      { ...where.bind, cursorArrivalAt, cursorEntryId },
    );
  }

  function selectTotals(where, filter) {
    const sql = Object.keys(filter).every((name) => PREAGGREGATED_FILTERS.includes(name))
      ? `SELECT ${buildTotalColumns('report_count')} FROM report_totals WHERE period = 'all' AND ${where.sql}`
      : `SELECT ${buildTotalColumns('1')} FROM report_index WHERE ${where.sql}`;
    return database.select(sql, where.bind, { plain: true });
  }

  return {
    /** Returns `{ rows, previousCursor, nextCursor, totals }`, newest first. */
    async getPage(companyId, filter, { after, before } = {}) {
      const where = await buildWhereClause(companyId, filter);
      const [rows, totals] = await Promise.all([
        selectEntries(where, { cursor: before ?? after, isAscending: Boolean(before), limit: PAGE_SIZE + 1 }),
        selectTotals(where, filter),
      ]);
      return { ...buildPage(rows, { after, before }, encodeCursor), totals };
    },

    listNewest: async (companyId, filter, limit) => selectEntries(await buildWhereClause(companyId, filter), { limit }),

    getTotals: async (companyId, filter) => selectTotals(await buildWhereClause(companyId, filter), filter),

    /** Exact match. A text search for A1-7 also matches A1-70 and A1-700, which are listed first. */
    findByNumber: (companyId, number) =>
      ReportIndexEntry.findOne({ where: { companyId, numberHash: hashReportNumber(number) } }),

    /** Yields every matching report with its document, oldest first, holding one batch in memory. */
    async *streamReports(companyId, filter, { includeReplaced } = {}) {
      const where = await buildWhereClause(companyId, filter);
      if (!includeReplaced) where.sql += ` AND ${buildStatePredicate(filter, "<> 'replaced'")}`;

      let cursor;
      do {
        const entries = await selectEntries(where, { cursor, isAscending: true, limit: EXPORT_BATCH_SIZE });
        const reports = await Report.findAll({ where: { companyId, id: entries.map(({ id }) => id) }, raw: true });
        const reportsById = new Map(reports.map((report) => [report.id, report]));
        for (const { id, state } of entries) {
          // A report can be erased between the two queries.
          if (reportsById.has(id)) yield { ...reportsById.get(id), invoicing: state };
        }
        cursor = entries.length === EXPORT_BATCH_SIZE ? encodeCursor(entries.at(-1)) : undefined;
      } while (cursor);
    },
  };
}
