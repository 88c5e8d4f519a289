import { subDays } from 'date-fns/subDays';

const DAYS_BEFORE_HINT = 30;

/** What the phone holds, and how much of it neither an office nor a saved backup has. */
export const readFacts = ({ database }) =>
  database.first(
    `SELECT (SELECT count(*) FROM companies) AS companies,
            (SELECT count(*) FROM customers) AS customers,
            (SELECT count(*) FROM drafts) AS drafts,
            (SELECT count(*) FROM report_summaries) AS reports,
            (SELECT count(*) FROM report_summaries WHERE hasCopy = 0) AS onlyHere,
            (SELECT count(*) FROM reports WHERE uploadState IN ('pending', 'failed')) AS unsent,
            (SELECT count(*) FROM reports WHERE uploadState = 'done') AS atOffice`,
  );

/** How many reports over 30 days old exist nowhere else. */
export async function countOverdue({ database, device }) {
  const { overdue } = await database.first(
    'SELECT count(*) AS overdue FROM report_summaries WHERE hasCopy = 0 AND signedAtMs < ?',
    [subDays(device.now(), DAYS_BEFORE_HINT).getTime()],
  );
  return overdue;
}

/** Notes that a part is safe somewhere else. Parts are saved in order, so every report up to its last one is. */
export async function confirmSaved({ database, settings }, { lastReportId, isLastPart, createdAt }) {
  await database.run(
    `UPDATE report_summaries SET hasCopy = 1
     WHERE hasCopy = 0 AND (SELECT rowid FROM reports WHERE id = reportId) <= (SELECT rowid FROM reports WHERE id = ?)`,
    [lastReportId],
  );
  if (isLastPart) await settings.update({ lastBackupAt: createdAt });
}
