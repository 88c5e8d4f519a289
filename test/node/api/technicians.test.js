import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { LIMITS, readSetupCode } from '@fieldslip/rules';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

const { technicians } = server.services;

const requestRoster = (code, headers) => server.call(code, `/companies/${code.companyId}/technicians`, { headers });

async function fetchPrefix(code, installationId) {
  const roster = await (await requestRoster(code, { 'installation-id': installationId })).json();
  return roster.find(({ isSelf }) => isSelf).prefix;
}

test('the roster lists the company’s technicians and marks the caller', async () => {
  const { company, technician: first } = await server.addCompany({ technicianName: 'Νίκος' });
  const { technician: second, code } = await technicians.add(company.id, { fullName: 'Μαρία' });

  const response = await requestRoster(code);

  assert.equal(response.status, 200);
  assert.deepEqual(await response.json(), [
    { id: first.id, fullName: 'Νίκος', isSelf: false },
    { id: second.id, fullName: 'Μαρία', isSelf: true },
  ]);
});

test('the roster omits a removed technician', async () => {
  const { company, technician, code } = await server.addCompany();
  const { technician: removed } = await technicians.add(company.id, { fullName: 'Μαρία' });
  await technicians.remove(company.id, removed.id);

  const roster = await (await requestRoster(code)).json();

  assert.deepEqual(
    roster.map(({ id }) => id),
    [technician.id],
  );
});

test('the first installation gets the prefix of the setup code', async () => {
  const { code } = await server.addCompany();
  assert.equal(await fetchPrefix(code, randomUUID()), code.prefix);
});

test('a later installation gets a new prefix', async () => {
  const { code } = await server.addCompany();
  await fetchPrefix(code, randomUUID());
  assert.equal(await fetchPrefix(code, randomUUID()), 'A2-');
});

test('concurrent requests of one installation get the same prefix', async () => {
  const { code } = await server.addCompany();
  await fetchPrefix(code, randomUUID());
  const installationId = randomUUID();

  const prefixes = await Promise.all(Array.from({ length: 8 }, () => fetchPrefix(code, installationId)));

  assert.deepEqual(new Set(prefixes), new Set(['A2-']));
});

test('concurrent installations get distinct prefixes', async () => {
  const { code } = await server.addCompany();

  const prefixes = await Promise.all(Array.from({ length: 8 }, () => fetchPrefix(code, randomUUID())));

  assert.deepEqual(prefixes.toSorted(), ['A1-', 'A2-', 'A3-', 'A4-', 'A5-', 'A6-', 'A7-', 'A8-']);
});

test('a reissued setup code reuses no prefix of an installation', async () => {
  const { company, technician, code } = await server.addCompany();
  await fetchPrefix(code, randomUUID());
  await fetchPrefix(code, randomUUID());

  const { code: reissuedCode } = await technicians.issueCode(company.id, technician.id);

  assert.equal(reissuedCode.prefix, 'A3-');
});

test('technicians added concurrently get distinct prefixes, none ending in a digit', async () => {
  const { company } = await server.addCompany();

  const added = await Promise.all(Array.from({ length: 30 }, () => technicians.add(company.id, { fullName: 'Μαρία' })));

  const prefixes = new Set(added.map(({ code }) => code.prefix));
  assert.equal(prefixes.size, 30);
  for (const prefix of prefixes) assert.doesNotMatch(prefix, /\d$/);
});

test('an Installation-Id of more than 100 characters gets 400', async () => {
  const { code } = await server.addCompany();
  const response = await requestRoster(code, { 'installation-id': 'a'.repeat(101) });
  assert.equal(response.status, 400);
});

test('a request records the technician’s last contact', async () => {
  const { technician, code } = await server.addCompany();
  const startTime = new Date();

  await requestRoster(code);

  assert.ok((await technician.reload()).lastContactAt >= startTime);
});

test('the phone’s parser accepts an issued setup code unchanged', async () => {
  const { code } = await server.addCompany();
  assert.deepEqual(readSetupCode(JSON.stringify(code)), { code });
});

test(`company details that would exceed ${LIMITS.setupCodeBytes} bytes of setup code are rejected`, async () => {
  await assert.rejects(server.addCompany({ address: 'Ω'.repeat(300) }), { errors: ['detailsTooLong'] });
});

test('the database stores neither the token nor the office key', async () => {
  const { code, officeKey } = await server.addCompany();

  const rows = await server.database.select(
    'SELECT companies::text FROM companies UNION ALL SELECT technicians::text FROM technicians',
  );

  assert.ok(!JSON.stringify(rows).includes(code.portalToken));
  assert.ok(!JSON.stringify(rows).includes(officeKey));
});
