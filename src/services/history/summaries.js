/** SQL: whether another report holds the number of the row named `summary`, as a restore can bring about. */
export const HAS_CLASH = `EXISTS (
  SELECT 1 FROM report_summaries AS other
  WHERE other.companyId = summary.companyId AND other.numberKey = summary.numberKey AND other.reportId <> summary.reportId)`;

/** Signed reports as lists show them. `clauses` is the SQL from WHERE on, over the table named `summary`. */
export async function readSummaries(tx, clauses, params) {
  const rows = await tx.all(
    `SELECT id, number, status, uploadState, workType, summary.caseId, customerName, title, summary.arrivalAt,
            summary.totalMinutes, signedAtMs, isReplaced, ${HAS_CLASH} AS hasClash
     FROM report_summaries AS summary CROSS JOIN reports ON id = summary.reportId ${clauses}`,
    params,
  );
  return rows.map((row) => ({ ...row, isReplaced: Boolean(row.isReplaced), hasClash: Boolean(row.hasClash) }));
}

/** The id of the current version of a case's latest visit, if the case has one. */
export async function latestVisitId(tx, companyId, caseId) {
  const latest = await tx.first(
    `SELECT reportId FROM report_summaries WHERE companyId = ? AND caseId = ? AND isReplaced = 0
     ORDER BY arrivalAt DESC, signedAtMs DESC, rowid DESC LIMIT 1`,
    [companyId, caseId],
  );
  return latest?.reportId;
}
