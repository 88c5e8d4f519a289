import { loadTechnicians } from './requestHelpers.js';
import { NO_INPUT } from './schemas.js';

export default async function overviewRoutes(app) {
  app.get('/', { schema: NO_INPUT }, async (request, reply) => {
    const [technicianData, summary] = await Promise.all([
      loadTechnicians(request),
      app.services.overview.getSummary(request.company),
    ]);
    return reply.renderPage('overview/index', { ...technicianData, ...summary });
  });
}
