import { recordRefusal, refusalOf } from './refusals.js';

// A task's id counts only within its company.
const SENDABLE = `SELECT companyId || '/' || taskId AS queueId, companyId, taskId, portalToken
  FROM owed_completions AS owed JOIN companies ON companies.id = companyId
  WHERE portalToken IS NOT NULL AND removedAt IS NULL AND NOT EXISTS (
    SELECT 1 FROM delivery_failures WHERE companyId = owed.companyId AND kind = 'task' AND itemId = taskId)`;

/** Finished tasks that the office has not heard of. They go whether uploads are on or off. */
export const completions = ({ backend, database }) => ({
  name: 'completions',
  owed: async () => (await database.all(SENDABLE)).map(({ queueId }) => queueId),

  async attempt(queueId, signal) {
    const owed = await database.first(`${SENDABLE} AND queueId = ?`, [queueId]);
    if (!owed) return;
    const { companyId, taskId } = owed;
    const refusal = await refusalOf(backend.tasks.markDone(owed, taskId, { signal }));
    if (refusal && refusal.kind !== 'notFound') {
      await recordRefusal(database, owed, { kind: 'task', itemId: taskId }, refusal);
    } else {
      await database.run('DELETE FROM owed_completions WHERE companyId = ? AND taskId = ?', [companyId, taskId]);
    }
  },
});
