const bound = (params) => params.map((value) => (typeof value === 'boolean' ? Number(value) : (value ?? null)));

/** Queries on one connection. Values are always bound; table and column names come only from our own code. */
export function statementsOn(connection, onChange) {
  async function run(sql, params = []) {
    const { changes } = await connection.runAsync(sql, bound(params));
    if (changes > 0) onChange?.();
    return { changes };
  }

  /** One statement for rows that all have the same columns, in the same order. */
  async function insertAll(table, rows) {
    if (rows.length === 0) return;
    const columns = Object.keys(rows[0]);
    const blanks = `(${columns.map(() => '?')})`;
    await run(`INSERT INTO ${table} (${columns}) VALUES ${rows.map(() => blanks)}`, rows.flatMap(Object.values));
  }

  return {
    run,
    all: (sql, params = []) => connection.getAllAsync(sql, bound(params)),
    first: (sql, params = []) => connection.getFirstAsync(sql, bound(params)),
    insertAll,
    insert: (table, row) => insertAll(table, [row]),
    update(table, id, changes) {
      const assignments = Object.keys(changes).map((column) => `${column} = ?`);
      return run(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...Object.values(changes), id]);
    },
  };
}

export async function inTransaction(connection, work) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the first error is the one to report.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
