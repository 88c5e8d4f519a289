import { updateStates } from './reportIndex/derivedColumns.js';
import { buildStatePredicate } from './reportSearch/filter.js';

// Setting the usual outcome in the same statement leaves `updateStates` few rows to write a second time.
const PROVISIONAL_STATE = `
  CASE WHEN state = 'replaced' THEN state WHEN $invoicedAt::timestamptz IS NULL THEN 'open' ELSE 'invoiced' END`;

/**
 * Marks reports as invoiced. Reports marked together share one `invoicedAt`, which `undoMarking` takes. A report that
 * was replaced after the page was rendered is marked too, so that its correction becomes `changed` and not `open`.
 */
export function createInvoicing({ reportIndex, reportFilter }) {
  /** Returns the number of updated reports. */
  const setInvoicedAt = (companyId, invoicedAt, where) =>
    reportIndex.runLocked(companyId, async ({ query }) => {
      const entries = await query(
        `UPDATE report_index SET invoiced_at = $invoicedAt, state = ${PROVISIONAL_STATE}
         WHERE company_id = $companyId AND ${where.sql} RETURNING visit_id AS "visitId"`,
        { ...where.bind, invoicedAt },
      );
      await updateStates(query, entries);
      return entries.length;
    });

  async function markWhere(companyId, { sql, bind }) {
    const invoicedAt = new Date().toISOString();
    const count = await setInvoicedAt(companyId, invoicedAt, { sql: `${sql} AND invoiced_at IS NULL`, bind });
    return { invoicedAt, count };
  }

  return {
    markReports: (companyId, ids) => markWhere(companyId, { sql: 'id = ANY($ids)', bind: { ids } }),

    /** Marks the open reports that match `filter`. A `changed` report needs a review, so it is never included. */
    async markOpenReports(companyId, filter) {
      const { sql, bind } = await reportFilter.buildWhereClause(companyId, filter);
      return markWhere(companyId, { sql: `${sql} AND ${buildStatePredicate(filter, "= 'open'")}`, bind });
    },

    unmarkReports: (companyId, ids) =>
      setInvoicedAt(companyId, null, { sql: 'id = ANY($ids) AND invoiced_at IS NOT NULL', bind: { ids } }),

    undoMarking: (companyId, markedAt) =>
      setInvoicedAt(companyId, null, { sql: 'invoiced_at = $markedAt', bind: { markedAt } }),
  };
}
