import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, afterEach, beforeEach, test } from 'node:test';
import { createUploadParts, encodeMultipart, openUpload, startPartialUpload } from '../../support/multipart.js';
import { waitUntil } from '../../support/polling.js';
import { photoEntry, reportDocument, sampleFiles } from '../../support/reportDocument.js';
import { expireUploadMarkers, readStoredReport, startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

const { Report } = server.database;
const { erasure, files, sweeper, technicians } = server.services;

const ORPHAN_KEY = '0a0a0a0a-0000-4000-8000-000000000000';

let code;
let document;
beforeEach(async () => {
  ({ code } = await server.addCompany());
  document = reportDocument({ photos: [photoEntry()] });
});
afterEach(() => erasure.eraseCompany(code.companyId));

const writeMarker = (fileKey) => writeFile(join(server.filesDir, 'incoming', fileKey), '');
const hasNoFiles = async () => (await server.storedFiles()).length === 0;

async function writeCrashLeftovers() {
  await writeMarker(ORPHAN_KEY);
  await writeFile(files.pdfPath({ fileKey: ORPHAN_KEY }), '%PDF-');
  await writeFile(files.photoPath({ fileKey: ORPHAN_KEY }, 9), '');
  await expireUploadMarkers(server);
}

async function assertReportIntact() {
  assert.deepEqual(await readStoredReport(server, code.companyId, document.id), { document, ...sampleFiles(document) });
}

test('the files of an aborted upload are deleted without a sweep', async () => {
  const upload = await startPartialUpload(server, code, document);

  upload.abort();

  await waitUntil(hasNoFiles);
});

test('an upload aborted during authentication ends and leaves no file', async (context) => {
  const upload = openUpload(server.url, code, { agent: false });
  const socketClosed = new Promise((resolve) =>
    server.app.server.once('connection', (socket) => socket.on('close', resolve)),
  );
  const technician = await technicians.authenticate(code.portalToken);
  context.mock.method(technicians, 'authenticate', async () => {
    upload.request.destroy();
    await socketClosed;
    return technician;
  });
  const receive = context.mock.method(server.services.uploads, 'receive');

  upload.request.write(encodeMultipart(createUploadParts(document)).subarray(0, 100));

  await waitUntil(() => receive.mock.callCount() > 0);
  let error;
  receive.mock.calls[0].result.catch((reason) => (error = reason));
  await waitUntil(() => error);
  assert.deepEqual(await server.storedFiles(), []);
});

test('a sweep deletes the leftovers of a crash before the commit', async () => {
  await writeCrashLeftovers();

  await sweeper.sweep();

  assert.deepEqual(await server.storedFiles(), []);
});

test('an instance sweeps when it starts', async (context) => {
  await writeCrashLeftovers();

  const secondServer = await startServer({ storage: { env: server.env, remove: () => {} } });
  context.after(secondServer.stop);

  await waitUntil(hasNoFiles);
});

test('concurrent sweeps both succeed', async () => {
  await writeCrashLeftovers();

  await Promise.all([sweeper.sweep(), sweeper.sweep()]);

  assert.deepEqual(await server.storedFiles(), []);
});

test('after a crash following the commit, a sweep deletes only the marker', async () => {
  await server.upload(code, document);
  const expectedFiles = await server.storedFiles();
  await writeMarker((await Report.findOne()).fileKey);
  await expireUploadMarkers(server);

  await sweeper.sweep();

  assert.deepEqual(await server.storedFiles(), expectedFiles);
});

test('a sweep does not affect an upload in progress', async () => {
  const upload = await startPartialUpload(server, code, document);

  await sweeper.sweep();

  assert.equal((await upload.finish()).status, 201);
  await assertReportIntact();
});

test('a sweep completes an erasure that crashed before deleting the files', async () => {
  await server.upload(code, document);
  await Report.destroy({ where: { id: document.id } });

  await sweeper.sweep();

  assert.deepEqual(await server.storedFiles(), []);
});

test('an instance on the wrong database deletes no report’s files', async (context) => {
  await server.upload(code, document);
  const wrongServer = await startServer({ env: { FILES_DIR: server.filesDir } });
  context.after(wrongServer.stop);

  await wrongServer.services.sweeper.sweep();

  await assertReportIntact();
});
