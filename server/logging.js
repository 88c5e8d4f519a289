import { LogController } from 'fastify';

/** Pino's options. URLs, headers and SQL parameters contain secrets and customers' details, so none is logged. */
export const LOGGER = Object.freeze({
  serializers: {
    req: ({ method, routeOptions, ip }) => ({ method, route: routeOptions?.url, ip }),
    err: ({ name, code, parent, message, stack }) => ({ type: name, code: code ?? parent?.code, message, stack }),
  },
});

/** One line for each answered request. */
export class RequestLog extends LogController {
  incomingRequest() {}

  // Fastify's own line would repeat the query.
  routeNotFound() {}

  requestCompleted(err, request, reply) {
    const line = { req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    if (err) request.log.error({ ...line, err }, 'request');
    else request.log.info(line, 'request');
  }
}
