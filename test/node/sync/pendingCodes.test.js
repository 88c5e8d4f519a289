import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startLinkedPhone, startUnlinkedPhone } from '../../support/linkedPhone.js';

/** A phone linked with the technician's second `code`, whose prefix is A2-. `revokedCode` is the first one. */
async function startPhoneWithSecondCode(t) {
  const fixture = await startUnlinkedPhone(t);
  const revokedCode = { ...fixture.code, name: 'Παλιά Επωνυμία' };
  const code = fixture.office.issueCode(fixture.technician);
  return { ...fixture, revokedCode, code, companyId: await fixture.phone.scanCode(code) };
}

const getToken = async (phone, companyId) => (await phone.companies.get(companyId)).portalToken;

async function scanOffline(phone, ...codes) {
  await phone.setConnected(false);
  for (const code of codes) await phone.scanCode(code);
}

test('a revoked code does not change the token, prefix or details of a connected company', async (t) => {
  const { phone, code, revokedCode, companyId } = await startPhoneWithSecondCode(t);
  await phone.scanCode(revokedCode);
  const { portalToken, prefix, name } = await phone.companies.get(companyId);
  assert.deepEqual({ portalToken, prefix, name }, { portalToken: code.portalToken, prefix: 'A2-', name: code.name });
});

test('a revoked code is reported as discarded', async (t) => {
  const { phone, revokedCode, companyId } = await startPhoneWithSecondCode(t);
  await phone.scanCode(revokedCode);
  assert.equal(await phone.sync.getCodeStatus(companyId, revokedCode), 'discarded');
});

test('reports are uploaded after a revoked code was scanned offline', async (t) => {
  const { phone, revokedCode, companyId } = await startPhoneWithSecondCode(t);
  await scanOffline(phone, revokedCode);
  const report = await phone.finalizeReport(companyId);
  await phone.setConnected(true);
  assert.equal(await phone.getUploadState(report), 'done');
});

test('a revoked code does not replace a valid one that has not reached the office yet', async (t) => {
  const { phone, office, technician, code: revokedCode } = await startUnlinkedPhone(t);
  const code = office.issueCode(technician);
  await scanOffline(phone, code, revokedCode);
  await phone.setConnected(true);
  assert.equal(await getToken(phone, phone.settings.get().activeCompanyId), code.portalToken);
});

test('a new code scanned offline delivers the waiting reports on reconnection', async (t) => {
  const { phone, office, technician, companyId } = await startLinkedPhone(t);
  await scanOffline(phone, office.issueCode(technician));
  const report = await phone.finalizeReport(companyId);
  await phone.setConnected(true);
  assert.equal(await phone.getUploadState(report), 'done');
});

test("a colleague's code that is corrected offline does not lend its prefix", async (t) => {
  const { phone, office, code: colleagueCode } = await startUnlinkedPhone(t);
  const ownCode = office.issueCode(office.addTechnician('Άννα Δοκιμής'));
  await scanOffline(phone, colleagueCode, ownCode);
  assert.equal(await phone.getNextNumber(phone.settings.get().activeCompanyId), `${ownCode.prefix}1`);
});

test('a pending code survives a restart', async (t) => {
  const { phone, office, technician, companyId } = await startLinkedPhone(t);
  await scanOffline(phone, office.issueCode(technician));
  const restartedPhone = await phone.restart();
  await restartedPhone.setConnected(true);
  assert.equal(await restartedPhone.getNextNumber(companyId), 'A2-1');
});

test('a pending code is not displaced by a revoked one that is scanned after it', async (t) => {
  const { phone, office, technician, revokedCode, companyId } = await startPhoneWithSecondCode(t);
  const newCode = office.issueCode(technician);
  await scanOffline(phone, newCode, revokedCode);
  await phone.setConnected(true);
  assert.equal(await getToken(phone, companyId), newCode.portalToken);
});

test("rescanning the current code overrides a colleague's pending code", async (t) => {
  const { phone, office, code, companyId } = await startLinkedPhone(t);
  await scanOffline(phone, office.issueCode(office.addTechnician('Άννα Δοκιμής')), code);
  await phone.setConnected(true);
  await phone.pullToRefresh();
  assert.equal(await getToken(phone, companyId), code.portalToken);
});

test('a code stays pending when the server fails to verify it', async (t) => {
  const { phone, office, technician, connection, companyId } = await startLinkedPhone(t);
  const newCode = office.issueCode(technician);
  for (const mode of ['timeOut', 403, 500]) {
    connection.mode = mode;
    await phone.scanCode(newCode);
    assert.equal(await phone.sync.getCodeStatus(companyId, newCode), 'pending', `mode=${mode}`);
  }
});

test('switching uploads off in the preview applies while the code is pending', async (t) => {
  const { phone, office, technician, companyId } = await startLinkedPhone(t);
  await phone.setConnected(false);
  await phone.scanCode(office.issueCode(technician), { uploads: false });
  assert.equal((await phone.companies.get(companyId)).portalEnabled, false);
});

test('a token that the office has refused is replaced at once, also offline', async (t) => {
  const { phone, office, technician, companyId } = await startLinkedPhone(t);
  const newCode = office.issueCode(technician);
  await phone.pullToRefresh();
  await scanOffline(phone, newCode);
  assert.equal(await getToken(phone, companyId), newCode.portalToken);
});

test('removing a company deletes its pending codes', async (t) => {
  const { phone, office, technician, companyId } = await startLinkedPhone(t);
  await scanOffline(phone, office.issueCode(technician));
  await phone.companies.remove(companyId);
  assert.deepEqual(await phone.pendingCodes.list(companyId), []);
});
