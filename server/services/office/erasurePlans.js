const SELECT_USAGE = `
  SELECT
    (SELECT coalesce(sum(report_count), 0)::integer FROM report_totals WHERE company_id = $companyId AND period = 'all')
      AS "reportCount",
    (SELECT coalesce(sum(bytes), 0)::float8 FROM storage_counters WHERE company_id = $companyId) AS "byteCount"`;

/** Each plan is `{ counts, execute }`: `counts` is shown for confirmation, and `execute()` erases those rows. */
export function createErasurePlans({ database, erasure, reportIndex, customers }) {
  const { Report, Task, Technician } = database;

  const countPhotos = async (where) => (await Report.sum('photoCount', { where })) ?? 0;

  const getStorageUsage = (companyId) => database.select(SELECT_USAGE, { companyId }, { plain: true });

  async function buildPlan(companyId, reportIds, taskIds) {
    async function deleteDependentRows(transaction) {
      await reportIndex.removeEntries(companyId, reportIds, transaction);
      await Task.destroy({ where: { companyId, id: taskIds }, transaction });
    }
    const photoCount = await countPhotos({ companyId, id: reportIds });
    return {
      counts: { reports: reportIds.length, photos: photoCount, tasks: taskIds.length },
      execute: () => erasure.eraseReports(companyId, reportIds, { within: deleteDependentRows }),
    };
  }

  return {
    getStorageUsage,

    planReportErasure: (companyId, reportId) => buildPlan(companyId, [reportId], []),

    planCustomerErasure: async (companyId, customer) =>
      buildPlan(companyId, customer.reportIds, await customers.listTaskIds(companyId, customer)),

    async planCompanyErasure(companyId) {
      const where = { companyId };
      const [usage, photos, tasks, technicians] = await Promise.all([
        getStorageUsage(companyId),
        countPhotos(where),
        Task.count({ where }),
        Technician.count({ where }),
      ]);
      return {
        counts: { reports: usage.reportCount, photos, tasks, technicians },
        execute: () => erasure.eraseCompany(companyId),
      };
    },
  };
}
