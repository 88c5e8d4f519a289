import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { afterEach, beforeEach, test } from 'node:test';
import { startPartialUpload } from '../../support/multipart.js';
import { photoEntry, reportDocument } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';
import { runScript } from '../../support/serverProcess.js';

let server;
beforeEach(async () => (server = await startServer()));
afterEach(() => server.stop());

const pruneFiles = (args) => runScript('server/commands/pruneFiles.js', args, server.env);

async function writeOrphanFiles() {
  const { pdfPath, photoPath } = server.services.files;
  const orphan = { fileKey: randomUUID() };
  const paths = [photoPath(orphan, 0), pdfPath(orphan)];
  for (const path of paths) await writeFile(path, '');
  return paths;
}

test('files:prune --yes deletes orphans, and keeps stored reports and uploads in progress', async () => {
  const { code } = await server.addCompany();
  await server.upload(code, reportDocument({ photos: [photoEntry()] }));
  const upload = await startPartialUpload(server, code, reportDocument());
  const expectedFiles = await server.storedFiles();
  await writeOrphanFiles();

  assert.equal((await pruneFiles(['--yes'])).exitCode, 0);

  assert.deepEqual(await server.storedFiles(), expectedFiles);
  await upload.finish();
});

test('files:prune without --yes only lists the orphans', async () => {
  await server.addCompany();
  const paths = await writeOrphanFiles();

  const { output } = await pruneFiles([]);

  assert.ok(output.includes(paths[1]));
  assert.deepEqual(await server.storedFiles(), paths);
});

test('files:prune deletes nothing if the database is empty', async () => {
  const paths = await writeOrphanFiles();

  assert.match((await pruneFiles(['--yes'])).output, /Check DATABASE_URL/);
  assert.deepEqual(await server.storedFiles(), paths);
});
