export const up = ({ run }) =>
  run(`
    CREATE TABLE tasks (
      id uuid PRIMARY KEY,
      company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
      technician_id uuid,
      customer_name text NOT NULL,
      address text NOT NULL DEFAULT '',
      vat_number text,
      phone text,
      work_type text,
      case_id text,
      due_at timestamptz NOT NULL,
      notes text NOT NULL DEFAULT '',
      status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'done', 'cancelled')),
      import_key text,
      created_at timestamptz NOT NULL DEFAULT now(),
      fetched_at timestamptz,
      done_at timestamptz,
      UNIQUE (company_id, import_key),
      FOREIGN KEY (company_id, technician_id) REFERENCES technicians (company_id, id) DEFERRABLE INITIALLY DEFERRED
    );

    CREATE INDEX tasks_open_for_phones ON tasks (company_id, technician_id) WHERE status = 'open';
    CREATE INDEX tasks_done_for_phones ON tasks (company_id, done_at) WHERE status = 'done';
  `);
