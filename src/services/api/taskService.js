import { companyPath } from './client.js';
import { receiptSchema, tasksSchema } from './replySchemas.js';

export const createTaskService = (client) => ({
  list: (link, { signal } = {}) => client.json({ url: companyPath(link, 'tasks'), link, signal }, tasksSchema),

  async markDone(link, taskId, { signal } = {}) {
    const url = `/tasks/${encodeURIComponent(taskId)}/done`;
    // Without this, axios labels the missing body as a form.
    await client.json({ method: 'post', url, headers: { 'Content-Type': false }, link, signal }, receiptSchema);
  },
});
