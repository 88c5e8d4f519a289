import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getText } from '../../support/officeClient.js';
import { startServer } from '../../support/server.js';
import { createTestOffice, getFieldError, getFieldValue, getFormAction, TASK_FORM } from '../../support/testOffice.js';

const server = await startServer();
after(server.stop);

const DUE_TIMES = [
  ['Europe/Athens', '2030-01-15', '9.30', '2030-01-15T07:30:00Z'],
  ['Europe/Athens', '2030-07-15', '930', '2030-07-15T06:30:00Z'],
  ['Europe/Athens', '2027-10-31', '03:30', '2027-10-31T00:30:00Z'],
  ['America/New_York', '2030-07-15', '23:00', '2030-07-16T03:00:00Z'],
];
for (const [timeZone, dueDay, dueTime, expectedInstant] of DUE_TIMES) {
  test(`${dueDay} ${dueTime} in ${timeZone} is due at ${expectedInstant}`, async () => {
    const office = await createTestOffice(server, { timeZone });
    await office.postForm('/office/tasks/new', { ...TASK_FORM, dueDay, dueTime });
    const [{ dueAt }] = await office.fetchPhoneTasks();
    assert.deepEqual(new Date(dueAt), new Date(expectedInstant));
  });
}

const INVALID_FORMS = [
  [{ customerName: '' }, 'customerName', /Enter the customer’s name/],
  [{ dueDay: '2027-02-30' }, 'dueDay', /Choose a date/],
  [{ dueTime: '25:00' }, 'dueTime', /like 9:30/],
  [{ dueDay: '2027-03-28', dueTime: '03:30' }, 'dueTime', /clocks skip/],
  [{ vatNumber: '123' }, 'vatNumber', /9 digits/],
  [{ workType: 'other' }, 'workType', /Choose a work type/],
];
for (const [values, field, expectedError] of INVALID_FORMS) {
  test(`${JSON.stringify(values)} returns the filled-in form with an error on ${field}`, async () => {
    const office = await createTestOffice(server);
    const page = await office.postForm('/office/tasks/new', { ...TASK_FORM, notes: 'Πίεση <2 bar', ...values });
    assert.match(getFieldError(page, field), expectedError);
    assert.equal(page.html.querySelector('#notes').textContent, 'Πίεση <2 bar');
    assert.deepEqual(await office.fetchPhoneTasks(), []);
  });
}

test('an edit resets the fetched status', async () => {
  const office = await createTestOffice(server);
  const { id } = await office.createTask();
  await office.fetchPhoneTasks();
  assert.match((await office.getPage('/office/tasks')).text, /Reached the phone/);
  assert.match((await office.postForm(`/office/tasks/${id}`, { ...TASK_FORM, dueTime: '11' })).text, /Not fetched yet/);
});

test('reassigning moves a task to the other phone', async () => {
  const office = await createTestOffice(server);
  const colleague = await office.addTechnician('Μαρία');
  const { id } = await office.createTask({ technicianId: office.technician.id });
  await office.postForm(`/office/tasks/${id}`, { ...TASK_FORM, technicianId: colleague.technician.id });
  assert.equal((await office.fetchPhoneTasks()).length, 0);
  assert.equal((await office.fetchPhoneTasks(colleague.code)).length, 1);
});

test('cancelling removes a task from the phone until it is undone', async () => {
  const office = await createTestOffice(server);
  const { id } = await office.createTask();
  const page = await office.postForm(`/office/tasks/${id}/cancel`);
  assert.equal((await office.fetchPhoneTasks()).length, 0);
  await office.postForm(getFormAction(page, `/office/tasks/${id}`));
  assert.equal((await office.fetchPhoneTasks()).length, 1);
});

test('editing a task that a phone has completed offers the values as a new task', async () => {
  const office = await createTestOffice(server);
  const task = await office.createTask();
  await server.call(office.code, `/tasks/${task.id}/done`, { method: 'POST' });

  const page = await office.postForm(`/office/tasks/${task.id}`, { ...TASK_FORM, address: 'Ερμού 1' });

  assert.equal(getFormAction(page, '/office/tasks/'), '/office/tasks/new');
  assert.equal(getFieldValue(page, 'address'), 'Ερμού 1');
  assert.equal((await task.reload()).status, 'done');
});

test('pagination lists tasks with equal due times exactly once', async () => {
  const office = await createTestOffice(server);
  const names = Array.from({ length: 60 }, (_, index) => `Customer ${index}`);
  const dueAt = new Date('2030-01-01');
  await server.database.Task.bulkCreate(
    names.map((customerName) => ({ companyId: office.company.id, customerName, dueAt })),
  );

  const firstPage = await office.getPage('/office/tasks');
  const secondPage = await office.getPage(firstPage.html.querySelector('[rel=next]').getAttribute('href'));

  const listedNames = [firstPage, secondPage].flatMap(({ html }) => html.querySelectorAll('tbody a').map(getText));
  assert.deepEqual(listedNames.sort(), names.sort());
});
