import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { RequestLog } from './logging.js';
import { answerError } from './plugins/apiErrors.js';
import sweeping from './plugins/sweeping.js';
import api from './routes/api/index.js';
import { createServices } from './services/index.js';

/**
 * The whole server, not yet listening. Whoever opened `database` closes it.
 * `lookupVat(nineDigits)` resolves to `{ name, address }`, or to null for an unknown number.
 */
export async function buildApp({ config, database, lookupVat, logger = false }) {
  const services = createServices({ config, database });
  await services.files.prepare();

  const app = Fastify({
    logger,
    logController: new RequestLog(),
    trustProxy: config.trustProxy,
    requestTimeout: config.limits.requestMs,
    connectionTimeout: config.limits.silenceMs,
    frameworkErrors: answerError,
  });
  app.decorate('config', config).decorate('database', database).decorate('services', services);

  await app.register(rateLimit, { global: false });
  await app.register(sweeping);
  await app.register(api, { lookupVat });
  return app;
}
