import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeEachBackend } from '../../support/backendDrivers.js';
import { backUp, restore } from '../../support/backup.js';
import { startSyncingPhone } from '../../support/linkedPhone.js';

const TASK = { customerName: 'Φούρνος Δοκιμής', dueAt: '2027-03-01T09:00:00Z' };

const listReportIds = async (office) => (await office.listReports()).map(({ document }) => document.id);

describeEachBackend((driver) => {
  const startNewPhone = (t) => startSyncingPhone(t, { backend: driver.connect().backend });

  /** An office with one open task, and a phone that has scanned its code. */
  async function linkPhoneToOffice(t, choices) {
    const office = await driver.createOffice();
    const taskId = await office.addTask(TASK);
    const connection = driver.connect();
    const phone = await startSyncingPhone(t, { backend: connection.backend });
    return { office, taskId, connection, phone, companyId: await phone.scanCode(office.code, choices) };
  }

  test('a report whose upload response is lost is stored once', async (t) => {
    const { office, connection, phone, companyId } = await linkPhoneToOffice(t);
    connection.mode = 'dropResponse';
    const report = await phone.finalizeReport(companyId);
    assert.deepEqual(await listReportIds(office), [report.id]);
    assert.equal(await phone.getUploadState(report), 'pending');

    connection.mode = 'succeed';
    await phone.pullToRefresh();
    assert.deepEqual(await listReportIds(office), [report.id]);
    assert.equal(await phone.getUploadState(report), 'done');
  });

  test('a report and its completion are sent after a crash between the commit and the queue write', async (t) => {
    const { office, taskId, phone, companyId } = await linkPhoneToOffice(t);
    await phone.sync.stop();
    const report = await phone.finalizeTask(companyId, taskId);
    assert.equal(await phone.device.keyValue.getItem('queue.uploads'), null);

    await phone.restart();
    assert.deepEqual(await listReportIds(office), [report.id]);
    assert.equal(await office.getTaskStatus(taskId), 'done');
  });

  test('a rescan sends the report and the completion that failed with a revoked token', async (t) => {
    const { office, taskId, phone, companyId } = await linkPhoneToOffice(t);
    const newCode = await office.reissueCode();
    const report = await phone.finalizeTask(companyId, taskId);
    assert.equal(await phone.getUploadState(report), 'failed');

    await phone.scanCode(newCode);
    assert.deepEqual(await listReportIds(office), [report.id]);
    assert.equal(await office.getTaskStatus(taskId), 'done');
    assert.equal((await phone.sync.companyStatus(companyId)).needsRescan, false);
  });

  test('two phones that share one code issue different numbers', async (t) => {
    const { office, phone, companyId } = await linkPhoneToOffice(t);
    const secondPhone = await startNewPhone(t);
    await secondPhone.finalizeReport(await secondPhone.scanCode(office.code));
    await phone.finalizeReport(companyId);
    const numbers = (await office.listReports()).map(({ document }) => document.number);
    assert.deepEqual(numbers, ['A2-1', 'A1-1']);
  });

  test('a reinstall with uploads off repeats no number', async (t) => {
    const { office, phone, companyId } = await linkPhoneToOffice(t, { uploads: false });
    const firstReport = await phone.finalizeReport(companyId);
    const reinstalledPhone = await startNewPhone(t);
    const newCompanyId = await reinstalledPhone.scanCode(office.code, { uploads: false });
    const secondReport = await reinstalledPhone.finalizeReport(newCompanyId);
    assert.deepEqual([firstReport.number, secondReport.number], ['A1-1', 'A2-1']);
  });

  /** Finalizes a task offline, restores the backup on a new phone and scans the code there. */
  async function restoreAndRescan(t) {
    const { office, taskId, phone, companyId } = await linkPhoneToOffice(t);
    await phone.setConnected(false);
    const report = await phone.finalizeTask(companyId, taskId);
    const newPhone = await startNewPhone(t);
    await newPhone.waitForIdle(restore(newPhone, await backUp(phone)));
    await newPhone.scanCode(office.code);
    return { office, taskId, newPhone, report };
  }

  test('a restore followed by a rescan leaves one company, in a new series', async (t) => {
    const { newPhone } = await restoreAndRescan(t);
    const nextNumbers = (await newPhone.companies.list()).map(({ nextReportNumber }) => nextReportNumber);
    assert.deepEqual(nextNumbers, ['A2-2']);
  });

  test('a restore followed by a rescan sends what the old phone had queued', async (t) => {
    const { office, taskId, report } = await restoreAndRescan(t);
    assert.deepEqual(await listReportIds(office), [report.id]);
    assert.equal(await office.getTaskStatus(taskId), 'done');
  });
});
