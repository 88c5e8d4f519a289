import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from 'date-fns/addDays';
import { startBusyPhone } from '../../support/busyPhone.js';

test('the facts count what exists only on this phone, and what an office has', async () => {
  const { phone } = await startBusyPhone();
  assert.deepEqual(await phone.backup.facts(), {
    companies: 3,
    customers: 5,
    drafts: 2,
    reports: 6,
    onlyHere: 5,
    unsent: 1,
    atOffice: 1,
  });
});

test('the hint is for reports over 30 days old that exist nowhere else', async () => {
  const { phone, companyId } = await startBusyPhone();
  phone.device.clock = addDays(phone.device.clock, 30);
  assert.equal(await phone.backup.countOverdue(), 0);
  await phone.writeReport(companyId);
  phone.device.clock = addDays(phone.device.clock, 1);
  assert.equal(await phone.backup.countOverdue(), 5);
  await phone.backup.confirmSaved(await phone.backup.writePart());
  assert.equal(await phone.backup.countOverdue(), 0);
});

test('a backup counts only once the user says that it is saved, and only for the reports in it', async () => {
  const { phone, signedDraftId } = await startBusyPhone();
  const state = async () => [(await phone.backup.facts()).onlyHere, phone.settings.get().lastBackupAt];

  const first = await phone.backup.writePart({ partBytes: 1 });
  await phone.backup.share(first);
  assert.deepEqual(await state(), [5, null]);
  await phone.backup.confirmSaved(first);
  assert.deepEqual(await state(), [4, null]);

  const last = await phone.backup.writePart({ previous: first });
  await phone.signing.finalize(signedDraftId);
  await phone.backup.confirmSaved(last);
  assert.deepEqual(await state(), [1, first.createdAt]);
});
