import { buildUrl, omitBlankValues } from '../../plugins/office/urls.js';
import { getDateRanges } from '../../services/office/dateRanges.js';
import { loadTechnicians, requireFound } from './requestHelpers.js';
import { cursorProperties, ID_PARAM, LOCAL_URL, objectSchema, REPORT_FILTER } from './schemas.js';

const LIST_SCHEMA = {
  querystring: objectSchema({ ...REPORT_FILTER, ...cursorProperties('^[-+:.\\dTZ]{1,40}_\\d{1,18}$') }),
};
const DETAILS_SCHEMA = { ...ID_PARAM, querystring: objectSchema({ returnTo: LOCAL_URL }) };

export default async function reportRoutes(app) {
  const { customers, reportDetails, reportIndex, reportSearch } = app.services;

  app.get('/reports', { schema: LIST_SCHEMA }, async (request, reply) => {
    const companyId = request.company.id;
    const { after, before, ...filter } = omitBlankValues(request.query);
    // Read before the list, so that the export and "mark all" include no report that this page did not count.
    const maxEntryId = await reportIndex.getMaxEntryId(companyId);
    const afterEntryId = request.getExportedMaxEntryId(filter);
    const [technicianData, page, exactMatch, customer, totalsAfterExport] = await Promise.all([
      loadTechnicians(request),
      reportSearch.getPage(companyId, filter, { after, before }),
      filter.q && reportSearch.findByNumber(companyId, filter.q),
      filter.customer && customers.findByReport(companyId, filter.customer),
      afterEntryId && reportSearch.getTotals(companyId, { ...filter, afterEntryId }),
    ]);
    // A later page becomes empty when its last reports stop matching, for example after invoicing them.
    if ((after || before) && page.rows.length === 0) return reply.redirectTo(buildUrl('/office/reports', filter));

    const snapshotFilter = { ...filter, maxEntryId };
    const errors = filter.from > filter.to ? { to: 'validation.dateRange' } : {};
    return reply.renderPage('reports/list', {
      ...technicianData,
      filter,
      snapshotFilter,
      page,
      exactMatch,
      customer,
      errors,
      unexportedCount: totalsAfterExport?.openCount ?? 0,
      dateRanges: getDateRanges(request.company.timeZone),
    });
  });

  app.get('/reports/:id', { schema: DETAILS_SCHEMA }, async ({ company, params, query }, reply) => {
    const report = requireFound(await reportDetails.getReportWithRelated(company.id, params.id));
    const followUps = await reportSearch.listNewest(company.id, { report: report.id, only: 'followUps' }, 1);
    return reply.renderPage('reports/report', {
      report,
      document: report.document,
      needsTask: followUps.length > 0,
      listUrl: query.returnTo ?? '/office/reports',
    });
  });
}
