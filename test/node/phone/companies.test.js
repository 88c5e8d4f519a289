import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { LOGO_PNG, startPhone } from '../../support/phone.js';

let phone, companyId;

beforeEach(async () => {
  phone = await startPhone();
  companyId = await phone.addCompany({ vatNumber: 'EL 999000018', logoUri: phone.device.files.addTemporary(LOGO_PNG) });
});

const link = () =>
  phone.database.run(`UPDATE companies SET remoteCompanyId = 'office', portalToken = 'token', portalEnabled = 1`);

test('bad details are refused with the reason', async () => {
  const cases = [
    [{ name: ' ' }, 'companyNameRequired'],
    [{ vatNumber: '99900001' }, 'vatLength'],
    [{ nextNumber: '0' }, 'nextNumber'],
    [{ nextNumber: '1.000' }, 'nextNumber'],
  ];
  for (const [values, message] of cases) await assert.rejects(phone.addCompany(values), { message });
});

test("a linked company's prefix can't be edited", async () => {
  await link();
  await phone.companies.edit(companyId, { prefix: 'Z', nextNumber: '40' });
  assert.equal((await phone.companies.get(companyId)).nextReportNumber, 'A40');
});

test('deletion is blocked while a draft exists', async () => {
  await phone.drafts.start({ companyId });
  await assert.rejects(phone.companies.remove(companyId), { code: 'errors.companyHasDrafts', values: { count: 1 } });
});

test('a deleted company loses its token, and comes back with its reports and counter', async () => {
  await link();
  const { id } = await phone.writeReport(companyId);
  assert.deepEqual(await phone.companies.removalFacts(companyId), { drafts: 0, reports: 1, unsent: 1 });
  await phone.companies.remove(companyId);
  assert.deepEqual(await phone.companies.list(), []);
  await assert.rejects(phone.drafts.continueFrom(id), { code: 'errors.companyRemoved' });

  await phone.companies.restore(companyId);
  const [{ portalToken, nextReportNumber }] = await phone.companies.list();
  assert.deepEqual([portalToken, nextReportNumber], [null, 'A2']);
  assert.equal((await phone.reports.get(id)).uploadState, 'pending');
});

test('erasing a company for good takes its rows and files, and no other company’s', async () => {
  const kept = await phone.writeReport(await phone.addCompany({ prefix: 'B' }));
  await phone.pdf.share((await phone.writeReport(companyId)).id);
  await assert.rejects(phone.companies.erase(companyId), { code: 'errors.companyNotRemoved' });
  await phone.companies.remove(companyId);
  await phone.companies.erase(companyId);
  assert.deepEqual(await phone.database.all('SELECT id FROM reports'), [{ id: kept.id }]);
  assert.deepEqual(
    [...phone.device.files.stored.keys()].filter((path) => !path.includes(kept.id)),
    [],
  );
});

test('a VAT number matches a company only if one side was never linked, and then needs confirming', async () => {
  const scanned = { remoteCompanyId: 'another office', vatNumber: '999000018' };
  assert.equal((await phone.companies.match(scanned)).needsConfirmation, true);
  await link();
  assert.equal(await phone.companies.match(scanned), null);
  assert.equal((await phone.companies.match({ remoteCompanyId: 'office' })).needsConfirmation, false);
});

test('a colleague is listed once however the name is typed', async () => {
  for (const name of ['Ωρίων', 'Άννα Δοκιμή', 'ΑΝΝΑ  ΔΟΚΙΜΗ']) await phone.colleagues.add(companyId, name);
  assert.deepEqual(
    (await phone.colleagues.list(companyId)).map(({ fullName }) => fullName),
    ['Άννα Δοκιμή', 'Ωρίων'],
  );
});

test('data from a newer release is refused, not opened', async () => {
  await phone.database.run('PRAGMA user_version = 999');
  await assert.rejects(phone.restart(), { code: 'errors.newerDatabase' });
});
