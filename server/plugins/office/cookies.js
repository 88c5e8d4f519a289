import cookie from '@fastify/cookie';
import fastifyPlugin from 'fastify-plugin';

/** Registers cookie parsing and signing. `app.cookieOptions` applies to every cookie. */
export default fastifyPlugin(async (app) => {
  const secure = app.config.publicUrl.startsWith('https:');
  app.decorate('cookieSecret', await app.services.sessions.getCookieSecret());
  app.decorate('cookieOptions', { path: '/', httpOnly: true, sameSite: 'lax', secure });
  await app.register(cookie, { secret: app.cookieSecret, parseOptions: app.cookieOptions });
});
