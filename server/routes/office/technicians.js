import { loadTechnicians, RECOVERABLE, requireFound } from './requestHelpers.js';
import { ID_PARAM, NO_INPUT, objectSchema, STRING } from './schemas.js';

const LIST_URL = '/office/technicians';
const body = objectSchema({ fullName: STRING });

export default async function technicianRoutes(app) {
  const { numbering, technicians, tasks } = app.services;

  const loadTechnician = async ({ company, params }) => requireFound(await technicians.get(company.id, params.id));

  const loadListData = async (request) => ({
    ...(await loadTechnicians(request)),
    openTaskCounts: await tasks.countOpenTasks(request.company.id),
    prefixes: await numbering.listPrefixes(request.company.id),
  });

  app.get('/technicians', { schema: NO_INPUT }, async (request, reply) =>
    reply.renderPage('technicians/list', await loadListData(request)),
  );

  app.post('/technicians', { schema: { body }, config: RECOVERABLE }, async (request, reply) =>
    reply.handleForm('technicians/list', await loadListData(request), async () =>
      reply.redirectToCredentials(await technicians.add(request.company.id, request.body)),
    ),
  );

  app.get('/technicians/:id', { schema: ID_PARAM }, async (request, reply) => {
    const technician = await loadTechnician(request);
    return reply.renderPage('technicians/rename', { technician, values: technician });
  });

  app.post('/technicians/:id', { schema: { ...ID_PARAM, body }, config: RECOVERABLE }, async (request, reply) =>
    reply.handleForm('technicians/rename', { technician: await loadTechnician(request) }, async () => {
      await technicians.rename(request.company.id, request.params.id, request.body);
      return reply.redirectTo(LIST_URL, { key: 'technicians.renamed' });
    }),
  );

  app.get('/technicians/:id/code', { schema: ID_PARAM }, async (request, reply) =>
    reply.renderPage('technicians/newCode', { technician: await loadTechnician(request) }),
  );

  app.post('/technicians/:id/code', { schema: ID_PARAM }, async ({ company, params }, reply) =>
    reply.redirectToCredentials(requireFound(await technicians.issueCode(company.id, params.id))),
  );

  app.get('/technicians/:id/remove', { schema: ID_PARAM }, async (request, reply) => {
    const technician = await loadTechnician(request);
    const openTaskCounts = await tasks.countOpenTasks(request.company.id);
    return reply.renderPage('technicians/remove', { technician, openTaskCount: openTaskCounts[technician.id] });
  });

  app.post('/technicians/:id/remove', { schema: ID_PARAM }, async ({ company, params }, reply) => {
    const { fullName } = requireFound(await technicians.remove(company.id, params.id));
    return reply.redirectTo(LIST_URL, { key: 'technicians.remove.done', values: { name: fullName } });
  });
}
