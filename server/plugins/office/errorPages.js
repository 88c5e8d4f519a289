import fastifyPlugin from 'fastify-plugin';
import { notFound } from '../../Refusal.js';
import { answerError } from '../apiErrors.js';

const ERROR_KEYS = { 403: 'expired', 404: 'notFound', 413: 'tooLarge', 429: 'rateLimited', 500: 'internal' };

function getStatusCode({ statusCode, validationContext }, request) {
  if (validationContext === 'params') return 404;
  if (statusCode < 500) return statusCode;
  return request.isParsingBody ? 400 : 500;
}

function renderErrorPage(error, request, reply) {
  const statusCode = getStatusCode(error, request);
  if (statusCode === 500) request.log.error({ err: error }, 'page failed');
  reply.removeHeader('content-disposition');
  return reply.code(statusCode).renderPage('error', { errorKey: ERROR_KEYS[statusCode] ?? 'invalid' });
}

/** Renders errors as HTML. An unknown URL gets the API's JSON error unless the client prefers HTML. */
export default fastifyPlugin(async (app) => {
  app.setErrorHandler(renderErrorPage);
  app.setNotFoundHandler((request, reply) => {
    const handleError = request.type(['json', 'html']) === 'html' ? renderErrorPage : answerError;
    return handleError(notFound('Route not found.'), request, reply);
  });
});
