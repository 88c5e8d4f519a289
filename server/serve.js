import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { OperatorError } from './OperatorError.js';

const SHUTDOWN_TIMEOUT_MS = 25000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Builds the app and listens. On a signal it completes the requests in progress, then closes the database. */
export async function serve({ config, database, lookupVat, logger }) {
  const app = await buildApp({ config, database, lookupVat, logger });
  await app.ready();

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    app.log[err ? 'fatal' : 'info']({ ...(err && { err }), signal }, 'shutting down');
    // app.close() would wait for a keep-alive connection that becomes idle only after the call.
    const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await app.close();
    clearInterval(idleTimer);
    await database.close();
  });

  const { host, port } = config;
  try {
    await app.listen({ host, port });
  } catch (cause) {
    throw new OperatorError(`Cannot listen on ${host}:${port} (${cause.code}). Check HOST and PORT.`, { cause });
  }
  return app;
}
