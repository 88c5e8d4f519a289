import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { startLinkedPhone } from '../../support/linkedPhone.js';

const PROXY_NOT_FOUND = { status: 404, html: '<h1>Not Found</h1>' };

const countQueuedCompletions = async ({ database }) => (await database.all('SELECT 1 FROM owed_completions')).length;

async function startPhoneWithTask(t, taskFields) {
  const fixture = await startLinkedPhone(t);
  const task = fixture.addTask(taskFields);
  await fixture.phone.pullToRefresh();
  return { ...fixture, task };
}

test('a completion is sent with uploads off', async (t) => {
  const { phone, companyId, task } = await startPhoneWithTask(t);
  await phone.sync.setUploads(companyId, false);
  await phone.finalizeTask(companyId, task.id);
  assert.equal(task.status, 'done');
});

test('a task id with reserved URL characters is encoded', async (t) => {
  const { phone, companyId, task } = await startPhoneWithTask(t, { id: 'a/b?c' });
  await phone.finalizeTask(companyId, task.id);
  assert.equal(task.status, 'done');
});

test('a refresh does not reopen a task whose completion is still queued', async (t) => {
  const { phone, companyId, task, setRouteMode } = await startPhoneWithTask(t);
  setRouteMode('/done', 500);
  await phone.finalizeTask(companyId, task.id);
  await phone.pullToRefresh();
  assert.equal(task.status, 'open');
  assert.deepEqual(await phone.getTaskStatuses(companyId), ['done']);
});

test('a completion is retried after a 500', async (t) => {
  const { phone, connection, companyId, task } = await startPhoneWithTask(t);
  connection.mode = 500;
  await phone.finalizeTask(companyId, task.id);
  connection.mode = 'succeed';
  await phone.pullToRefresh();
  assert.equal(task.status, 'done');
});

test('the office can reopen a task after its completion was delivered', async (t) => {
  const { phone, companyId, task } = await startPhoneWithTask(t);
  await phone.finalizeTask(companyId, task.id);
  task.status = 'open';
  await phone.pullToRefresh();
  assert.deepEqual(await phone.getTaskStatuses(companyId), ['open']);
});

test('a task list that predates the completion does not reopen the task', async (t) => {
  const { phone, companyId, task, deferResponse } = await startPhoneWithTask(t);
  const { releaseResponse } = await deferResponse('/tasks', () => phone.device.appState.set('active'));
  await phone.finish(await phone.drafts.startForTask(companyId, task.id));
  while ((await countQueuedCompletions(phone)) > 0) await setImmediate();
  await phone.waitForIdle(releaseResponse());
  assert.deepEqual(await phone.getTaskStatuses(companyId), ['done']);
});

test('a completion is dropped when the server responds 404 for the task', async (t) => {
  const { phone, office, companyId, task } = await startPhoneWithTask(t);
  office.cancelTask(task);
  await phone.finalizeTask(companyId, task.id);
  assert.equal(await countQueuedCompletions(phone), 0);
});

test("a proxy's HTML 404 is reported as a failure and drops no completion", async (t) => {
  const { phone, companyId, task, setRouteMode } = await startPhoneWithTask(t);
  setRouteMode('/done', PROXY_NOT_FOUND);
  await phone.finalizeTask(companyId, task.id);
  const { refusedTasks, refusal } = await phone.sync.companyStatus(companyId);
  assert.deepEqual({ refusedTasks, reason: refusal.reason }, { refusedTasks: 1, reason: 'HTTP 404' });
});

test('Retry sends a failed completion', async (t) => {
  const { phone, companyId, task, setRouteMode } = await startPhoneWithTask(t);
  setRouteMode('/done', PROXY_NOT_FOUND);
  await phone.finalizeTask(companyId, task.id);
  setRouteMode('/done', 'succeed');
  await phone.waitForIdle(phone.sync.retryAll(companyId));
  assert.equal(task.status, 'done');
});
