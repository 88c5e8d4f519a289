import fastifyPlugin from 'fastify-plugin';
import { isDatabaseDiskFull, isTransientDatabaseError } from '../database/errors.js';
import { Refusal } from '../Refusal.js';

const CODES = { 404: 'notFound', 413: 'tooLarge', 429: 'tooManyRequests' };

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode < 500) return new Refusal(error.statusCode, CODES[error.statusCode] ?? 'invalid', error.message);
  if (isDatabaseDiskFull(error)) return new Refusal(507, 'storageFull', "The database's disk is full.");
  if (isTransientDatabaseError(error))
    return new Refusal(503, 'unavailable', 'The database cannot be reached. Try again later.');
  return new Refusal(500, 'internal', 'The server failed. Try again later.');
}

export function answerError(error, request, reply) {
  const { statusCode, code, message } = toRefusal(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  return reply.code(statusCode).type('application/json').send({ code, message });
}

/** Answers every error as `{ code, message }`. */
export default fastifyPlugin(async (app) => app.setErrorHandler(answerError));
