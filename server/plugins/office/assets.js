import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';

const resolveDirectory = (specifier) => dirname(createRequire(import.meta.url).resolve(specifier));

const DIRECTORIES_BY_PREFIX = {
  '/assets/': fileURLToPath(new URL('../../public/', import.meta.url)),
  '/assets/bootstrap/': resolveDirectory('bootstrap/dist/css/bootstrap.min.css'),
  '/assets/icons/': resolveDirectory('bootstrap-icons/font/bootstrap-icons.min.css'),
  '/assets/fira-sans/': resolveDirectory('@fontsource/fira-sans/400.css'),
};

export default async function serveAssets(app) {
  for (const [prefix, root] of Object.entries(DIRECTORIES_BY_PREFIX)) {
    await app.register(fastifyStatic, { root, prefix, maxAge: '1h', index: false, decorateReply: false });
  }
  // A browser requests this URL for a PDF or a photo opened in its own tab.
  app.get('/favicon.ico', { schema: { hide: true } }, (request, reply) => reply.redirect('/assets/images/icon.svg'));
}
