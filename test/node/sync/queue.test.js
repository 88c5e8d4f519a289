import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, startLinkedPhone } from '../../support/linkedPhone.js';
import { PHOTO_JPEG } from '../../support/phone.js';

const QUEUE_KEY = 'queue.uploads';

const readStoredQueue = (phone) => JSON.parse(phone.device.keyValue.stored.get(QUEUE_KEY));
const failNextPrint = (t, { device }) =>
  t.mock.method(device.printer, 'toPdf', () => Promise.reject(new Error('Renderer crashed')), { times: 1 });

test('an upload contains the document, the PDF and the photos in order', async (t) => {
  const { phone, office, companyId } = await startLinkedPhone(t);
  const id = await phone.drafts.start({ companyId });
  const [firstPhoto, secondPhoto] = await phone.addPhotos(id, [PHOTO_JPEG, PHOTO_JPEG]);
  await phone.device.files.write(secondPhoto.path, Buffer.concat([PHOTO_JPEG, Buffer.from('second')]));
  await phone.waitForIdle(phone.finish(id));

  const { document, pdfPath } = await phone.reports.get(id);
  const [pdf, ...photos] = await Promise.all([pdfPath, firstPhoto.path, secondPhoto.path].map(phone.device.files.read));
  assert.deepEqual(office.reports.get(id), { document, pdf, photos });
});

test('a 2xx response marks the report uploaded and removes it from the queue', async (t) => {
  const { phone, companyId } = await startLinkedPhone(t);
  const { id } = await phone.finalizeReport(companyId);
  const { status, uploadState } = await phone.reports.get(id);
  assert.deepEqual({ status, uploadState }, { status: 'uploaded', uploadState: 'done' });
  assert.deepEqual(readStoredQueue(phone), []);
});

test('offline, a report is queued as an id in AsyncStorage without a request', async (t) => {
  const { phone, companyId, getRequests } = await startLinkedPhone(t);
  await phone.setConnected(false);
  const { id } = await phone.finalizeReport(companyId);
  assert.deepEqual(readStoredQueue(phone), [{ id, attempts: 0, retryAt: 0 }]);
  assert.deepEqual(getRequests('/reports'), []);
});

test('pending and failed reports both count as unsent', async (t) => {
  const { phone, connection, companyId } = await startLinkedPhone(t);
  for (const mode of ['succeed', 400, 500]) {
    connection.mode = mode;
    await phone.finalizeReport(companyId);
  }
  assert.equal((await phone.sync.companyStatus(companyId)).unsentReports, 2);
});

test('an upload is retried after 1, 5 and 30 minutes, then every 30 minutes', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.now() });
  const { phone, connection, companyId, getRequests } = await startLinkedPhone(t);
  connection.mode = 500;
  await phone.finalizeReport(companyId);

  for (const [retryIndex, delayMinutes] of [1, 5, 30, 30, 30].entries()) {
    await phone.waitForIdle(t.mock.timers.tick(delayMinutes * MINUTE_MS - 1));
    assert.equal(getRequests('/reports').length, retryIndex + 1);
    await phone.waitForIdle(t.mock.timers.tick(1));
    assert.equal(getRequests('/reports').length, retryIndex + 2);
  }
});

test('an unrelated database write does not shorten the backoff', async (t) => {
  const { phone, connection, companyId, getRequests } = await startLinkedPhone(t);
  connection.mode = 500;
  await phone.finalizeReport(companyId);
  await phone.waitForIdle(phone.drafts.start({ companyId }));
  assert.equal(getRequests('/reports').length, 1);
});

for (const minutes of [3, 600000]) {
  test(`setting the clock back by ${minutes} minutes does not delay a retry`, async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const { phone, connection, companyId } = await startLinkedPhone(t);
    connection.mode = 500;
    const report = await phone.finalizeReport(companyId);
    connection.mode = 'succeed';
    phone.device.clock = new Date(Date.now() - minutes * MINUTE_MS);
    await phone.waitForIdle(t.mock.timers.tick(MINUTE_MS));
    assert.equal(await phone.getUploadState(report), 'done');
  });
}

