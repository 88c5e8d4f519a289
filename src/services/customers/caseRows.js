import { latestVisitId } from '../history/summaries.js';

/** Opens a stored report's case if it is the first, and closes it unless another visit is needed. */
export async function fileUnderCase(tx, { companyId, customerId, document }) {
  const { id, title } = document.case;
  // Correcting an earlier visit says nothing of how the case stands now.
  const setsStatus = !document.correction || (await latestVisitId(tx, companyId, id)) === document.id;
  await tx.run(
    `INSERT INTO cases (companyId, id, customerId, title, openedAt, status) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (companyId, id) DO UPDATE SET status = excluded.status WHERE ?`,
    [companyId, id, customerId, title, document.arrivalAt, document.needsAnotherVisit ? 'open' : 'closed', setsStatus],
  );
}
