import { subMinutes } from 'date-fns/subMinutes';
import i18n from '../../../i18n.js';
import { localDayAndClock } from '../../helpers/taskTimes.js';
import { coalesce } from './coalesce.js';

// iOS holds 64.
const MOST_SCHEDULED = 60;

const UPCOMING = `SELECT companyId || '/' || id AS reminderId, companyId, id, customerName, address, dueAt, reminderAt, reminderDueAt
  FROM assigned_tasks WHERE status = 'open' AND dueAt > ? ORDER BY dueAt, id LIMIT ${MOST_SCHEDULED}`;
const OPEN_TASKS = `SELECT companyId || '/' || id AS reminderId FROM assigned_tasks WHERE status = 'open'`;

function reminderOf({ reminderId, companyId, id, customerName, address, dueAt }) {
  const due = i18n.t('sync.reminders.due', { time: localDayAndClock(dueAt) });
  const body = [due, address].filter(Boolean).join(' · ');
  return { id: reminderId, title: customerName, body, data: { companyId, taskId: id } };
}

const wasReminded = (task, now) => task.reminderDueAt === task.dueAt && new Date(task.reminderAt) <= now;

/** Keeps the phone's scheduled notifications equal to what the open tasks and the lead time call for. */
export function createReminders({ database, device, settings }) {
  const { reminders } = device;
  let lastPlan = null;
  let renewals = 0;
  let hasFailed = false;

  async function cancelReminder(reminderId) {
    await reminders.cancel(reminderId);
    await database.run(
      'UPDATE assigned_tasks SET reminderId = NULL, reminderAt = NULL, reminderDueAt = NULL WHERE reminderId = ?',
      [reminderId],
    );
  }

  async function remind(task, leadMinutes) {
    const [at, now] = [subMinutes(task.dueAt, leadMinutes), device.now()];
    if (at <= now && wasReminded(task, now)) return;
    await reminders.cancel(task.reminderId);
    await reminders.schedule({ ...reminderOf(task), at: at > now ? at : null });
    if (task.reminderAt === at.toISOString() && task.reminderDueAt === task.dueAt) return;
    await database.run(
      'UPDATE assigned_tasks SET reminderId = ?, reminderAt = ?, reminderDueAt = ? WHERE companyId = ? AND id = ?',
      [task.reminderId, at.toISOString(), task.dueAt, task.companyId, task.id],
    );
  }

  async function apply(tasks, leadMinutes) {
    const expectedIds = new Set(tasks.map(({ reminderId }) => reminderId));
    for (const id of await reminders.scheduledIds()) if (!expectedIds.has(id)) await cancelReminder(id);
    for (const task of tasks) await remind(task, leadMinutes);
  }

  // A presented notification shows the customer's name and address, so it must not outlast its open task.
  async function dismissStaleReminders(openIds) {
    for (const id of await reminders.presentedIds()) if (!openIds.includes(id)) await cancelReminder(id);
  }

  const update = coalesce(async () => {
    const tasks = await database.all(UPCOMING, [device.now().toISOString()]);
    const openIds = (await database.all(OPEN_TASKS)).map(({ reminderId }) => reminderId);
    const { leadMinutes } = settings.get();
    // This runs after every database write, so the native calls are skipped while their inputs are unchanged.
    const taskContents = tasks.map(({ reminderAt, reminderDueAt, ...task }) => task);
    const plan = JSON.stringify([taskContents, openIds, leadMinutes, i18n.language, renewals]);
    if (plan === lastPlan) return;
    lastPlan = plan;
    try {
      await apply(tasks.length > 0 && (await reminders.permission()) === 'granted' ? tasks : [], leadMinutes);
      await dismissStaleReminders(openIds);
      hasFailed = false;
    } catch {
      hasFailed = true;
    }
  });

  return {
    update,

    /** Schedules everything again, since a permission may have changed while the app was away. */
    renew() {
      renewals += 1;
      return update();
    },

    /** The permission, or 'failed' when the system would not take a reminder. */
    async state() {
      await update();
      return hasFailed ? 'failed' : reminders.permission();
    },
  };
}
