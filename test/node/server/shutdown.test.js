import assert from 'node:assert/strict';
import { Agent } from 'node:http';
import { after, test } from 'node:test';
import { startPartialUpload } from '../../support/multipart.js';
import { waitUntil } from '../../support/polling.js';
import { reportDocument } from '../../support/reportDocument.js';
import { createStorage } from '../../support/server.js';
import { spawnServer } from '../../support/serverProcess.js';

const storage = await createStorage();
after(storage.remove);

const { code } = await storage.addCompany();

for (const signal of ['SIGTERM', 'SIGINT']) {
  test(`on ${signal} the server completes an upload in progress and exits with 0`, async (context) => {
    let log = '';
    const instance = await spawnServer(storage.env, { onLog: (line) => (log += line) });
    context.after(() => instance.stop('SIGKILL'));
    // Like a reverse proxy, this agent never closes an idle connection.
    const agent = new Agent({ keepAlive: true });
    const upload = await startPartialUpload({ ...storage, url: instance.url }, code, reportDocument(), { agent });

    const exited = instance.stop(signal);
    await waitUntil(() => log.includes('shutting down'));

    assert.equal((await upload.finish()).status, 201);
    assert.equal(await exited, 0);
  });
}
