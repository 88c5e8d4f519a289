import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { LOGGER } from '../../../server/logging.js';
import { waitUntil } from '../../support/polling.js';
import { reportDocument } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';

let logLines = [];
const server = await startServer({ logger: { ...LOGGER, stream: { write: (line) => logLines.push(line) } } });
after(server.stop);
beforeEach(() => (logLines = []));

const { company, code } = await server.addCompany();
const tasksPath = `/companies/${company.id}/tasks`;

async function readLog() {
  await waitUntil(() => logLines.some((line) => JSON.parse(line).msg === 'request'));
  return logLines.join('');
}

test('a request logs one JSON line with its method, route, address and status', async () => {
  await server.call(code, tasksPath);

  const { req, status } = JSON.parse(await readLog());

  assert.deepEqual(
    { ...req, status },
    { method: 'GET', route: '/companies/:companyId/tasks', ip: '127.0.0.1', status: 200 },
  );
});

test('the log omits the token, cookies and the query string', async () => {
  await server.call(code, `${tasksPath}?search=s3cret`, { headers: { cookie: 'session=s3cret' } });

  const log = await readLog();

  assert.ok(!log.includes(code.portalToken));
  assert.ok(!log.includes('s3cret'));
});

test('the log omits the query string of an unknown route', async () => {
  await fetch(`${server.url}/unknown?key=s3cret`);
  assert.ok(!(await readLog()).includes('s3cret'));
});

test('the log omits a VAT number that was looked up', async () => {
  await fetch(`${server.url}/registry/vat/099900015`);
  assert.ok(!(await readLog()).includes('099900015'));
});

test('a failed insert logs its cause without the report’s content', async () => {
  await server.database.select('ALTER TABLE reports ADD CONSTRAINT always_fails CHECK (false)');

  await server.upload(code, reportDocument({ customer: { name: 's3cret' } }));

  const log = await readLog();
  assert.match(log, /always_fails/);
  assert.ok(!log.includes('s3cret'));
});
