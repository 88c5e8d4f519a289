export const up = ({ run }) =>
  run(`
    CREATE TABLE companies (
      id uuid PRIMARY KEY,
      name text NOT NULL,
      vat_number text NOT NULL DEFAULT '',
      address text NOT NULL DEFAULT '',
      phone text NOT NULL DEFAULT '',
      email text NOT NULL DEFAULT '',
      time_zone text NOT NULL DEFAULT 'Europe/Athens',
      logo bytea,
      has_logo boolean GENERATED ALWAYS AS (logo IS NOT NULL) STORED,
      office_key_hash text NOT NULL UNIQUE,
      created_at timestamptz NOT NULL DEFAULT now()
    );

    CREATE TABLE technicians (
      id uuid PRIMARY KEY,
      company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
      ordinal integer NOT NULL,
      full_name text NOT NULL,
      token_hash text UNIQUE,
      prefix text,
      code_issued_at timestamptz,
      last_contact_at timestamptz,
      removed_at timestamptz,
      UNIQUE (company_id, ordinal),
      UNIQUE (company_id, id)
    );

    CREATE TABLE series (
      company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
      prefix text NOT NULL CHECK (prefix !~ '[0-9]$'),
      technician_id uuid NOT NULL REFERENCES technicians ON DELETE CASCADE,
      code_prefix text NOT NULL,
      installation_id text,
      PRIMARY KEY (company_id, prefix),
      UNIQUE (technician_id, code_prefix, installation_id)
    );
  `);
