import { rmSync } from 'node:fs';
import { join } from 'node:path';
import sqlite3 from 'node-sqlite3-wasm';

function validateParams(params) {
  const truncated = params.find((value) => typeof value === 'string' && value.includes('\0'));
  if (truncated) throw new Error(`iOS would truncate the parameter ${JSON.stringify(truncated)} at U+0000`);
  return params;
}

/** A real SQLite behind expo-sqlite's interface. It holds one database, in memory unless `directory` is given. */
export function createNodeSqlite(directory) {
  let database = null;

  function close() {
    database?.close();
    database = null;
  }

  return {
    close,

    async open(name) {
      // A second open without a close simulates a crash, which rolls back the open transaction.
      if (database?.inTransaction) database.exec('ROLLBACK');
      database ??= new sqlite3.Database(directory ? join(directory, name) : ':memory:');
      // This build has no shared memory, which a write-ahead log otherwise needs.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      let isClosed = false;

      function getDatabase() {
        if (isClosed) throw new Error(`The connection to ${name} is closed`);
        return database;
      }

      return {
        execAsync: async (sql) => getDatabase().exec(sql),
        runAsync: async (sql, params = []) => getDatabase().run(sql, validateParams(params)),
        getAllAsync: async (sql, params = []) => getDatabase().all(sql, validateParams(params)),
        getFirstAsync: async (sql, params = []) => getDatabase().get(sql, validateParams(params)),
        async closeAsync() {
          isClosed = true;
          // Closing an in-memory database would discard its data.
          if (directory) close();
        },
      };
    },

    async remove(name) {
      close();
      if (directory) for (const suffix of ['', '-wal']) rmSync(join(directory, name + suffix), { force: true });
    },
  };
}
