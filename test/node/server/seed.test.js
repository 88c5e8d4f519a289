import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { startServer } from '../../support/server.js';
import { runScript } from '../../support/serverProcess.js';

const logins = JSON.parse(await readFile(new URL('../../../dev/logins.json', import.meta.url)));
const setupCodes = logins.flatMap((login) => login.setupCodes);

const runSeed = ({ env }) => runScript('dev/scripts/seed.js', [], env);

const server = await startServer();
after(server.stop);
const seedResult = await runSeed(server);

test('the seed command succeeds on an empty database', () => {
  assert.equal(seedResult.exitCode, 0, seedResult.output);
});

test('each office key in logins.json opens its company', async () => {
  for (const login of logins) {
    const company = await server.services.companies.findByOfficeKey(login.officeKey);
    assert.equal(company.id, login.setupCodes[0].companyId);
  }
});

test('each setup code in logins.json has an open task', async () => {
  for (const code of setupCodes) {
    const tasks = await (await server.call(code, `/companies/${code.companyId}/tasks`)).json();
    assert.ok(
      tasks.some(({ status }) => status === 'open'),
      code.prefix,
    );
  }
});

test('the first installation of each setup code keeps the code’s prefix', async () => {
  for (const code of setupCodes) {
    const headers = { 'installation-id': randomUUID() };
    const roster = await (await server.call(code, `/companies/${code.companyId}/technicians`, { headers })).json();
    assert.equal(roster.find(({ isSelf }) => isSelf).prefix, code.prefix);
  }
});

test('the seed command loads nothing into a database that has a company', async (context) => {
  const usedServer = await startServer();
  context.after(usedServer.stop);
  await usedServer.addCompany();

  const { output } = await runSeed(usedServer);

  assert.match(output, /Nothing was loaded/);
  assert.equal(await usedServer.database.Company.count(), 1);
});
