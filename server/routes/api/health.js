import { objectOf, refusal, text, withoutToken } from './schemas.js';

const schema = withoutToken({
  summary: 'Whether this instance can reach its database and its files',
  response: { 200: { description: 'It can', ...objectOf({ status: text }) }, 503: refusal('It cannot') },
});

export default async function health(app) {
  app.get('/health', { schema, logLevel: 'warn' }, async (request, reply) => {
    try {
      await Promise.all([app.database.select('SELECT 1'), app.services.files.checkWritable()]);
      return { status: 'ok' };
    } catch (err) {
      request.log.error({ err }, 'health check failed');
      return reply.code(503).send({ code: 'unavailable', message: 'The database or the files cannot be reached.' });
    }
  });
}
