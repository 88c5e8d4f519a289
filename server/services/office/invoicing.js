import { updateStates } from './reportIndex/derivedColumns.js';

// A report that was open at $maxEntryId: it is still open, or its first replacement was indexed after that.
const WAS_OPEN = `(state = 'open' OR state = 'replaced'
  AND visit_id IN (
    SELECT visit_id FROM report_index WHERE company_id = $companyId AND entry_id > $maxEntryId AND state = 'open')
  AND NOT EXISTS (
    SELECT FROM report_index AS newer WHERE newer.company_id = $companyId AND newer.visit_id = report_index.visit_id
      AND newer.revision > report_index.revision AND newer.entry_id <= $maxEntryId))`;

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
      // WAS_OPEN replaces the predicate for `invoicing=open`, which would test the current state.
      const invoicing = filter.invoicing === 'open' ? null : filter.invoicing;
      const { sql, bind } = await reportFilter.buildWhereClause(companyId, { ...filter, invoicing });
      return markWhere(companyId, { sql: `${sql} AND ${WAS_OPEN}`, bind });
    },

    unmarkReports: (companyId, ids) =>
      setInvoicedAt(companyId, null, { sql: 'id = ANY($ids) AND invoiced_at IS NOT NULL', bind: { ids } }),

    undoMarking: (companyId, markedAt) =>
      setInvoicedAt(companyId, null, { sql: 'invoiced_at = $markedAt', bind: { markedAt } }),
  };
}
