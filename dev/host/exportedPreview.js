import serveFiles from '@fastify/static';
import { buildHost } from './buildHost.js';
import { runExpo } from './expo.js';
import { DEV_DIR, EXPORT_DIR } from './places.js';

/** Builds the preview as production code, for browser tests and benchmarks. */
export const exportPreview = () =>
  runExpo(['export', '--platform', 'web', '--output-dir', EXPORT_DIR], { cwd: DEV_DIR });

/** Serves the last export, on a free port unless one is named. */
export async function serveExportedPreview(port = 0) {
  const app = buildHost();
  app.register(serveFiles, { root: EXPORT_DIR });
  await app.listen({ port, host: 'localhost' });
  return { url: `http://localhost:${app.server.address().port}`, close: () => app.close() };
}
