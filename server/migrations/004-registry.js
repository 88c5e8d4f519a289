export const up = ({ run }) =>
  run(`
    CREATE TABLE registry_entries (
      vat_number text COLLATE "C" PRIMARY KEY,
      name text NOT NULL,
      address text NOT NULL
    );
  `);
