import { notFound } from '../../Refusal.js';
import { companyParams, refusal, withoutToken } from './schemas.js';

const schema = withoutToken({
  summary: "A company's logo",
  params: companyParams,
  response: {
    200: { description: 'The logo', content: { 'image/png': { schema: { type: 'string', format: 'binary' } } } },
    404: refusal('No such company, or it has no logo'),
  },
});

export default async function logo(app) {
  app.get('/companies/:companyId/logo', { schema }, async (request, reply) => {
    const png = await app.services.companies.logo(request.params.companyId);
    if (!png) throw notFound('There is no such logo.');
    return reply.type('image/png').header('x-content-type-options', 'nosniff').send(png);
  });
}
