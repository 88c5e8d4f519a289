import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startLinkedPhone } from '../../support/linkedPhone.js';

const getRefreshProblem = async (phone, companyId) => (await phone.sync.companyStatus(companyId)).refreshProblem;

test('tasks are ordered by instant, whatever their UTC offsets', async (t) => {
  const { phone, companyId, addTask } = await startLinkedPhone(t);
  addTask({ id: 'later', dueAt: '2027-03-01T09:00:00Z' });
  addTask({ id: 'sooner', dueAt: '2027-03-01T10:00:00+02:00' });
  await phone.pullToRefresh();
  const taskIds = (await phone.sync.tasks(companyId)).map(({ id }) => id);
  assert.deepEqual(taskIds, ['sooner', 'later']);
});

test("a task's text is stored verbatim", async (t) => {
  const { phone, companyId, addTask } = await startLinkedPhone(t);
  const expected = { customerName: '007', notes: 'Πίεση <2 bar & "R32"\n100%' };
  addTask(expected);
  await phone.pullToRefresh();
  const [{ customerName, notes }] = await phone.sync.tasks(companyId);
  assert.deepEqual({ customerName, notes }, expected);
});

test('a done task that the phone does not have is not stored', async (t) => {
  const { phone, companyId, addTask } = await startLinkedPhone(t);
  addTask({ status: 'done' });
  await phone.pullToRefresh();
  assert.deepEqual(await phone.getTaskStatuses(companyId), []);
});

test('a stored task that a colleague completes becomes done', async (t) => {
  const { phone, companyId, addTask } = await startLinkedPhone(t);
  const task = addTask();
  await phone.pullToRefresh();
  task.status = 'done';
  await phone.pullToRefresh();
  assert.deepEqual(await phone.getTaskStatuses(companyId), ['done']);
});

test('tasks are fetched with uploads off', async (t) => {
  const { phone, companyId, addTask } = await startLinkedPhone(t);
  await phone.sync.setUploads(companyId, false);
  addTask();
  await phone.pullToRefresh();
  assert.deepEqual(await phone.getTaskStatuses(companyId), ['open']);
});

test("the roster becomes the company's list of colleagues", async (t) => {
  const { phone, office, companyId } = await startLinkedPhone(t);
  office.addTechnician('Άλλος Δοκιμής');
  await phone.pullToRefresh();
  const roster = (await phone.colleagues.list(companyId)).map(({ fullName, isSelf }) => [fullName, isSelf]);
  assert.deepEqual(Object.fromEntries(roster), { 'Άλλος Δοκιμής': false, 'Νίκος Δοκιμής': true });
});

const FAILED_RESPONSES = {
  'a timeout': { mode: 'timeOut', expectedProblem: 'unreachable' },
  'a 500': { mode: 500, expectedProblem: 'busy' },
  'a 403': { mode: 403, expectedProblem: 'refused' },
  'a 401': { mode: 401, expectedProblem: 'unauthorized' },
  'an HTML page': { mode: 'html', expectedProblem: 'malformed' },
  'an empty body': { mode: { status: 200 }, expectedProblem: 'malformed' },
  'a body that is not an array': { mode: { status: 200, body: { tasks: [] } }, expectedProblem: 'malformed' },
  'an invalid row': { mode: { status: 200, body: [{ id: 'a', dueAt: 'soon' }, null] }, expectedProblem: 'malformed' },
};
for (const [description, { mode, expectedProblem }] of Object.entries(FAILED_RESPONSES)) {
  test(`${description} keeps the stored tasks and roster, marked ${expectedProblem}`, async (t) => {
    const { phone, connection, companyId, addTask } = await startLinkedPhone(t);
    addTask();
    await phone.pullToRefresh();
    connection.mode = mode;
    await phone.pullToRefresh();

    assert.equal(await getRefreshProblem(phone, companyId), expectedProblem);
    assert.deepEqual(await phone.getTaskStatuses(companyId), ['open']);
    assert.equal((await phone.colleagues.list(companyId)).length, 1);
  });
}

test('a successful refresh clears the problem', async (t) => {
  const { phone, connection, companyId } = await startLinkedPhone(t);
  connection.mode = 500;
  await phone.pullToRefresh();
  connection.mode = 'succeed';
  await phone.pullToRefresh();
  assert.equal(await getRefreshProblem(phone, companyId), null);
});

test('a company still needs a rescan when the phone goes offline after a 401', async (t) => {
  const { phone, office, technician, companyId } = await startLinkedPhone(t);
  office.revokeCode(technician);
  await phone.pullToRefresh();
  await phone.setConnected(false);
  await phone.pullToRefresh();
  assert.equal((await phone.sync.companyStatus(companyId)).needsRescan, true);
});

test('tasks that arrive after their company was removed are not stored', async (t) => {
  const { phone, companyId, addTask, deferResponse } = await startLinkedPhone(t);
  addTask();
  const { releaseResponse } = await deferResponse('/tasks', () => phone.device.appState.set('active'));
  await phone.companies.remove(companyId);
  await phone.waitForIdle(releaseResponse());
  assert.deepEqual(await phone.getTaskStatuses(companyId), []);
});
