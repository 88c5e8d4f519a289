import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { OperatorError } from './OperatorError.js';

const GRACE_MS = 25000;

/** Builds the app and listens. On a signal it finishes the requests under way, then closes the database. */
export async function serve({ config, database, lookupVat, logger }) {
  const app = await buildApp({ config, database, lookupVat, logger });
  await app.ready();

  closeWithGrace({ delay: GRACE_MS, logger: app.log }, async ({ err, signal }) => {
    app.log[err ? 'fatal' : 'info']({ ...(err && { err }), signal }, 'shutting down');
    await app.close();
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
