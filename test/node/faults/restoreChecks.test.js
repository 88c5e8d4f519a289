import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addHours } from 'date-fns/addHours';
import { CHECKLISTS_DIRECTORY } from '../../../src/services/storage/createRestoreChecks.js';
import { backUp, restore } from '../../support/backup.js';
import { startLinkedPhone, startSyncingPhone } from '../../support/linkedPhone.js';
import { SIGNATURE_PNG, startPhone } from '../../support/phone.js';

const TRUNCATED_PNG = SIGNATURE_PNG.subarray(0, 20);

/** Restores a backup of `reportCount` reports on a new phone. `report` is the last of them. */
async function restoreReports({ reportCount = 1, partBytes } = {}) {
  const sourcePhone = await startPhone();
  const companyId = await sourcePhone.addCompany();
  const reportIds = [];
  while (reportIds.length < reportCount) reportIds.push((await sourcePhone.writeReport(companyId)).id);
  const archives = await backUp(sourcePhone, { partBytes });
  const phone = await startPhone();
  await restore(phone, archives);
  const report = await phone.reports.get(reportIds.at(-1));
  return { phone, archives, report, createdAt: sourcePhone.settings.get().lastBackupAt };
}

function restartAfterOneHour(phone) {
  phone.device.clock = addHours(phone.device.now(), 1);
  return phone.restart();
}

/** Leaves `remainingBytes` of the customer's signature, and resolves to the restarted phone. */
async function cutPower(phone, report, remainingBytes = TRUNCATED_PNG) {
  await phone.device.files.write(report.images.signatures.customer, remainingBytes);
  return restartAfterOneHour(phone);
}

const findBackupToRestore = (phone) => phone.restoreChecks.findBackupToRestore();

test('a truncated restored image names the backup to restore again', async () => {
  const { phone, report, createdAt } = await restoreReports();
  assert.deepEqual(await findBackupToRestore(await cutPower(phone, report)), { createdAt, part: null });
});

test('a damaged image names its part of a backup that has several', async () => {
  const { phone, report } = await restoreReports({ reportCount: 2, partBytes: 1 });
  assert.equal((await findBackupToRestore(await cutPower(phone, report))).part, 2);
});

test('the damage is found when the power cut lost every file, including the checklist', async () => {
  const { phone } = await restoreReports();
  await phone.device.files.wipe();
  assert.notEqual(await findBackupToRestore(await restartAfterOneHour(phone)), null);
});

test('the damage is still reported after later starts', async () => {
  const { phone, report } = await restoreReports();
  const damagedPhone = await cutPower(phone, report);
  await findBackupToRestore(damagedPhone);
  assert.notEqual(await findBackupToRestore(await restartAfterOneHour(damagedPhone)), null);
});

test('the damage is found when the app restarted between the restore and the power cut', async () => {
  const { phone, report } = await restoreReports();
  const restartedPhone = await phone.restart();
  await findBackupToRestore(restartedPhone);
  assert.notEqual(await findBackupToRestore(await cutPower(restartedPhone, report)), null);
});

for (const [damage, remainingBytes] of Object.entries({ truncated: TRUNCATED_PNG, zeroed: new Uint8Array(20) })) {
  test(`restoring again clears the warning for a ${damage} image`, async () => {
    const { phone, report, archives } = await restoreReports();
    const damagedPhone = await cutPower(phone, report, remainingBytes);
    await findBackupToRestore(damagedPhone);
    await restore(damagedPhone, archives);
    assert.equal(await findBackupToRestore(damagedPhone), null);
  });
}

test('a lost PDF is not printed from a damaged image', async () => {
  const { phone, report } = await restoreReports();
  await phone.device.files.remove(report.pdfPath);
  const damagedPhone = await cutPower(phone, report);
  await assert.rejects(damagedPhone.pdf.share(report.id), { code: 'backup.damaged.report' });
});

test('a lost PDF is printed with the whole signature after the repair', async () => {
  const { phone, report, archives } = await restoreReports();
  await phone.device.files.remove(report.pdfPath);
  const damagedPhone = await cutPower(phone, report);
  await restore(damagedPhone, archives);

  const pdfBytes = await phone.device.files.read(await damagedPhone.pdf.ensure(report.id));

  assert.equal(Buffer.from(pdfBytes).toString().split(SIGNATURE_PNG.toString('base64')).length - 1, 2);
});

test('an intact PDF stays available although an image is damaged', async () => {
  const { phone, report } = await restoreReports();
  const damagedPhone = await cutPower(phone, report);
  assert.equal(await damagedPhone.pdf.ensure(report.id), report.pdfPath);
});

test('a new backup reports a damaged image as missing instead of copying it', async () => {
  const { phone, report } = await restoreReports();
  const damagedPhone = await cutPower(phone, report);
  assert.equal((await damagedPhone.backup.writePart()).lostFiles, 1);
});

test("erasing the damaged report's customer clears the warning", async () => {
  const { phone, report } = await restoreReports();
  const damagedPhone = await cutPower(phone, report);
  await damagedPhone.customers.erase(report.customerId);
  assert.equal(await findBackupToRestore(damagedPhone), null);
});

test('an intact restore gives no warning', async () => {
  const { phone } = await restoreReports();
  assert.equal(await findBackupToRestore(await restartAfterOneHour(phone)), null);
});

test('verified and truncated checklists are deleted, so later starts verify nothing', async () => {
  const { phone } = await restoreReports();
  await phone.device.files.write(`${CHECKLISTS_DIRECTORY}/truncated.json`, Buffer.from('{"backup":'));
  await findBackupToRestore(await restartAfterOneHour(phone));
  assert.deepEqual(await phone.device.files.list(CHECKLISTS_DIRECTORY), []);
});

test('a report with a damaged image is uploaded only after the repair', async (t) => {
  const { phone: sourcePhone, companyId, code, connection } = await startLinkedPhone(t);
  await sourcePhone.setConnected(false);
  const { id } = await sourcePhone.finalizeReport(companyId);
  const archives = await backUp(sourcePhone);
  const phone = await startSyncingPhone(t, { backend: connection.backend });
  await restore(phone, archives);
  const damagedPhone = await cutPower(phone, await phone.reports.get(id));
  await damagedPhone.scanCode(code);
  assert.equal(await damagedPhone.getUploadState({ id }), 'pending');

  await restore(damagedPhone, archives);
  await damagedPhone.pullToRefresh();

  assert.equal(await damagedPhone.getUploadState({ id }), 'done');
});
