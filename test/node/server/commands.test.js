import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { reportDocument } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';
import { runScript } from '../../support/serverProcess.js';

const server = await startServer();
after(server.stop);

const { companies } = server.services;

const resetOfficeKey = (args) => runScript('server/commands/resetOfficeKey.js', args, server.env);
const deleteCompany = (args, env) => runScript('server/commands/deleteCompany.js', args, { ...server.env, ...env });

test('company:reset-key prints a new key that replaces the old one', async () => {
  const { company, officeKey } = await server.addCompany({ vatNumber: '099900015' });

  const { exitCode, output } = await resetOfficeKey(['EL 099900015']);

  assert.equal(exitCode, 0);
  assert.equal((await companies.findByOfficeKey(output.trim().split('\n').at(-1))).id, company.id);
  assert.equal(await companies.findByOfficeKey(officeKey), null);
});

test('company:reset-key reports an unknown company', async () => {
  assert.deepEqual(await resetOfficeKey(['Άγνωστη']), {
    exitCode: 1,
    output: 'No company has the id, VAT number or name "Άγνωστη".\n',
  });
});

test('company:delete --yes deletes the company and its files', async () => {
  const expectedFiles = await server.storedFiles();
  const { company, code } = await server.addCompany();
  await server.upload(code, reportDocument());

  assert.equal((await deleteCompany([company.id, '--yes'])).exitCode, 0);

  assert.equal(await companies.get(company.id), null);
  assert.deepEqual(await server.storedFiles(), expectedFiles);
});

test('company:delete without --yes only prints the counts', async () => {
  const { company, code } = await server.addCompany();
  await server.upload(code, reportDocument());

  const { exitCode, output } = await deleteCompany([company.id]);

  assert.equal(exitCode, 1);
  assert.match(output, /Reports: 1, tasks: 0, technicians: 1\nNothing was deleted/);
  assert.notEqual(await companies.get(company.id), null);
});

test('company:delete lists the ids for an ambiguous name and deletes nothing', async () => {
  const matches = [await server.addCompany({ name: 'Διπλή' }), await server.addCompany({ name: 'Διπλή' })];

  const { exitCode, output } = await deleteCompany(['Διπλή', '--yes']);

  assert.equal(exitCode, 1);
  for (const { company } of matches) {
    assert.ok(output.includes(company.id));
    assert.notEqual(await companies.get(company.id), null);
  }
});

test('company:delete deletes nothing with the wrong FILES_DIR', async () => {
  const { company } = await server.addCompany();

  const { output } = await deleteCompany([company.id, '--yes'], { FILES_DIR: join(server.filesDir, 'wrong') });

  assert.match(output, /Nothing was deleted: FILES_DIR/);
  assert.notEqual(await companies.get(company.id), null);
});
