import { backupDatabaseAsync, deleteDatabaseAsync, deserializeDatabaseAsync } from 'expo-sqlite';
import phoneSqlite from '../../src/services/device/sqlite.js';

// Bytes 18 and 19 of a SQLite header hold the file format version: 1 for a rollback journal, 2 for WAL.
const FORMAT_VERSION_OFFSET = 18;
const ROLLBACK_JOURNAL_VERSIONS = [1, 1];

const firstOpening = Promise.withResolvers();
let latest;

/** The app's own connection. A browser allows only one, so tests and benchmarks borrow it. */
export const connection = () => firstOpening.promise.then(() => latest);

/** Overwrites the app's database with the SQLite file in `blob`. */
export async function loadDatabase(blob) {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  // sqlite3_deserialize rejects WAL databases, and its documentation gives this workaround.
  bytes.set(ROLLBACK_JOURNAL_VERSIONS, FORMAT_VERSION_OFFSET);
  const destDatabase = await connection();
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await sourceDatabase.closeAsync();
}

/** The real expo-sqlite. Only `remove` differs from the phone's, which needs expo-file-system. */
export const sqlite = {
  async open(name) {
    latest = await phoneSqlite.open(name);
    firstOpening.resolve();
    return latest;
  },
  remove: (name) => deleteDatabaseAsync(name),
};
