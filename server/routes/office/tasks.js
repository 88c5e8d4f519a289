import { formatClock, formatDayAndClock } from '@fieldslip/rules';
import { taskFields } from '../../forms/taskForm.js';
import { getCustomerFields, getDefaultDueTime } from '../../services/office/tasks.js';
import { timestampIn } from '../../services/zonedTimes.js';
import { loadReport, loadTechnicians, RECOVERABLE, requireFound } from './requestHelpers.js';
import {
  cursorProperties,
  FOLLOW_UP_SCHEMA,
  ID_PARAM,
  NO_INPUT,
  objectSchema,
  optionalEnum,
  stringProperties,
  UUID,
} from './schemas.js';

const LIST_URL = '/office/tasks';
const NOT_OPEN_FLASH = { key: 'tasks.noLongerOpen', tone: 'warning' };
const EDIT_CONFLICT_FLASH = { key: 'tasks.editConflict', tone: 'warning' };

const body = objectSchema(stringProperties(...Object.keys(taskFields), 'technicianId', 'dueDay', 'dueTime'));
const querystring = objectSchema({
  status: { enum: ['open', 'done', 'cancelled'], default: 'open' },
  technician: { anyOf: [optionalEnum(['anyone']), UUID] },
  ...cursorProperties('^\\d{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'),
});

function toFormValues(task, timeZone) {
  const localDueAt = timestampIn(task.dueAt ?? getDefaultDueTime(timeZone), timeZone);
  return { ...task, dueDay: localDueAt.slice(0, 10), dueTime: formatClock(localDueAt) };
}

const buildCreatedFlash = (task, timeZone) => ({
  key: 'tasks.created',
  values: { name: task.customerName, due: formatDayAndClock(timestampIn(task.dueAt, timeZone)) },
  link: { key: 'tasks.edit', url: `${LIST_URL}/${task.id}` },
});

/** The task was closed while it was being edited. The form for a new task preserves the submitted `values`. */
async function renderEditConflict(reply, values) {
  const technicianData = await loadTechnicians(reply.request);
  return reply.code(409).renderPage('tasks/form', { ...technicianData, values, flash: EDIT_CONFLICT_FLASH });
}

export default async function taskRoutes(app) {
  const { tasks } = app.services;
  const loadTask = async ({ company, params }) => requireFound(await tasks.getTask(company.id, params.id));

  app.get('/tasks', { schema: { querystring } }, async (request, reply) => {
    const { after, before, ...filter } = request.query;
    const page = await tasks.getPage(request.company.id, filter, { after, before });
    return reply.renderPage('tasks/list', { ...(await loadTechnicians(request)), filter, page });
  });

  app.get('/tasks/new', { schema: NO_INPUT }, async (request, reply) => {
    const values = toFormValues({}, request.company.timeZone);
    return reply.renderPage('tasks/form', { ...(await loadTechnicians(request)), values });
  });

  app.get('/reports/:id/new-task', { schema: ID_PARAM }, async (request, reply) => {
    const { document } = await loadReport(request);
    const values = toFormValues(getCustomerFields(document), request.company.timeZone);
    return reply.renderPage('tasks/form', { ...(await loadTechnicians(request)), values });
  });

  app.post('/reports/:id/follow-up', { schema: FOLLOW_UP_SCHEMA }, async (request, reply) => {
    const task = await tasks.createFollowUp(request.company, await loadReport(request));
    return reply.redirectTo(request.query.returnTo, buildCreatedFlash(task, request.company.timeZone));
  });

  app.post('/tasks/new', { schema: { body }, config: RECOVERABLE }, async (request, reply) =>
    reply.handleForm('tasks/form', await loadTechnicians(request), async () => {
      const task = await tasks.createTask(request.company, request.body);
      return reply.redirectTo(LIST_URL, buildCreatedFlash(task, request.company.timeZone));
    }),
  );

  app.get('/tasks/:id', { schema: ID_PARAM }, async (request, reply) => {
    const task = await loadTask(request);
    if (task.status !== 'open' && request.recoveredValues) return renderEditConflict(reply, request.recoveredValues);
    const view = task.status === 'open' ? 'tasks/form' : 'tasks/closed';
    const values = toFormValues(task, request.company.timeZone);
    return reply.renderPage(view, { ...(await loadTechnicians(request)), task, values });
  });

  app.post('/tasks/:id', { schema: { ...ID_PARAM, body }, config: RECOVERABLE }, async (request, reply) => {
    const task = await loadTask(request);
    const technicianData = await loadTechnicians(request);
    return reply.handleForm('tasks/form', { ...technicianData, task }, async () => {
      const isUpdated = await tasks.updateTask(request.company, task.id, request.body);
      if (isUpdated) return reply.redirectTo(LIST_URL, { key: 'tasks.saved' });
      return renderEditConflict(reply, request.body);
    });
  });

  app.post('/tasks/:id/cancel', { schema: ID_PARAM }, async (request, reply) => {
    const task = await loadTask(request);
    if (!(await tasks.cancelTask(task))) return reply.redirectTo(LIST_URL, NOT_OPEN_FLASH);
    const undoUrl = `${LIST_URL}/${task.id}/reopen`;
    return reply.redirectTo(LIST_URL, { key: 'tasks.cancelled', values: { name: task.customerName }, undoUrl });
  });

  app.post('/tasks/:id/reopen', { schema: ID_PARAM }, async (request, reply) => {
    const task = await loadTask(request);
    if (!(await tasks.reopenTask(task))) return reply.redirectTo(`${LIST_URL}/${task.id}`);
    return reply.redirectTo(LIST_URL, { key: 'tasks.reopened' });
  });
}
