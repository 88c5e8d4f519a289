export const up = ({ run }) =>
  run(`
    -- json, not jsonb: the document stays the very text that the phone sent.
    CREATE TABLE reports (
      company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
      id uuid NOT NULL,
      technician_id uuid NOT NULL,
      document json NOT NULL,
      file_key uuid NOT NULL UNIQUE,
      photo_count smallint NOT NULL DEFAULT 0,
      bytes integer NOT NULL,
      received_at timestamptz NOT NULL DEFAULT now(),
      PRIMARY KEY (company_id, id)
    );

    CREATE TABLE erased_reports (
      company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
      id uuid NOT NULL,
      prefix text NOT NULL,
      sequence integer NOT NULL,
      visit_id uuid NOT NULL,
      revision integer NOT NULL,
      erased_at timestamptz NOT NULL DEFAULT now(),
      PRIMARY KEY (company_id, id)
    );

    CREATE INDEX erased_reports_by_visit ON erased_reports (company_id, visit_id);

    -- A company's storage is the sum of its slots. With one row, its uploads would commit one at a time.
    CREATE TABLE storage_counters (
      company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
      slot smallint NOT NULL,
      bytes bigint NOT NULL,
      PRIMARY KEY (company_id, slot)
    );

    CREATE TABLE discarded_files (
      file_key uuid PRIMARY KEY,
      photo_count smallint NOT NULL
    );

    CREATE FUNCTION admit_reports() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      -- Checked after the insert, which may have waited for the very erasure that it must respect.
      IF EXISTS (SELECT FROM added JOIN erased_reports USING (company_id, id)) THEN
        RAISE 'This report was erased' USING ERRCODE = 'FS001';
      END IF;
      INSERT INTO storage_counters AS counter
        SELECT company_id, pg_backend_pid() % 32, sum(bytes) FROM added GROUP BY company_id ORDER BY company_id
        ON CONFLICT (company_id, slot) DO UPDATE SET bytes = counter.bytes + excluded.bytes;
      RETURN NULL;
    END $$;

    CREATE FUNCTION release_reports() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO discarded_files SELECT file_key, photo_count FROM removed;
      INSERT INTO storage_counters AS counter
        SELECT company_id, -1, -sum(bytes) FROM removed JOIN companies ON companies.id = company_id GROUP BY company_id
        ON CONFLICT (company_id, slot) DO UPDATE SET bytes = counter.bytes + excluded.bytes;
      RETURN NULL;
    END $$;

    CREATE FUNCTION refuse_report_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      RAISE 'A signed report never changes';
    END $$;

    CREATE TRIGGER admit AFTER INSERT ON reports REFERENCING NEW TABLE AS added EXECUTE FUNCTION admit_reports();
    CREATE TRIGGER release AFTER DELETE ON reports REFERENCING OLD TABLE AS removed EXECUTE FUNCTION release_reports();
    CREATE TRIGGER refuse_change BEFORE UPDATE ON reports EXECUTE FUNCTION refuse_report_change();
  `);
