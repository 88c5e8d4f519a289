import fastifyPlugin from 'fastify-plugin';
import { buildUrl } from './urls.js';

const redirectToSignIn = ({ method, url }, reply) =>
  reply.redirectTo(buildUrl('/sign-in', { returnTo: method === 'GET' ? url : null }));

const isRecoverableForm = (request) => request.routeOptions.config.isRecoverable && request.getFormCompanyId();

/**
 * Requires a signed-in company. A POST route with `config.isRecoverable` has its body parsed first, so that its values
 * survive the sign-in. Its form must include `form.recoveryToken()`.
 */
export default fastifyPlugin(async (app) => {
  app.addHook('onRequest', async (request, reply) => {
    if (!request.company && !request.routeOptions.config.isRecoverable) return redirectToSignIn(request, reply);
  });

  app.addHook('preValidation', async (request) => {
    if (!request.company) throw Object.assign(new Error('Session not found.'), { statusCode: 403 });
  });

  // The CSRF check also fails with 403, after a sign-in in another tab or a browser restart has replaced its secret.
  app.setErrorHandler(async (error, request, reply) => {
    if (error.statusCode !== 403) throw error;
    if (isRecoverableForm(request)) return reply.recoverForm();
    if (!request.company) return redirectToSignIn(request, reply);
    throw error;
  });
});
