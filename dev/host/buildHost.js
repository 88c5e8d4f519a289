import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import serveFiles from '@fastify/static';
import Fastify from 'fastify';
import { createPdfPrinter } from './pdfPrinter.js';

export const HOST_PREFIX = '/_host';

const PDFJS_DIR = dirname(createRequire(import.meta.url).resolve('pdfjs-dist'));
const LOOPBACK = ['localhost', '127.0.0.1', '::ffff:127.0.0.1', '::1', '[::1]'];
const MAX_HTML_BYTES = 64 * 1024 * 1024;

async function routes(app) {
  const printer = createPdfPrinter();
  app.addHook('onClose', () => printer.close());

  app.addHook('onRequest', async (request, reply) => {
    if (LOOPBACK.includes(request.ip) && LOOPBACK.includes(request.hostname)) return;
    return reply.code(403).send('The preview prints only for this machine.');
  });

  // Another site's page cannot post text/html without a preflight, which nothing here answers.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('text/html', { parseAs: 'string' }, async (request, html) => html);

  app.post('/print', { bodyLimit: MAX_HTML_BYTES }, async (request, reply) =>
    reply.type('application/pdf').send(await printer.print(request.body)),
  );
  app.register(serveFiles, { root: PDFJS_DIR, prefix: '/pdfjs', decorateReply: false });
}

/** What the stand-ins need from outside the browser: a printer, and pdf.js, which Metro cannot bundle. */
export function buildHost() {
  const app = Fastify({ forceCloseConnections: true });
  app.register(routes, { prefix: HOST_PREFIX });
  return app;
}
