import { LOCAL_URL, NO_INPUT, objectSchema, STRING } from './schemas.js';

export default async function authenticationRoutes(app) {
  app.get('/sign-in', { schema: { querystring: objectSchema({ returnTo: LOCAL_URL }) } }, (request, reply) =>
    reply.renderPage('signIn', { values: request.query }),
  );

  app.post(
    '/sign-in',
    {
      schema: { body: objectSchema({ officeKey: STRING, returnTo: LOCAL_URL }, ['officeKey']) },
      config: { rateLimit: app.config.limits.rates.signIn },
    },
    async (request, reply) => {
      const { officeKey, returnTo } = request.body;
      const company = await app.services.companies.findByOfficeKey(officeKey);
      if (!company) {
        return reply
          .code(401)
          .renderPage('signIn', { values: { returnTo }, errors: { officeKey: 'signIn.unknownKey' } });
      }
      await reply.startSession(company);
      return reply.redirectTo(returnTo ?? '/office');
    },
  );

  app.post('/sign-out', { schema: NO_INPUT }, async (request, reply) => {
    await request.session.destroy();
    return reply.redirectTo('/sign-in');
  });
}
