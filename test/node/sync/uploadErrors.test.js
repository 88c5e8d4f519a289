import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backUp, restore } from '../../support/backup.js';
import { startLinkedPhone, startSyncingPhone } from '../../support/linkedPhone.js';

/** Finalizes a report while the connection is in `mode`, then makes the connection succeed again. */
async function finalizeInMode(t, mode) {
  const fixture = await startLinkedPhone(t);
  fixture.connection.mode = mode;
  const report = await fixture.phone.finalizeReport(fixture.companyId);
  fixture.connection.mode = 'succeed';
  return { ...fixture, report };
}

for (const mode of ['timeOut', 'dropResponse', 'html', 302, 408, 429, 500, 503, 507]) {
  test(`an upload stays pending on ${mode}`, async (t) => {
    const { phone, report } = await finalizeInMode(t, mode);
    assert.equal(await phone.getUploadState(report), 'pending');
  });
}

for (const [status, expectedKind] of [
  [400, 'refused'],
  [401, 'unauthorized'],
  [404, 'notFound'],
  [409, 'conflict'],
  [413, 'tooLarge'],
]) {
  test(`an upload fails on ${status} with the server's reason`, async (t) => {
    const { phone, report } = await finalizeInMode(t, status);
    const { uploadState, refusal, needsRescan } = await phone.sync.reportStatus(report.id);
    assert.deepEqual(
      { uploadState, kind: refusal.kind, reason: refusal.reason, needsRescan },
      { uploadState: 'failed', kind: expectedKind, reason: `Injected HTTP ${status}`, needsRescan: status === 401 },
    );
  });
}

test('a failed upload is not retried automatically', async (t) => {
  const { phone, getRequests } = await finalizeInMode(t, 400);
  await phone.restart();
  assert.equal(getRequests('/reports').length, 1);
});

test('a failed upload does not block the next upload', async (t) => {
  const { phone, companyId } = await finalizeInMode(t, 400);
  assert.equal(await phone.getUploadState(await phone.finalizeReport(companyId)), 'done');
});

test('Retry uploads a failed report and clears its error', async (t) => {
  const { phone, companyId, report } = await finalizeInMode(t, 400);
  await phone.waitForIdle(phone.sync.send(report.id));
  assert.equal(await phone.getUploadState(report), 'done');
  assert.equal((await phone.sync.companyStatus(companyId)).refusal, null);
});

test('a failed report restored from a backup is uploaded by a phone that is already linked', async (t) => {
  const { phone, connection, code, report } = await finalizeInMode(t, 400);
  const newPhone = await startSyncingPhone(t, { backend: connection.backend });
  await newPhone.scanCode(code);
  await newPhone.waitForIdle(restore(newPhone, await backUp(phone)));
  assert.equal(await newPhone.getUploadState(report), 'done');
});

test('a company needs a rescan when any of its failed uploads got a 401', async (t) => {
  const { phone, connection, companyId } = await startLinkedPhone(t);
  for (const status of [400, 400, 400, 401, 400, 400, 400]) {
    connection.mode = status;
    await phone.finalizeReport(companyId);
  }
  assert.equal((await phone.sync.companyStatus(companyId)).needsRescan, true);
});

test('a 401 for the old token that arrives after a rescan does not fail the report', async (t) => {
  const { phone, office, technician, companyId, deferResponse } = await startLinkedPhone(t);
  const newCode = office.issueCode(technician);
  const { result: report, releaseResponse } = await deferResponse('/reports', () => phone.writeReport(companyId));
  await phone.sync.link(newCode);
  await phone.waitForIdle(releaseResponse());
  assert.equal(await phone.getUploadState(report), 'done');
});
