import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { createStorage } from '../../support/server.js';
import { runScript } from '../../support/serverProcess.js';

const storage = await createStorage();
after(storage.remove);

// Occupies a port and closes every connection.
const occupyingServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
await once(occupyingServer, 'listening');
const occupiedPort = occupyingServer.address().port;
after(() => occupyingServer.close());

/** Returns the output of a start that must fail without a stack trace. */
async function runFailingStart(env) {
  const { exitCode, output } = await runScript('server/start.js', [], { ...storage.env, PORT: '0', ...env });
  assert.equal(exitCode, 1);
  assert.doesNotMatch(output, /^\s+at /m);
  return output;
}

test('a missing setting stops the start and is named', async () => {
  assert.match(await runFailingStart({ PUBLIC_URL: '' }), /^PUBLIC_URL is missing/);
});

test('an unreachable database is named without its password', async () => {
  const output = await runFailingStart({ DATABASE_URL: `postgres://user:s3cret@127.0.0.1:${occupiedPort}/office` });

  assert.match(output, /^Cannot open the PostgreSQL database "office" at 127\.0\.0\.1:\d+: .* Check DATABASE_URL/);
  assert.doesNotMatch(output, /s3cret/);
});

test('an unwritable FILES_DIR is named', async () => {
  const filePath = join(storage.filesDir, 'file');
  await writeFile(filePath, '');

  assert.match(await runFailingStart({ FILES_DIR: filePath }), /^Cannot write to .* Check FILES_DIR/);
});

test('an occupied port is named', async () => {
  assert.match(await runFailingStart({ PORT: String(occupiedPort) }), /EADDRINUSE\)\. Check HOST and PORT/);
});

test('a TRUST_PROXY address that is out of range is named', async () => {
  assert.match(await runFailingStart({ TRUST_PROXY: '10.0.0.300' }), /^TRUST_PROXY is not valid/);
});
