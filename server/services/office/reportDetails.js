import { Op } from 'sequelize';

const MAX_RELATED_REPORTS = 200;

/** Reads one report. Both functions return null for an unknown id and for another company's id. */
export function createReportDetails({ database: { Report, ReportIndexEntry } }) {
  const getReport = (companyId, id) => Report.findOne({ where: { companyId, id }, raw: true });

  const listEntries = (where) =>
    ReportIndexEntry.findAll({
      where,
      order: ['arrivalAt', 'revision', 'entryId'].map((column) => [column, 'DESC']),
      limit: MAX_RELATED_REPORTS,
    });

  /** The report, its index entry, and the entries that share its case, visit or number. */
  async function getReportWithRelated(companyId, id) {
    const [report, entry] = await Promise.all([
      getReport(companyId, id),
      ReportIndexEntry.findOne({ where: { companyId, id } }),
    ]);
    if (!report || !entry) return null;

    const [caseEntries, otherVersions, duplicates] = await Promise.all([
      listEntries({ companyId, caseId: entry.caseId }),
      listEntries({ companyId, visitId: entry.visitId, id: { [Op.ne]: id } }),
      listEntries({ companyId, numberHash: entry.numberHash, id: { [Op.ne]: id } }),
    ]);
    const previousId = report.document.previous?.id.toLowerCase();
    return {
      ...report,
      ...entry,
      caseEntries: caseEntries.reverse(),
      duplicates,
      otherVersions,
      currentVersion: otherVersions.find(({ state }) => state !== 'replaced'),
      previousVersion: otherVersions.find((version) => version.id === previousId),
    };
  }

  return { getReport, getReportWithRelated };
}
