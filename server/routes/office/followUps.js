import { buildUrl } from '../../plugins/office/urls.js';
import { loadReport } from './requestHelpers.js';
import { FOLLOW_UP_SCHEMA } from './schemas.js';

export default async function followUpRoutes(app) {
  const { reportIndex } = app.services;

  app.post('/reports/:id/dismiss-follow-up', { schema: FOLLOW_UP_SCHEMA }, async (request, reply) => {
    const { id, document } = await loadReport(request);
    await reportIndex.setNeedsAnotherVisit(request.company.id, id, false);
    const undoUrl = buildUrl(`/office/reports/${id}/restore-follow-up`, request.query);
    const flash = { key: 'overview.followUps.dismissed', values: { number: document.number }, undoUrl };
    return reply.redirectTo(request.query.returnTo, flash);
  });

  app.post('/reports/:id/restore-follow-up', { schema: FOLLOW_UP_SCHEMA }, async (request, reply) => {
    const { id, document } = await loadReport(request);
    await reportIndex.setNeedsAnotherVisit(request.company.id, id, document.needsAnotherVisit);
    return reply.redirectTo(request.query.returnTo);
  });
}
