import BackendError from '../api/BackendError.js';
import { readCompany } from '../companies/companyRows.js';

const needsRescan = ({ hasPortal, portalEnabled, portalToken, refreshProblem }) =>
  portalToken ? refreshProblem === 'unauthorized' : Boolean(hasPortal || portalEnabled);

const toBackendError = ({ problem, reason }) => new BackendError(problem, { reason });

/** Returns a company's unsent counts and the error that blocks them, or null when `companyId` does not exist. */
export async function companyStatus(tx, companyId) {
  const company = await readCompany(tx, companyId);
  if (!company) return null;
  const counts = await tx.first(
    `SELECT (SELECT count(*) FROM reports WHERE companyId = ?1 AND uploadState IN ('pending', 'failed')) AS unsentReports,
            (SELECT count(*) FROM reports WHERE companyId = ?1 AND uploadState = 'failed') AS refusedReports,
            (SELECT count(*) FROM delivery_failures WHERE companyId = ?1 AND kind = 'task') AS refusedTasks`,
    [companyId],
  );
  const refusal = await tx.first(
    `SELECT problem, reason FROM delivery_failures WHERE companyId = ?
       AND (kind = 'task' OR EXISTS (SELECT 1 FROM reports WHERE id = itemId AND uploadState = 'failed'))
     ORDER BY problem = 'unauthorized' DESC`,
    [companyId],
  );
  return {
    ...counts,
    hasPortal: Boolean(company.hasPortal),
    uploads: company.portalEnabled,
    needsRescan: needsRescan(company) || refusal?.problem === 'unauthorized',
    refusal: refusal && toBackendError(refusal),
    refreshProblem: company.refreshProblem,
    refreshedAt: company.refreshedAt,
  };
}

/** Returns a report's upload state and the error that blocks it, or null when `reportId` does not exist. */
export async function reportStatus(tx, reportId) {
  const report = await tx.first('SELECT companyId, uploadState FROM reports WHERE id = ?', [reportId]);
  if (!report) return null;
  const { companyId, uploadState } = report;
  const company = await readCompany(tx, companyId);
  const failure = await tx.first(
    `SELECT problem, reason FROM delivery_failures WHERE companyId = ? AND kind = 'report' AND itemId = ?`,
    [companyId, reportId],
  );
  const refusal = uploadState === 'failed' ? toBackendError(failure) : null;
  return {
    companyId,
    uploadState,
    uploads: company.portalEnabled,
    needsRescan: needsRescan(company) || refusal?.kind === 'unauthorized',
    refusal,
  };
}
