import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startLinkedPhone } from '../../support/linkedPhone.js';

const SINCE = new Date('2027-02-01T00:00:00+02:00');

async function removeToken({ phone, companyId }) {
  await phone.companies.remove(companyId);
  await phone.companies.restore(companyId);
}

const rescanCode = ({ phone, code }) => phone.scanCode(code);

const PAUSE_CASES = {
  'switching uploads off': {
    pause: ({ phone, companyId }) => phone.sync.setUploads(companyId, false),
    resume: ({ phone, companyId }) => phone.sync.setUploads(companyId, true),
  },
  'removing the company': { pause: ({ phone, companyId }) => phone.companies.remove(companyId), resume: rescanCode },
  'a missing token': { pause: removeToken, resume: rescanCode },
};
for (const [cause, { pause, resume }] of Object.entries(PAUSE_CASES)) {
  test(`${cause} only pauses a pending upload`, async (t) => {
    const fixture = await startLinkedPhone(t);
    const { phone, companyId, getRequests } = fixture;
    await phone.setConnected(false);
    const report = await phone.finalizeReport(companyId);
    await pause(fixture);
    await phone.setConnected(true);
    assert.deepEqual(getRequests('/reports'), []);

    await phone.waitForIdle(resume(fixture));
    assert.equal(await phone.getUploadState(report), 'done');
  });
}

test('a report finalized without a token is pending and needs a rescan', async (t) => {
  const { phone, companyId } = await startLinkedPhone(t);
  await removeToken({ phone, companyId });
  const { id } = await phone.finalizeReport(companyId);
  const { uploadState, needsRescan } = await phone.sync.reportStatus(id);
  assert.deepEqual({ uploadState, needsRescan }, { uploadState: 'pending', needsRescan: true });
});

/** Finalizes two reports with uploads off, then switches uploads on. */
async function finalizeWithUploadsOff(t) {
  const { phone, office, companyId } = await startLinkedPhone(t);
  await phone.sync.setUploads(companyId, false);
  const reports = [await phone.finalizeReport(companyId), await phone.finalizeReport(companyId)];
  await phone.waitForIdle(phone.sync.setUploads(companyId, true));
  return { phone, office, reports };
}

test('switching uploads on does not upload reports finalized while they were off', async (t) => {
  const { office } = await finalizeWithUploadsOff(t);
  assert.equal(office.reports.size, 0);
});

test('the Upload button uploads only its own report', async (t) => {
  const { phone, office, reports } = await finalizeWithUploadsOff(t);
  await phone.waitForIdle(phone.sync.send(reports[0].id));
  assert.deepEqual([...office.reports.keys()], [reports[0].id]);
});

/** Uploads reports signed one second before, at and after SINCE, and leaves one draft. */
async function finalizeAroundSince(t) {
  const { phone, office, companyId } = await startLinkedPhone(t);
  const reportIds = [];
  for (const offsetMs of [-1000, 0, 1000]) {
    phone.device.clock = new Date(SINCE.getTime() + offsetMs);
    reportIds.push((await phone.finalizeReport(companyId)).id);
  }
  await phone.drafts.start({ companyId });
  return { phone, office, companyId, reportIds };
}

test('"Send reports since…" counts the reports signed at or after that instant', async (t) => {
  const { phone, companyId } = await finalizeAroundSince(t);
  assert.equal(await phone.sync.countSince(companyId, SINCE), 2);
});

test('"Send reports since…" uploads delivered reports again to an office that lost them', async (t) => {
  const { phone, office, companyId, reportIds } = await finalizeAroundSince(t);
  office.reports.clear();
  await phone.waitForIdle(phone.sync.sendSince(companyId, SINCE));
  assert.deepEqual(new Set(office.reports.keys()), new Set(reportIds.slice(1)));
});
