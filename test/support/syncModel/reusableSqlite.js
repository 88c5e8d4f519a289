import sqlite3 from 'node-sqlite3-wasm';

/**
 * A real in-memory SQLite behind expo-sqlite's interface, where `remove()` deletes the rows but keeps the schema and the
 * prepared statements. Compiling both again for every new phone would dominate the model test's run time.
 */
export function createReusableSqlite() {
  const database = new sqlite3.Database(':memory:');
  const statements = new Map();
  const appliedPragmas = new Set();

  function executeStatement(method, sql, params) {
    const statement = statements.get(sql) ?? database.prepare(sql);
    // A statement that threw cannot be reset, so it is cached only after a successful run.
    statements.delete(sql);
    const result = statement[method](params);
    statements.set(sql, statement);
    return result;
  }

  const connection = {
    async execAsync(sql) {
      // Repeating a PRAGMA would invalidate every prepared statement.
      if (appliedPragmas.has(sql)) return;
      if (sql.trimStart().startsWith('PRAGMA')) appliedPragmas.add(sql);
      database.exec(sql);
    },
    runAsync: async (sql, params) => executeStatement('run', sql, params),
    getAllAsync: async (sql, params) => executeStatement('all', sql, params),
    getFirstAsync: async (sql, params) => executeStatement('all', sql, params)[0] ?? null,
    closeAsync: async () => {},
  };

  return {
    open: async () => connection,

    async remove() {
      // Reports go first: triggers reject deleting the lines of a signed report that still exists.
      const tables = executeStatement(
        'all',
        `SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name <> 'reports'`,
      );
      for (const { name } of tables) executeStatement('run', `DELETE FROM ${name}`);
    },
  };
}
