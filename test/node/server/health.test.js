import assert from 'node:assert/strict';
import { rename } from 'node:fs/promises';
import { after, test } from 'node:test';
import { administer } from '../../../dev/scripts/localPostgres.js';
import { reportDocument } from '../../support/reportDocument.js';
import { startServer, terminateConnections } from '../../support/server.js';

const server = await startServer();
after(server.stop);

const { code } = await server.addCompany();

const requestHealth = () => fetch(`${server.url}/health`);

async function withDatabaseOutage(operation) {
  await administer(`ALTER DATABASE ${server.databaseName} ALLOW_CONNECTIONS false`);
  try {
    await terminateConnections(server.databaseName);
    return await operation();
  } finally {
    await administer(`ALTER DATABASE ${server.databaseName} ALLOW_CONNECTIONS true`);
  }
}

test('a healthy instance responds 200', async () => {
  const response = await requestHealth();

  assert.equal(response.status, 200);
  assert.deepEqual(await response.json(), { status: 'ok' });
});

test('health responds 503 while the files directory is missing', async (context) => {
  await rename(server.filesDir, `${server.filesDir}-moved`);
  context.after(() => rename(`${server.filesDir}-moved`, server.filesDir));

  assert.equal((await requestHealth()).status, 503);
});

test('health responds 503 during a database outage', async () => {
  assert.equal((await withDatabaseOutage(requestHealth)).status, 503);
});

test('an upload gets 503 during a database outage, and its retry gets 201 afterwards', async () => {
  const document = reportDocument();

  assert.equal((await withDatabaseOutage(() => server.upload(code, document))).status, 503);
  assert.equal((await server.upload(code, document)).status, 201);
});
