import { PAGE_SIZE, pageOf } from '../database/paging.js';
import { readSummaries } from '../history/summaries.js';
import { caseFormSchema } from './customerFormSchema.js';

function withVisits(serviceCase, visits) {
  const current = visits.filter(({ isReplaced }) => !isReplaced);
  const totalMinutes = current.reduce((sum, visit) => sum + visit.totalMinutes, 0);
  return { ...serviceCase, visits, totalMinutes, latestVisit: current.at(-1) ?? visits.at(-1) };
}

export function createCases({ database }) {
  return {
    /** A customer's cases, the one visited last first, each with its visits in date order. */
    ofCustomer: ({ customerId, cursor, limit = PAGE_SIZE }) =>
      database.snapshot(async (tx) => {
        const found = await tx.all(
          `SELECT id, cases.companyId, cases.title, status, max(arrivalAt) AS lastVisitAt
           FROM report_summaries AS summary CROSS JOIN cases ON cases.companyId = summary.companyId AND id = caseId
           WHERE summary.customerId = ? GROUP BY id ${cursor ? 'HAVING (lastVisitAt, id) < (?, ?)' : ''}
           ORDER BY lastVisitAt DESC, id DESC LIMIT ?`,
          [customerId, ...(cursor ?? []), limit + 1],
        );
        const page = pageOf(found, limit, ({ lastVisitAt, id }) => [lastVisitAt, id]);
        const visits = await readSummaries(
          tx,
          `WHERE customerId = ? AND summary.caseId IN (SELECT value FROM json_each(?))
           ORDER BY summary.arrivalAt, signedAtMs, summary.rowid`,
          [customerId, JSON.stringify(page.rows.map(({ id }) => id))],
        );
        const rows = page.rows.map((row) =>
          withVisits(
            row,
            visits.filter(({ caseId }) => caseId === row.id),
          ),
        );
        return { ...page, rows };
      }),

    async rename(companyId, id, typedTitle) {
      const { title } = await caseFormSchema.validate({ title: typedTitle });
      await database.run('UPDATE cases SET title = ? WHERE companyId = ? AND id = ?', [title, companyId, id]);
    },
  };
}
