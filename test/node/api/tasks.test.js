import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { subDays } from 'date-fns/subDays';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

const DUE_AT = '2027-03-05T07:00:00.000Z';

const createTask = (technician, values) =>
  server.database.Task.create({
    companyId: technician.companyId,
    technicianId: technician.id,
    customerName: 'Πελάτης',
    dueAt: DUE_AT,
    ...values,
  });
const fetchTasks = async (code) => (await server.call(code, `/companies/${code.companyId}/tasks`)).json();
const fetchTaskIds = async (code) => (await fetchTasks(code)).map(({ id }) => id);
const markDone = (code, taskId, headers) => server.call(code, `/tasks/${taskId}/done`, { method: 'POST', headers });
const addColleague = async ({ companyId }) =>
  (await server.services.technicians.add(companyId, { fullName: 'Μαρία' })).technician;

test('a task has exactly the documented fields', async () => {
  const { technician, code } = await server.addCompany();
  const values = {
    customerName: 'Πίεση <2 bar & "R32"',
    address: 'Οδός 1',
    vatNumber: '099900015',
    phone: '210 000 0000',
    workType: 'maintenance',
    caseId: randomUUID(),
    notes: 'Πρώτη γραμμή\nΔεύτερη',
  };
  const { id } = await createTask(technician, values);

  assert.deepEqual(await fetchTasks(code), [{ id, ...values, dueAt: DUE_AT, status: 'open' }]);
});

test('unset optional fields are null', async () => {
  const { technician, code } = await server.addCompany();
  await createTask(technician);

  const [{ vatNumber, phone, workType, caseId }] = await fetchTasks(code);

  assert.deepEqual([vatNumber, phone, workType, caseId], [null, null, null, null]);
});

test('the list includes unassigned tasks and excludes a colleague’s', async () => {
  const { technician, code } = await server.addCompany();
  const unassigned = await createTask(technician, { technicianId: null });
  await createTask(await addColleague(technician));

  assert.deepEqual(await fetchTaskIds(code), [unassigned.id]);
});

test('the list excludes another company’s unassigned tasks', async () => {
  const { code } = await server.addCompany();
  await createTask((await server.addCompany()).technician, { technicianId: null });

  assert.deepEqual(await fetchTaskIds(code), []);
});

test('the list excludes cancelled tasks', async () => {
  const { technician, code } = await server.addCompany();
  await createTask(technician, { status: 'cancelled' });

  assert.deepEqual(await fetchTaskIds(code), []);
});

test('the list includes done tasks for 7 days', async () => {
  const { technician, code } = await server.addCompany();
  const recent = await createTask(technician, { status: 'done', doneAt: subDays(new Date(), 6) });
  await createTask(technician, { status: 'done', doneAt: subDays(new Date(), 8) });

  assert.deepEqual(await fetchTaskIds(code), [recent.id]);
});

test('fetching sets fetchedAt on the returned tasks only', async () => {
  const { technician, code } = await server.addCompany();
  const ownTask = await createTask(technician);
  const colleagueTask = await createTask(await addColleague(technician));

  await fetchTasks(code);

  assert.notEqual((await ownTask.reload()).fetchedAt, null);
  assert.equal((await colleagueTask.reload()).fetchedAt, null);
});

test('marking a task done gets 204 and changes its status', async () => {
  const { technician, code } = await server.addCompany();
  const task = await createTask(technician);

  assert.equal((await markDone(code, task.id)).status, 204);
  assert.equal((await fetchTasks(code))[0].status, 'done');
});

test('marking a task done again gets 204 and keeps doneAt', async () => {
  const { technician, code } = await server.addCompany();
  const doneAt = subDays(new Date(), 1);
  const task = await createTask(technician, { status: 'done', doneAt });

  assert.equal((await markDone(code, task.id)).status, 204);
  assert.deepEqual((await task.reload()).doneAt, doneAt);
});

test('a task that was reassigned can still be marked done', async () => {
  const { technician, code } = await server.addCompany();
  const task = await createTask(await addColleague(technician));

  assert.equal((await markDone(code, task.id)).status, 204);
  assert.equal((await task.reload()).status, 'done');
});

for (const contentType of ['application/json', 'application/x-www-form-urlencoded']) {
  test(`an empty body labelled ${contentType} is accepted`, async () => {
    const { technician, code } = await server.addCompany();
    const task = await createTask(technician);

    assert.equal((await markDone(code, task.id, { 'content-type': contentType })).status, 204);
  });
}

test('an unknown or malformed task id gets 404', async () => {
  const { code } = await server.addCompany();

  for (const taskId of [randomUUID(), 'not-a-uuid', '%00']) {
    const response = await markDone(code, taskId);
    assert.deepEqual([response.status, (await response.json()).code], [404, 'notFound'], taskId);
  }
});

test('another company’s task gets 404 and stays open', async () => {
  const { code } = await server.addCompany();
  const task = await createTask((await server.addCompany()).technician);

  assert.equal((await markDone(code, task.id)).status, 404);
  assert.equal((await task.reload()).status, 'open');
});
