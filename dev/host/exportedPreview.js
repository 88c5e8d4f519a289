import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import serveFiles from '@fastify/static';
import { buildHost } from './buildHost.js';
import { runExpo } from './expo.js';
import { DEV_DIR, EXPORT_DIR, ROOT_DIR } from './places.js';

const SOURCE_DIRECTORIES = ['src', 'rules', 'locales', 'dev'];
const SOURCE_FILES = ['App.js', 'i18n.js', 'package.json', 'package-lock.json'];
const GENERATED_NAME_PATTERN = /^(\.|dist$|node_modules$)/;
const SOURCE_HASH_PATH = join(EXPORT_DIR, '.source-hash');

function listSourceFiles(directory) {
  return readdirSync(join(ROOT_DIR, directory), { withFileTypes: true })
    .filter((entry) => !GENERATED_NAME_PATTERN.test(entry.name))
    .flatMap((entry) => {
      const path = join(directory, entry.name);
      return entry.isDirectory() ? listSourceFiles(path) : [path];
    });
}

function hashSources() {
  const hash = createHash('sha256');
  for (const path of [...SOURCE_FILES, ...SOURCE_DIRECTORIES.flatMap(listSourceFiles)]) {
    hash.update(path).update(readFileSync(join(ROOT_DIR, path)));
  }
  return hash.digest('hex');
}

/** Builds the production preview for browser tests and benchmarks, unless the last build has the same source hash. */
export async function exportPreview() {
  const sourceHash = hashSources();
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) return;
  await runExpo(['export', '--platform', 'web', '--output-dir', EXPORT_DIR], { cwd: DEV_DIR });
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}

/** Serves the last export, on a free port unless one is named. */
export async function serveExportedPreview(port = 0) {
  const app = buildHost();
  app.register(serveFiles, { root: EXPORT_DIR });
  await app.listen({ port, host: 'localhost' });
  return { url: `http://localhost:${app.server.address().port}`, close: () => app.close() };
}
