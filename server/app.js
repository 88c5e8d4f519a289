import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { RequestLog } from './logging.js';
import { answerError } from './plugins/apiErrors.js';
import sweeping from './plugins/sweeping.js';
import api from './routes/api/index.js';
import office from './routes/office/index.js';
import { createServices } from './services/index.js';
import { createOfficeServices } from './services/office/index.js';

/**
 * Builds the Fastify instance without listening. The caller owns `database` and closes it.
 * `lookupVat(nineDigits)` resolves to `{ name, address }`, or to null for an unknown number.
 */
export async function buildApp({ config, database, lookupVat, logger = false }) {
  const coreServices = createServices({ config, database });
  const services = { ...coreServices, ...createOfficeServices({ database, services: coreServices }) };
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
  await app.register(office);
  return app;
}
