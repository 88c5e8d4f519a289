const ROWS_AT_ONCE = 1000;

const PLAIN_TABLES = {
  numbers: { table: 'issued_numbers', key: ['numberKey', 'companyId'], rest: ['vatNumber', 'remoteCompanyId'] },
  tasks: {
    table: 'assigned_tasks',
    key: ['companyId', 'id'],
    rest: ['customerName', 'address', 'vatNumber', 'phone', 'workType', 'caseId', 'dueAt', 'notes', 'status'],
  },
  restoredDrafts: { table: 'restored_drafts', key: ['originalId'], rest: [] },
};

/** Hands `visit(kind, row)` every row of the tables that go into each part whole. */
export async function forEachPlainRow(database, visit) {
  for (const [kind, { table, key, rest }] of Object.entries(PLAIN_TABLES)) {
    let rows = [];
    do {
      const after = key.map((column) => rows.at(-1)?.[column] ?? '');
      rows = await database.all(
        `SELECT ${[...key, ...rest]} FROM ${table} WHERE (${key}) > (${key.map(() => '?')}) ORDER BY ${key} LIMIT ?`,
        [...after, ROWS_AT_ONCE],
      );
      for (const row of rows) await visit(kind, row);
    } while (rows.length === ROWS_AT_ONCE);
  }
}

/** Adds those of a page's rows that the table lacks. */
export function addPlainRows(database, kind, rows) {
  const { table, key, rest } = PLAIN_TABLES[kind];
  const columns = [...key, ...rest];
  return database.run(
    `INSERT OR IGNORE INTO ${table} (${columns}) SELECT ${columns.map((_, at) => `value ->> ${at}`)} FROM json_each(?)`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}
