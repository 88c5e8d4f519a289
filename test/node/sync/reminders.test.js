import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from 'date-fns/addMinutes';
import i18n from '../../../i18n.js';
import { MINUTE_MS, startLinkedPhone } from '../../support/linkedPhone.js';

const NOON = new Date(2027, 2, 1, 12);

/** Trigger times of the scheduled reminders, in minutes after NOON. */
const getScheduledMinutes = ({ device }) =>
  [...device.reminders.scheduled.values()].map(({ at }) => (at - NOON) / MINUTE_MS);
const getImmediateCount = ({ device }) => device.reminders.shownAtOnce.length;

/** A phone at NOON that has fetched one task for each entry of `dueMinutes`. */
async function startPhoneWithTasks(t, dueMinutes, { permission = 'granted' } = {}) {
  const fixture = await startLinkedPhone(t);
  fixture.phone.device.clock = NOON;
  fixture.phone.device.reminders.answer = permission;
  const tasks = dueMinutes.map((dueInMinutes) => fixture.addTask({ dueInMinutes, address: 'Οδός Δοκιμής 3' }));
  await fixture.phone.pullToRefresh();
  return { ...fixture, task: tasks[0] };
}

test('a reminder is scheduled 60 minutes ahead with the customer, time and address', async (t) => {
  const { phone, companyId, task } = await startPhoneWithTasks(t, [120]);
  const [{ id, ...reminder }] = phone.device.reminders.scheduled.values();
  assert.deepEqual(reminder, {
    title: 'Φούρνος Δοκιμής',
    body: 'Due 01/03/2027 14:00 · Οδός Δοκιμής 3',
    at: addMinutes(NOON, 60),
    data: { companyId, taskId: task.id },
  });
});

test('moving a task moves its reminder', async (t) => {
  const { phone, task } = await startPhoneWithTasks(t, [120]);
  task.dueAt = addMinutes(NOON, 300).toISOString();
  await phone.pullToRefresh();
  assert.deepEqual(getScheduledMinutes(phone), [240]);
});

/** A phone with a presented notification for a task that has since become overdue. `cancel` is a spy. */
async function presentOverdueReminder(t) {
  const fixture = await startPhoneWithTasks(t, [30]);
  const cancel = t.mock.method(fixture.phone.device.reminders, 'cancel');
  fixture.phone.device.clock = addMinutes(NOON, 60);
  await fixture.phone.pullToRefresh();
  return { ...fixture, cancel };
}

const CLOSING_EVENTS = {
  cancelled: ({ office, task }) => office.cancelTask(task),
  reassigned: ({ office, task }) => Object.assign(task, { technicianId: office.addTechnician('Άλλος').id }),
  'completed by a colleague': ({ task }) => Object.assign(task, { status: 'done' }),
  'completed offline': ({ phone, companyId, task }) =>
    phone.setConnected(false).then(() => phone.finalizeTask(companyId, task.id)),
  'removed with its company': ({ phone, companyId }) => phone.companies.remove(companyId),
};
for (const [eventName, closeTask] of Object.entries(CLOSING_EVENTS)) {
  test(`a task that is ${eventName} loses its reminder`, async (t) => {
    const fixture = await startPhoneWithTasks(t, [120]);
    await closeTask(fixture);
    await fixture.phone.pullToRefresh();
    assert.deepEqual(getScheduledMinutes(fixture.phone), []);
  });

  test(`an overdue task that is ${eventName} has its presented notification dismissed`, async (t) => {
    const fixture = await presentOverdueReminder(t);
    await closeTask(fixture);
    await fixture.phone.pullToRefresh();
    assert.deepEqual(fixture.cancel.mock.calls[0].arguments, [`${fixture.companyId}/${fixture.task.id}`]);
  });
}

test('an overdue task that is still open keeps its presented notification', async (t) => {
  const { cancel } = await presentOverdueReminder(t);
  assert.equal(cancel.mock.callCount(), 0);
});

test('finalizing an overdue task dismisses its notification without a refresh', async (t) => {
  const { phone, companyId, task, cancel } = await presentOverdueReminder(t);
  await phone.finalizeTask(companyId, task.id);
  assert.equal(cancel.mock.callCount(), 1);
});

test('a new lead time reschedules every reminder', async (t) => {
  const { phone } = await startPhoneWithTasks(t, [90, 300]);
  await phone.waitForIdle(phone.settings.update({ leadMinutes: 15 }));
  assert.deepEqual(getScheduledMinutes(phone), [75, 285]);
});

test('a lead time longer than the time left replaces the scheduled reminder with an immediate one', async (t) => {
  const { phone } = await startPhoneWithTasks(t, [90]);
  await phone.waitForIdle(phone.settings.update({ leadMinutes: 120 }));
  assert.deepEqual(getScheduledMinutes(phone), []);
  assert.equal(getImmediateCount(phone), 1);
});

