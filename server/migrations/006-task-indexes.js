export const up = ({ run }) =>
  run(`
    CREATE INDEX tasks_by_due_time ON tasks (company_id, status, due_at, id);
    CREATE INDEX tasks_by_case ON tasks (company_id, case_id) WHERE case_id IS NOT NULL;
  `);
