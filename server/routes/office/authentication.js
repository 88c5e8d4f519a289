import { MAX_ENCODED_LOGO_BYTES } from '../../forms/fileFields.js';
import { LOCAL_URL, NO_INPUT, objectSchema, STRING } from './schemas.js';

export default async function authenticationRoutes(app) {
  app.get('/sign-in', { schema: { querystring: objectSchema({ returnTo: LOCAL_URL }) } }, (request, reply) =>
    reply.renderPage('signIn', { values: request.query }),
  );

  app.post(
    '/sign-in',
    {
      schema: { body: objectSchema({ officeKey: STRING, returnTo: LOCAL_URL, pendingForm: STRING }, ['officeKey']) },
      // A pending form may contain a logo.
      bodyLimit: 2 * MAX_ENCODED_LOGO_BYTES,
      config: { rateLimit: app.config.limits.rates.signIn },
    },
    async (request, reply) => {
      const { officeKey, returnTo = '/office', pendingForm } = request.body;
      const renderKeyError = (key) =>
        reply.code(401).renderPage('signIn', { values: { returnTo, pendingForm }, errors: { officeKey: key } });

      const company = await app.services.companies.findByOfficeKey(officeKey);
      if (!company) return renderKeyError('signIn.unknownKey');
      if (pendingForm && app.getPendingFormCompanyId(pendingForm) !== company.id) {
        return renderKeyError('signIn.otherCompany');
      }
      await reply.startSession(company);
      return pendingForm ? reply.redirectToPendingForm(returnTo, pendingForm) : reply.redirectTo(returnTo);
    },
  );

  app.post('/sign-out', { schema: NO_INPUT }, async (request, reply) => {
    await request.session.destroy();
    return reply.redirectTo('/sign-in');
  });
}
