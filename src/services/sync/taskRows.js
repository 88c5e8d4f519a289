const FIELDS = ['customerName', 'address', 'vatNumber', 'phone', 'workType', 'caseId', 'dueAt', 'notes', 'status'];
const DONE = `SELECT id FROM assigned_tasks WHERE companyId = ?1 AND status = 'done'`;
const OWED = 'SELECT taskId FROM owed_completions WHERE companyId = ?1';

const idsOf = (rows) => new Set(rows.map(({ id }) => id));

/** The finished tasks that the office knows of. */
export const reportedTaskIds = async (tx, companyId) => idsOf(await tx.all(`${DONE} EXCEPT ${OWED}`, [companyId]));

/**
 * Replaces a company's tasks with `tasks` from the server. Only tasks in `reportedIds`, which is read before the request,
 * can be reopened: for any other done task, the response may predate the completion.
 */
export async function storeTasks(tx, companyId, tasks, reportedIds) {
  const finishedIds = idsOf(await tx.all(`${DONE} UNION ${OWED}`, [companyId]));
  const rows = tasks.map((task) => ({
    ...task,
    // In UTC, so that SQLite can order and compare it as text.
    dueAt: new Date(task.dueAt).toISOString(),
    status: finishedIds.has(task.id) && !reportedIds.has(task.id) ? 'done' : task.status,
  }));
  const params = [companyId, JSON.stringify(rows)];
  await tx.run(
    `DELETE FROM assigned_tasks WHERE companyId = ? AND id NOT IN (SELECT value ->> 'id' FROM json_each(?))`,
    params,
  );
  // A done task is only updated, never inserted: it may have been deleted with an erased customer.
  await tx.run(
    `INSERT INTO assigned_tasks (companyId, id, ${FIELDS})
     SELECT ?1, value ->> 'id', ${FIELDS.map((field) => `value ->> '${field}'`)} FROM json_each(?2)
     WHERE value ->> 'status' = 'open' OR value ->> 'id' IN (SELECT id FROM assigned_tasks WHERE companyId = ?1)
     ON CONFLICT DO UPDATE SET ${FIELDS.map((field) => `${field} = excluded.${field}`)}`,
    params,
  );
}

/** A company's tasks, the earliest first. */
export const listTasks = (tx, companyId) =>
  tx.all(
    `SELECT id, ${FIELDS}, EXISTS (
       SELECT 1 FROM reports WHERE companyId = task.companyId AND taskId = task.id AND reports.status = 'draft') AS hasDraft
     FROM assigned_tasks AS task WHERE companyId = ? ORDER BY dueAt, id`,
    [companyId],
  );

export async function openTaskCounts(tx) {
  const rows = await tx.all(
    `SELECT companyId, count(*) AS count FROM assigned_tasks WHERE status = 'open' GROUP BY companyId`,
  );
  return Object.fromEntries(rows.map(({ companyId, count }) => [companyId, count]));
}
