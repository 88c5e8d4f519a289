import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@fieldslip/rules';
import { MINUTE_MS, startLinkedPhone, startUnlinkedPhone } from '../../support/linkedPhone.js';

/** An unlinked phone whose code's own prefix, A1-, is already held by another installation. */
async function startSecondPhone(t) {
  const fixture = await startUnlinkedPhone(t);
  fixture.office.prefixFor(fixture.technician, 'first installation');
  return fixture;
}

test('a second phone has its own prefix when the confirmation resolves', async (t) => {
  const { phone, code } = await startSecondPhone(t);
  assert.equal(await phone.getNextNumber(await phone.sync.link(code)), 'A2-1');
});

test('the granted prefix survives a restart', async (t) => {
  const { phone, code } = await startSecondPhone(t);
  const companyId = await phone.scanCode(code);
  const restartedPhone = await phone.restart();
  assert.equal(await restartedPhone.getNextNumber(companyId), 'A2-1');
});

test('an offline rescan keeps the granted prefix', async (t) => {
  const { phone, code } = await startSecondPhone(t);
  const companyId = await phone.scanCode(code);
  await phone.setConnected(false);
  await phone.companies.remove(companyId);
  await phone.scanCode(code);
  assert.equal(await phone.getNextNumber(companyId), 'A2-1');
});

test('a failed first roster request is retried with backoff', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.now() });
  const { phone, connection, code } = await startSecondPhone(t);
  connection.mode = 'timeOut';
  const companyId = await phone.scanCode(code);
  assert.equal(await phone.getNextNumber(companyId), 'A1-1');

  connection.mode = 'succeed';
  await phone.waitForIdle(t.mock.timers.tick(MINUTE_MS));
  assert.equal(await phone.getNextNumber(companyId), 'A2-1');
});

test('a prefix that arrives after the company was removed is stored', async (t) => {
  const { phone, code, deferResponse } = await startSecondPhone(t);
  await phone.setConnected(false);
  const companyId = await phone.scanCode(code);
  const { releaseResponse } = await deferResponse('/technicians', () => phone.device.network.setConnected(true));
  await phone.companies.remove(companyId);
  await phone.waitForIdle(releaseResponse());
  await phone.companies.restore(companyId);
  assert.equal(await phone.getNextNumber(companyId), 'A2-1');
});

test('a roster without a prefix keeps the granted prefix', async (t) => {
  const { phone, code, setRouteMode } = await startSecondPhone(t);
  const companyId = await phone.scanCode(code);
  setRouteMode('/technicians', { status: 200, body: [] });
  await phone.scanCode(code);
  assert.equal(await phone.getNextNumber(companyId), 'A2-1');
});

test('a roster whose prefix exceeds LIMITS.prefix is rejected', async (t) => {
  const { phone, companyId, setRouteMode } = await startLinkedPhone(t);
  const row = { id: 'self', fullName: 'Νίκος Δοκιμής', isSelf: true, prefix: 'A'.repeat(LIMITS.prefix + 1) };
  setRouteMode('/technicians', { status: 200, body: [row] });
  await phone.pullToRefresh();
  assert.equal(await phone.getNextNumber(companyId), 'A1-1');
});

test('a database restored by iOS without AsyncStorage gets a new prefix', async (t) => {
  const { phone, companyId } = await startLinkedPhone(t);
  await phone.device.keyValue.clear();
  const restoredPhone = await phone.restart();
  assert.equal(await restoredPhone.getNextNumber(companyId), 'A2-1');
});

test('a company that is erased and scanned again offline repeats no number', async (t) => {
  const { phone, code, companyId } = await startLinkedPhone(t);
  await phone.finalizeReport(companyId);
  await phone.setConnected(false);
  await phone.companies.remove(companyId);
  await phone.companies.erase(companyId);
  assert.equal(await phone.getNextNumber(await phone.scanCode(code)), 'A1-2');
});

test("a linked company's prefix cannot be edited on the phone", async (t) => {
  const { phone, companyId } = await startLinkedPhone(t);
  await phone.companies.edit(companyId, { prefix: 'X' });
  assert.equal(await phone.getNextNumber(companyId), 'A1-1');
});
