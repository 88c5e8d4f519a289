import { buildUrl } from '../../plugins/office/urls.js';
import { LOCAL_URL, objectSchema, SNAPSHOT_FILTER, UUID } from './schemas.js';

const returnTo = { ...LOCAL_URL, default: '/office/reports' };

const SELECTION_SCHEMA = {
  querystring: objectSchema({ returnTo }),
  body: objectSchema({ ids: { type: 'array', items: UUID, maxItems: 1000, default: [] } }),
};
const MARK_ALL_SCHEMA = { querystring: objectSchema({ ...SNAPSHOT_FILTER, returnTo }, ['maxEntryId']) };
const UNDO_SCHEMA = {
  querystring: objectSchema({ markedAtMs: { type: 'integer', minimum: 0, maximum: 1e14 }, returnTo }, ['markedAtMs']),
};

const EMPTY_SELECTION_FLASH = { key: 'reports.invoicing.emptySelection', tone: 'warning' };
const EXPORT_FIRST_FLASH = { key: 'reports.invoicing.exportFirst', tone: 'warning' };

const buildUnmarkedFlash = (count) => ({ key: 'reports.invoicing.unmarked', values: { count } });

function buildMarkedFlash({ count, invoicedAt }, returnUrl) {
  const undoUrl = buildUrl('/office/invoicing/undo', { markedAtMs: Date.parse(invoicedAt), returnTo: returnUrl });
  return { key: 'reports.invoicing.marked', values: { count }, undoUrl: count > 0 ? undoUrl : null };
}

export default async function invoicingRoutes(app) {
  const { invoicing } = app.services;

  app.post('/invoicing/mark', { schema: SELECTION_SCHEMA }, async ({ company, body, query }, reply) => {
    if (body.ids.length === 0) return reply.redirectTo(query.returnTo, EMPTY_SELECTION_FLASH);
    const result = await invoicing.markReports(company.id, body.ids);
    return reply.redirectTo(query.returnTo, buildMarkedFlash(result, query.returnTo));
  });

  app.post('/invoicing/unmark', { schema: SELECTION_SCHEMA }, async ({ company, body, query }, reply) => {
    if (body.ids.length === 0) return reply.redirectTo(query.returnTo, EMPTY_SELECTION_FLASH);
    const count = await invoicing.unmarkReports(company.id, body.ids);
    return reply.redirectTo(query.returnTo, buildUnmarkedFlash(count));
  });

  app.post('/invoicing/mark-all', { schema: MARK_ALL_SCHEMA }, async (request, reply) => {
    const { company, query } = request;
    const maxEntryId = Math.min(query.maxEntryId, request.getExportedMaxEntryId(query) ?? Infinity);
    const result = await invoicing.markOpenReports(company.id, { ...query, maxEntryId });
    if (result.count === 0 && maxEntryId < query.maxEntryId) {
      return reply.redirectTo(query.returnTo, EXPORT_FIRST_FLASH);
    }
    return reply.redirectTo(query.returnTo, buildMarkedFlash(result, query.returnTo));
  });

  app.post('/invoicing/undo', { schema: UNDO_SCHEMA }, async ({ company, query }, reply) => {
    const count = await invoicing.undoMarking(company.id, new Date(query.markedAtMs).toISOString());
    return reply.redirectTo(query.returnTo, buildUnmarkedFlash(count));
  });
}
