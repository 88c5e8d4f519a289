import { getSubmittedLogo } from '../../forms/fileFields.js';
import { TIME_ZONES } from '../../services/companies.js';
import { RECOVERABLE } from './requestHelpers.js';
import { COMPANY_FIELDS, NO_INPUT, objectSchema } from './schemas.js';

const body = objectSchema(COMPANY_FIELDS);

export default async function companyRoutes(app) {
  const { companies, erasurePlans } = app.services;
  const loadViewData = async ({ id }) => ({ timeZones: TIME_ZONES, usage: await erasurePlans.getStorageUsage(id) });

  app.get('/company', { schema: NO_INPUT }, async ({ company }, reply) =>
    reply.renderPage('company/details', { ...(await loadViewData(company)), values: company }),
  );

  app.post('/company', { schema: { body }, config: RECOVERABLE }, async (request, reply) =>
    reply.handleForm('company/details', await loadViewData(request.company), async () => {
      const logo = getSubmittedLogo(request.body);
      await companies.update(request.company.id, { ...request.body, logo });
      return reply.redirectTo('/office/company', { key: 'company.saved' });
    }),
  );

  app.get('/company/key', { schema: NO_INPUT }, (request, reply) => reply.renderPage('company/replaceKey'));

  app.post('/company/key', { schema: NO_INPUT }, async (request, reply) => {
    const { company, officeKey } = await companies.replaceOfficeKey(request.company.id);
    await reply.startSession(company);
    return reply.redirectToCredentials({ officeKey });
  });
}
