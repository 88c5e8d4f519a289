export const up = ({ run }) =>
  run(`
    CREATE TABLE server_secrets (
      name text PRIMARY KEY,
      value text NOT NULL
    );

    CREATE TABLE sessions (
      id_hash text PRIMARY KEY,
      company_id uuid REFERENCES companies ON DELETE CASCADE,
      data jsonb NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE INDEX sessions_by_company ON sessions (company_id);
    CREATE INDEX sessions_by_expiry ON sessions (expires_at);
  `);
