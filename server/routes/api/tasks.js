import { WORK_TYPES } from '@fieldslip/rules';
import { notFound } from '../../Refusal.js';
import { perTechnician } from './rates.js';
import { companyParams, objectOf, refusal, text, textOrNull, withToken } from './schemas.js';

const listSchema = withToken({
  summary: "This technician's tasks and those for anyone",
  params: companyParams,
  response: {
    200: {
      description: 'All open ones, and those done in the last 7 days',
      type: 'array',
      items: objectOf({
        id: text,
        customerName: text,
        address: text,
        vatNumber: textOrNull,
        phone: textOrNull,
        workType: { ...textOrNull, enum: [...WORK_TYPES, null] },
        caseId: textOrNull,
        dueAt: { ...text, format: 'date-time' },
        notes: text,
        status: { ...text, enum: ['open', 'done'] },
      }),
    },
  },
});

const doneSchema = withToken({
  summary: 'Mark a task done',
  params: objectOf({ taskId: text }),
  response: {
    204: { description: 'Done, also when repeated or since reassigned', type: 'null' },
    404: refusal('The company has no such task'),
  },
});

export default async function tasks(app) {
  const { phoneTasks } = app.services;
  const config = { rateLimit: perTechnician(app.config.limits.rates.phoneRequests) };

  app.get('/companies/:companyId/tasks', { schema: listSchema, config }, ({ technician }) =>
    phoneTasks.fetch(technician),
  );

  app.post('/tasks/:taskId/done', { schema: doneSchema, config }, async ({ technician, params }, reply) => {
    if (!(await phoneTasks.finish(technician.companyId, params.taskId))) throw notFound('There is no such task.');
    return reply.code(204).send();
  });
}
