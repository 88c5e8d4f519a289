import cors from '@fastify/cors';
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

/** What phones call. Any origin may, without cookies; none of this reaches the office's pages. */
export default async function api(app, { lookupVat }) {
  await app.register(apiErrors);
  await app.register(cors, {
    methods: ['GET', 'POST'],
    allowedHeaders: ['Authorization', 'Content-Type', 'Installation-Id'],
    exposedHeaders: ['Retry-After'],
    maxAge: 7200,
  });
  await app.register(openApi);

  // Only an upload has a body, but HTTP clients label even an empty one as JSON or as a form.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (request, body, done) => done(null));

  await app.register(health);
  await app.register(logo);
  await app.register(registry, { lookupVat });
  await app.register(routesWithToken);
}
