import assert from 'node:assert/strict';
import { open, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { after, test } from 'node:test';
import { photoEntry, reportDocument } from '../../support/reportDocument.js';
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

const injectFileError = (context, methodName, errorCode) =>
  context.mock.method(fileHandlePrototype, methodName, async () => {
    throw Object.assign(new Error(`Injected ${errorCode}`), { code: errorCode });
  });

const FAULTS = [
  ['writeFile', 'ENOSPC', 507],
  ['writeFile', 'EDQUOT', 507],
  ['sync', 'ENOSPC', 507],
  ['sync', 'EIO', 500],
];

for (const [methodName, errorCode, expectedStatus] of FAULTS) {
  test(`${errorCode} from ${methodName} gets ${expectedStatus} and stores nothing`, async (context) => {
    const document = createDocument();
    const expectedFiles = await server.storedFiles();
    injectFileError(context, methodName, errorCode);

    assert.equal((await server.upload(code, document)).status, expectedStatus);
    assert.equal(await Report.count({ where: { id: document.id } }), 0);
    assert.deepEqual(await server.storedFiles(), expectedFiles);
  });
}

test('a retry of a stored report gets 200 on a full disk', async (context) => {
  const document = createDocument();
  await server.upload(code, document);
  injectFileError(context, 'writeFile', 'ENOSPC');

  assert.equal((await server.upload(code, document)).status, 200);
});

test('the files and their directory are synced before the row is committed', async (context) => {
  const document = createDocument();
  const where = { id: document.id };
  const inodesSyncedBeforeCommit = new Set();
  const { sync } = fileHandlePrototype;
  context.mock.method(fileHandlePrototype, 'sync', async function recordSync() {
    await sync.call(this);
    if ((await Report.count({ where })) === 0) inodesSyncedBeforeCommit.add((await this.stat()).ino);
  });

  await server.upload(code, document);

  const report = await Report.findOne({ where });
  for (const path of [files.pdfPath(report), files.photoPath(report, 0), dirname(files.pdfPath(report))]) {
    assert.ok(inodesSyncedBeforeCommit.has((await stat(path)).ino), path);
  }
});
