import assert from 'node:assert/strict';
import fs from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { after, test } from 'node:test';
import { callbackify } from 'node:util';
import { createPdf, photoEntry, reportDocument } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

const { code } = await server.addCompany();
const { Report } = server.database;
const { files } = server.services;

// node:fs does not export the FileHandle class.
const fileHandle = await open(import.meta.filename);
const fileHandlePrototype = Object.getPrototypeOf(fileHandle);
await fileHandle.close();

const createDocument = () => reportDocument({ photos: [photoEntry()] });

/** Makes the system call `write` or `fsync` fail with `errorCode`. */
function injectFileError(context, systemCall, errorCode) {
  const error = Object.assign(new Error(`Injected ${errorCode}`), { code: errorCode });
  for (const methodName of systemCall === 'write' ? ['write', 'writev'] : [systemCall]) {
    context.mock.method(fs, methodName, (...args) => setImmediate(args.at(-1), error));
  }
}

const FAULTS = [
  ['write', 'ENOSPC', 507],
  ['write', 'EDQUOT', 507],
  ['fsync', 'ENOSPC', 507],
  ['fsync', 'EIO', 500],
];

for (const [systemCall, errorCode, expectedStatus] of FAULTS) {
  // The larger PDF exceeds the write buffer.
  for (const pdfBytes of [100, 2000000]) {
    test(`${errorCode} from ${systemCall} of ${pdfBytes} bytes gets ${expectedStatus} and stores nothing`, async (context) => {
      const document = reportDocument();
      const expectedFiles = await server.storedFiles();
      injectFileError(context, systemCall, errorCode);

      assert.equal((await server.upload(code, document, { pdf: createPdf(pdfBytes) })).status, expectedStatus);
      assert.equal(await Report.count({ where: { id: document.id } }), 0);
      assert.deepEqual(await server.storedFiles(), expectedFiles);
    });
  }
}

test('a retry of a stored report gets 200 on a full disk', async (context) => {
  const document = createDocument();
  await server.upload(code, document);
  injectFileError(context, 'write', 'ENOSPC');

  assert.equal((await server.upload(code, document)).status, 200);
});

test('the files and their directory are synced before the row is committed', async (context) => {
  const document = createDocument();
  const where = { id: document.id };
  const inodesSyncedBeforeCommit = new Set();
  async function recordSync(descriptor) {
    if ((await Report.count({ where })) === 0) inodesSyncedBeforeCommit.add(fs.fstatSync(descriptor).ino);
  }
  context.mock.method(fs, 'fsync', callbackify(recordSync));
  context.mock.method(fileHandlePrototype, 'sync', function syncHandle() {
    return recordSync(this.fd);
  });

  await server.upload(code, document);

  const report = await Report.findOne({ where });
  for (const path of [files.pdfPath(report), files.photoPath(report, 0), dirname(files.pdfPath(report))]) {
    assert.ok(inodesSyncedBeforeCommit.has((await stat(path)).ino), path);
  }
});
