import { pdfZipStream } from '../../services/exports/pdfZip.js';
import { workbookStream } from '../../services/exports/workbook.js';
import { timestampIn } from '../../services/zonedTimes.js';
import { sendFile } from './downloads.js';
import { objectSchema, SNAPSHOT_FILTER } from './schemas.js';

const schema = { querystring: objectSchema({ ...SNAPSHOT_FILTER, includeReplaced: { type: 'boolean' } }) };

function buildFileName({ company, t }, extension) {
  const today = timestampIn(new Date(), company.timeZone).slice(0, 10);
  return `${t('reports.fileName')} ${today}.${extension}`;
}

export default async function exportRoutes(app) {
  const { files, reportSearch } = app.services;

  function streamReports(request) {
    const { includeReplaced, ...filter } = request.query;
    if (filter.maxEntryId) request.recordExport(filter);
    return reportSearch.streamReports(request.company.id, filter, { includeReplaced });
  }

  app.get('/reports/export.xlsx', { schema }, (request, reply) =>
    sendFile(reply, buildFileName(request, 'xlsx'), workbookStream(streamReports(request), { t: request.t })),
  );

  app.get('/reports/pdfs.zip', { schema }, (request, reply) =>
    sendFile(reply, buildFileName(request, 'zip'), pdfZipStream(streamReports(request), files)),
  );
}
