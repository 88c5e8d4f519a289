import { fileURLToPath } from 'node:url';
import fastifyView from '@fastify/view';
import { LIMITS, WORK_TYPES } from '@fieldslip/rules';
import fastifyPlugin from 'fastify-plugin';
import nunjucks from 'nunjucks';
import { createViewHelpers } from './viewHelpers.js';

function consumeFlash(session) {
  const flash = session?.flash;
  if (flash) delete session.flash;
  return flash;
}

/** Adds `reply.renderPage(view, data)`, which renders views/VIEW.njk with the context that all pages share. */
export default fastifyPlugin(async (app) => {
  await app.register(fastifyView, {
    engine: { nunjucks },
    root: fileURLToPath(new URL('../../views/', import.meta.url)),
    options: { autoescape: true, trimBlocks: true, lstripBlocks: true },
    defaultContext: { WORK_TYPES, limits: { ...LIMITS, ...app.config.limits } },
  });

  app.decorateReply('renderPage', function (view, data) {
    const { company, method, pageLanguage, recoveredValues, session, t, url } = this.request;
    return this.type('text/html; charset=utf-8').viewAsync(view, {
      ...createViewHelpers(pageLanguage, company?.timeZone),
      t,
      company,
      language: pageLanguage,
      now: new Date(),
      currentUrl: method === 'GET' ? url : '/',
      csrfToken: this.generateCsrf(),
      signedCompanyId: company && app.signCookie(company.id),
      flash: consumeFlash(session),
      values: {},
      errors: {},
      ...data,
      ...(recoveredValues && { values: recoveredValues }),
    });
  });

  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
});
