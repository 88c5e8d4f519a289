import { Signer } from '@fastify/cookie';
import session from '@fastify/session';
import fastifyPlugin from 'fastify-plugin';

const SESSION_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** Sets `request.company` if the session was created with the company's current office key. */
export default fastifyPlugin(async (app) => {
  // @fastify/session sets a Secure cookie only if request.protocol is https. PUBLIC_URL states the browser's protocol,
  // so signing in works behind a TLS proxy even without the optional TRUST_PROXY.
  if (app.cookieOptions.secure) {
    app.addHook('onRequest', async (request) => {
      Object.defineProperty(request, 'protocol', { value: 'https' });
    });
  }

  await app.register(session, {
    secret: new Signer(app.cookieSecret),
    store: app.services.sessions.store,
    cookieName: 'session',
    cookie: { ...app.cookieOptions, maxAge: SESSION_MAX_AGE_MS },
    saveUninitialized: false,
    rolling: false,
  });

  app.decorateRequest('company', null);

  app.decorateReply('startSession', async function ({ id, officeKeyHash }) {
    await this.request.session.regenerate();
    Object.assign(this.request.session, { companyId: id, officeKeyHash });
    // Rotates the CSRF secret, so that a form left open for another company cannot be submitted to this one.
    this.clearCookie('_csrf');
  });

  /** Redirects with 303. The next page shows the optional `flash`: `{ key, values, tone, link, undoUrl }`. */
  app.decorateReply('redirectTo', function (url, flash) {
    if (flash) this.request.session.flash = flash;
    return this.redirect(url, 303);
  });

  app.addHook('onRequest', async (request) => {
    const company = await app.services.companies.get(request.session.companyId, { raw: true });
    if (company && company.officeKeyHash === request.session.officeKeyHash) request.company = company;
  });
});
