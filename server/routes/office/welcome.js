import { LANGUAGES } from '@fieldslip/rules';
import { getSubmittedLogo } from '../../forms/fileFields.js';
import { COMPANY_FIELDS, LOCAL_URL, objectSchema, STRING } from './schemas.js';

const LANGUAGE_COOKIE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60;
const LANGUAGE_SCHEMA = {
  params: objectSchema({ language: { enum: LANGUAGES } }),
  querystring: objectSchema({ returnTo: { ...LOCAL_URL, default: '/' } }),
};

export default async function welcomeRoutes(app) {
  app.get('/', { schema: { querystring: objectSchema({ erased: STRING }) } }, ({ company, query }, reply) => {
    if (company) return reply.redirectTo('/office');
    return reply.renderPage('welcome', { flash: query.erased ? { key: 'erase.company.done' } : null });
  });

  app.post(
    '/',
    {
      schema: { body: objectSchema({ ...COMPANY_FIELDS, technicianName: STRING }) },
      config: { rateLimit: app.config.limits.rates.companyCreation },
    },
    (request, reply) =>
      reply.handleForm('welcome', {}, async () => {
        const logo = getSubmittedLogo(request.body);
        const { company, ...credentials } = await app.services.companies.create({ ...request.body, logo });
        await reply.startSession(company);
        return reply.redirectToCredentials(credentials);
      }),
  );

  app.get('/language/:language', { schema: LANGUAGE_SCHEMA }, ({ params, query }, reply) => {
    reply.setCookie('language', params.language, { maxAge: LANGUAGE_COOKIE_MAX_AGE_SECONDS });
    return reply.redirectTo(query.returnTo);
  });
}
