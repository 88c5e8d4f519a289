import fastifyPlugin from 'fastify-plugin';
import { ConnectionError, DatabaseError } from 'sequelize';
import { Refusal } from '../Refusal.js';

const CODES = { 404: 'notFound', 413: 'tooLarge', 429: 'tooManyRequests' };
const DATABASE_DISK_FULL = '53100';
// SQLSTATE classes for a lost connection, a deadlock, a lack of resources and a shutdown; and the socket's own errors.
const PASSING_TROUBLE = /^(08|40|53|57|E[A-Z]+$)/;

const isPassing = (error) =>
  error instanceof ConnectionError ||
  (error instanceof DatabaseError && (!error.parent.code || PASSING_TROUBLE.test(error.parent.code)));

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode < 500) return new Refusal(error.statusCode, CODES[error.statusCode] ?? 'invalid', error.message);
  if (error.parent?.code === DATABASE_DISK_FULL) return new Refusal(507, 'storageFull', "The database's disk is full.");
  if (isPassing(error)) return new Refusal(503, 'unavailable', 'The database cannot be reached. Try again later.');
  return new Refusal(500, 'internal', 'The server failed. Try again later.');
}

export function answerError(error, request, reply) {
  const { statusCode, code, message } = refusalFor(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  return reply.code(statusCode).type('application/json').send({ code, message });
}

/** Answers every error as `{ code, message }`. */
export default fastifyPlugin(async (app) => app.setErrorHandler(answerError));
