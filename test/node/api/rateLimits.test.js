import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { reportDocument } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';

const LOW_RATE = { max: 3, timeWindow: 3600000 };

const server = await startServer({
  env: { TRUST_PROXY: 'loopback' },
  limits: { rates: { phoneRequests: LOW_RATE, refusedUploads: LOW_RATE, vatLookups: LOW_RATE } },
});
after(server.stop);

async function collectStatuses(requestCount, sendRequest) {
  const statuses = [];
  for (let index = 0; index < requestCount; index += 1) statuses.push((await sendRequest(index)).status);
  return statuses;
}

const requestTasks = (code) => server.call(code, `/companies/${code.companyId}/tasks`);
const uploadInvalidReport = (code) => server.upload(code, reportDocument({ format: 0 }));
const addColleague = ({ companyId }) => server.services.technicians.add(companyId, { fullName: 'Μαρία' });
const requestBusiness = ({ url }, forwardedFor) =>
  fetch(`${url}/registry/vat/099900015`, { headers: { 'x-forwarded-for': forwardedFor } });

test('a token over its rate gets 429 with Retry-After', async () => {
  const { code } = await server.addCompany();
  assert.deepEqual(await collectStatuses(3, () => requestTasks(code)), [200, 200, 200]);

  const response = await requestTasks(code);

  assert.equal(response.status, 429);
  assert.equal((await response.json()).code, 'tooManyRequests');
  assert.ok(Number(response.headers.get('retry-after')) > 0);
});

test('a token over its rate does not limit a colleague at the same address', async () => {
  const { code } = await server.addCompany();
  await collectStatuses(4, () => requestTasks(code));

  assert.equal((await requestTasks((await addColleague(code)).code)).status, 200);
});

test('requests with a revoked token do not limit a valid token at the same address', async () => {
  const { code } = await server.addCompany();
  await collectStatuses(10, () => requestTasks({ ...code, portalToken: 'revoked' }));

  assert.equal((await requestTasks(code)).status, 200);
});

test('a week’s backlog of 150 reports is not rate-limited', async () => {
  const { code } = await server.addCompany();

  const statuses = await collectStatuses(150, (index) => server.upload(code, reportDocument({ sequence: index + 1 })));

  assert.deepEqual(statuses, Array(150).fill(201));
});

test('invalid uploads over their rate get 429', async () => {
  const { code } = await server.addCompany();
  assert.deepEqual(await collectStatuses(4, () => uploadInvalidReport(code)), [400, 400, 400, 429]);
});

test('invalid uploads do not limit a colleague at the same address', async () => {
  const { code } = await server.addCompany();
  await collectStatuses(5, () => uploadInvalidReport(code));

  assert.equal((await server.upload((await addColleague(code)).code, reportDocument())).status, 201);
});

test('behind a trusted proxy, VAT lookups are counted per client address', async () => {
  assert.deepEqual(await collectStatuses(4, () => requestBusiness(server, '192.0.2.1')), [200, 200, 200, 429]);
  assert.equal((await requestBusiness(server, '192.0.2.2')).status, 200);
});

test('by default an address gets 300 VAT lookups a minute, whatever X-Forwarded-For says', async (context) => {
  const defaultServer = await startServer();
  context.after(defaultServer.stop);

  const statuses = await collectStatuses(301, (index) => requestBusiness(defaultServer, `192.0.2.${index % 250}`));

  assert.deepEqual(statuses, [...Array(300).fill(200), 429]);
});