const TRIGGERS = {
  'app start': (phone) => phone.restart(),
  'return to the foreground': (phone) => phone.waitForIdle(phone.device.appState.set('active')),
  reconnection: (phone) => phone.setConnected(false).then(() => phone.setConnected(true)),
  'pull-to-refresh': (phone) => phone.pullToRefresh(),
};
for (const [triggerName, trigger] of Object.entries(TRIGGERS)) {
  test(`${triggerName} retries an upload without waiting for the backoff`, async (t) => {
    const { phone, connection, office, companyId } = await startLinkedPhone(t);
    connection.mode = 500;
    const { id } = await phone.finalizeReport(companyId);
    connection.mode = 'succeed';
    await trigger(phone);
    assert.ok(office.reports.has(id));
  });

  test(`${triggerName} refreshes the tasks of every company`, async (t) => {
    const { memoryBackend, phone, companyId, addTask } = await startLinkedPhone(t);
    const otherOffice = memoryBackend.addOffice();
    const otherCompanyId = await phone.scanCode(otherOffice.issueCode(otherOffice.addTechnician('Νίκος Δοκιμής')));
    const task = addTask();
    otherOffice.addTask(task);
    await trigger(phone);
    assert.deepEqual(await phone.sync.openTaskCounts(), { [companyId]: 1, [otherCompanyId]: 1 });
  });
}

const DAMAGED_QUEUES = { corrupt: 'not JSON', stale: '[{"id":"unknown","attempts":3,"retryAt":9}]' };
for (const [damage, storedQueue] of Object.entries(DAMAGED_QUEUES)) {
  test(`a ${damage} stored queue is rebuilt from SQLite at start`, async (t) => {
    const { phone, office, companyId } = await startLinkedPhone(t);
    await phone.stop();
    const { id } = await phone.writeReport(companyId);
    phone.device.keyValue.stored.set(QUEUE_KEY, storedQueue);
    await phone.restart();
    assert.deepEqual([...office.reports.keys()], [id]);
    assert.deepEqual(readStoredQueue(phone), []);
  });
}

test('a report is uploaded when AsyncStorage is not writable', async (t) => {
  const { phone, companyId } = await startLinkedPhone(t);
  const id = await phone.drafts.start({ companyId });
  await phone.fillIn(id);
  await phone.signBoth(id);
  t.mock.method(phone.device.keyValue, 'setItem', () => Promise.reject(new Error('ENOSPC')));
  await phone.waitForIdle(phone.signing.finalize(id));
  assert.equal(await phone.getUploadState({ id }), 'done');
});

test('a report whose PDF fails to print stays pending with that error', async (t) => {
  const { phone, companyId } = await startLinkedPhone(t);
  failNextPrint(t, phone);
  const report = await phone.finalizeReport(companyId);
  assert.equal(await phone.getUploadState(report), 'pending');
  assert.equal(phone.sync.progressOf(report.id).error.code, 'pdf.printFailed');
});

test('a report whose PDF fails to print does not block the next report', async (t) => {
  const { phone, companyId } = await startLinkedPhone(t);
  failNextPrint(t, phone);
  await phone.finalizeReport(companyId);
  assert.equal(await phone.getUploadState(await phone.finalizeReport(companyId)), 'done');
});

test('an upload without a response does not block the next upload', async (t) => {
  const { phone, office, companyId, deferResponse } = await startLinkedPhone(t);
  const { result: stalledReport } = await deferResponse('/reports', () => phone.writeReport(companyId));
  const { result: nextReport } = await deferResponse('/reports', () => phone.writeReport(companyId));
  assert.ok(phone.sync.progressOf(stalledReport.id).isSending);
  assert.ok(office.reports.has(nextReport.id));
});

test('a backlog larger than one batch is uploaded with one request per report', async (t) => {
  const reportCount = 30;
  const { phone, office, companyId, getRequests } = await startLinkedPhone(t);
  await phone.setConnected(false);
  for (let index = 0; index < reportCount; index += 1) await phone.writeReport(companyId);
  await phone.setConnected(true);
  assert.equal(office.reports.size, reportCount);
  assert.equal(getRequests('/reports').length, reportCount);
});

test('the timeout is 15 seconds for reads and 15 minutes for uploads', async (t) => {
  const { phone, companyId, getRequests } = await startLinkedPhone(t);
  await phone.finalizeReport(companyId);
  const timeouts = ['/technicians', '/tasks', '/reports'].map((pathSuffix) => getRequests(pathSuffix)[0].timeout);
  assert.deepEqual(timeouts, [15000, 15000, 15 * MINUTE_MS]);
});

test('responses that arrive after "Delete all data" write nothing', async (t) => {
  const { phone, companyId, addTask, deferResponse } = await startLinkedPhone(t);
  addTask();
  const upload = await deferResponse('/reports', () => phone.writeReport(companyId));
  const refresh = await deferResponse('/tasks', () => phone.device.appState.set('active'));

  await phone.wipe();
  upload.releaseResponse();
  refresh.releaseResponse();
  await phone.pullToRefresh();
  const { keyValue, files, reminders } = phone.device;
  assert.deepEqual([...keyValue.stored, ...files.stored, ...reminders.scheduled], []);
  assert.deepEqual(await phone.sync.openTaskCounts(), {});
});
