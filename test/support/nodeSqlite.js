import { rmSync } from 'node:fs';
import { join } from 'node:path';
import sqlite3 from 'node-sqlite3-wasm';

/** A real SQLite behind expo-sqlite's calls, in memory unless a folder is given. It holds one database. */
export function createNodeSqlite(folder) {
  let database = null;

  function close() {
    database?.close();
    database = null;
  }

  return {
    close,

    async open(name) {
      // Opening again without closing is what follows a crash, and undoes the unfinished transaction.
      if (database?.inTransaction) database.exec('ROLLBACK');
      database ??= new sqlite3.Database(folder ? join(folder, name) : ':memory:');
      // This build has no shared memory, which a write-ahead log otherwise needs.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      return {
        execAsync: async (sql) => database.exec(sql),
        runAsync: async (sql, params) => database.run(sql, params),
        getAllAsync: async (sql, params) => database.all(sql, params),
        getFirstAsync: async (sql, params) => database.get(sql, params),
        // Closing one in memory would lose what a file keeps.
        closeAsync: async () => folder && close(),
      };
    },

    async remove(name) {
      close();
      if (folder) for (const ending of ['', '-wal']) rmSync(join(folder, name + ending), { force: true });
    },
  };
}