test('a task that arrives inside its lead time reminds immediately and only once', async (t) => {
  const { phone } = await startPhoneWithTasks(t, [30]);
  await phone.pullToRefresh();
  await phone.restart();
  assert.equal(getImmediateCount(phone), 1);
});

test('an overdue task has no reminder', async (t) => {
  const { phone } = await startPhoneWithTasks(t, [-1]);
  assert.deepEqual(getScheduledMinutes(phone), []);
  assert.equal(getImmediateCount(phone), 0);
});

/** A phone restarted ten minutes after its task's reminder fired. */
async function restartAfterReminder(t) {
  const { phone, task } = await startPhoneWithTasks(t, [120]);
  phone.device.clock = addMinutes(NOON, 70);
  phone.device.reminders.scheduled.clear();
  return { phone: await phone.restart(), task };
}

test('a reminder that has fired is not repeated', async (t) => {
  const { phone } = await restartAfterReminder(t);
  assert.equal(getImmediateCount(phone), 0);
});

test('a task that moves after its reminder fired reminds again', async (t) => {
  const { phone, task } = await restartAfterReminder(t);
  task.dueAt = addMinutes(NOON, 90).toISOString();
  await phone.pullToRefresh();
  assert.equal(getImmediateCount(phone), 1);
});

// Due 200, 300, … 7100 minutes after NOON, listed latest first.
const SEVENTY_DUE_MINUTES = Array.from({ length: 70 }, (_, index) => 7100 - index * 100);

test('only the nearest 60 reminders are scheduled', async (t) => {
  const { phone } = await startPhoneWithTasks(t, SEVENTY_DUE_MINUTES);
  assert.equal(getScheduledMinutes(phone).length, 60);
  assert.equal(Math.max(...getScheduledMinutes(phone)), 6100 - 60);
});

test('later reminders are scheduled once earlier tasks are past', async (t) => {
  const { phone } = await startPhoneWithTasks(t, SEVENTY_DUE_MINUTES);
  phone.device.clock = addMinutes(NOON, 1110);
  await phone.pullToRefresh();
  assert.equal(Math.max(...getScheduledMinutes(phone)), 7100 - 60);
});

test('with the permission denied, tasks are stored without reminders', async (t) => {
  const { phone, companyId } = await startPhoneWithTasks(t, [120], { permission: 'denied' });
  assert.deepEqual(await phone.getTaskStatuses(companyId), ['open']);
  assert.deepEqual(getScheduledMinutes(phone), []);
  assert.equal(await phone.sync.reminderState(), 'denied');
});

test('a permission granted in the system settings takes effect on return to the foreground', async (t) => {
  const { phone } = await startPhoneWithTasks(t, [30, 120], { permission: 'denied' });
  phone.device.reminders.answer = 'granted';
  await phone.waitForIdle(phone.device.appState.set('active'));
  assert.deepEqual(getScheduledMinutes(phone), [60]);
  assert.equal(getImmediateCount(phone), 1);
});

/** A phone whose system rejected the reminder for a task due in 120 minutes. */
async function startPhoneWithSchedulingError(t) {
  const { phone, addTask } = await startPhoneWithTasks(t, []);
  const schedule = t.mock.method(phone.device.reminders, 'schedule', () => Promise.reject(new Error('Rejected')));
  addTask({ dueInMinutes: 120 });
  await phone.pullToRefresh();
  schedule.mock.restore();
  return phone;
}

test('a scheduling error sets the reminder state to failed', async (t) => {
  const phone = await startPhoneWithSchedulingError(t);
  assert.equal(await phone.sync.reminderState(), 'failed');
});

test('Retry schedules a reminder that the system rejected', async (t) => {
  const phone = await startPhoneWithSchedulingError(t);
  await phone.sync.allowReminders('Task reminders');
  assert.deepEqual(getScheduledMinutes(phone), [60]);
  assert.equal(await phone.sync.reminderState(), 'granted');
});

test('an autosave does not reschedule reminders', async (t) => {
  const { phone, companyId } = await startPhoneWithTasks(t, [120]);
  const schedule = t.mock.method(phone.device.reminders, 'schedule');
  await phone.waitForIdle(phone.fillIn(await phone.drafts.start({ companyId })));
  assert.equal(schedule.mock.callCount(), 0);
});

test('changing the language rewrites the reminders', async (t) => {
  const { phone } = await startPhoneWithTasks(t, [120]);
  t.after(() => i18n.changeLanguage('en'));
  await phone.waitForIdle(i18n.changeLanguage('el'));
  const [{ body }] = phone.device.reminders.scheduled.values();
  assert.match(body, /^Ραντεβού/);
});
