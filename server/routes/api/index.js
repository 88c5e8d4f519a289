import apiCors from '../../plugins/apiCors.js';
import apiErrors from '../../plugins/apiErrors.js';
import openApi from '../../plugins/openApi.js';
import tokenAuth from '../../plugins/tokenAuth.js';
import health from './health.js';
import logo from './logo.js';
import registry from './registry.js';
import reports from './reports.js';
import tasks from './tasks.js';
import technicians from './technicians.js';

async function routesWithToken(app) {
  await app.register(tokenAuth);
  await app.register(technicians);
  await app.register(tasks);
  await app.register(reports);
}

/** Registers the phone's API. Its plugins are encapsulated, so none applies to the office pages. */
export default async function api(app, { lookupVat }) {
  await app.register(apiErrors);
  await app.register(apiCors);
  await app.register(openApi);

  // A phone's HTTP cache is on disk, where "Delete all data" does not reach.
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  // Only an upload has a body, but HTTP clients label even an empty one as JSON or as a form.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (request, body, done) => done(null));

  await app.register(health);
  await app.register(logo);
  await app.register(registry, { lookupVat });
  await app.register(routesWithToken);
}
