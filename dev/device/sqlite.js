import { backupDatabaseAsync, deleteDatabaseAsync, deserializeDatabaseAsync } from 'expo-sqlite';
import phoneSqlite from '../../src/services/device/sqlite.js';

// Bytes 18 and 19 of a SQLite header hold the file format version: 1 for a rollback journal, 2 for WAL.
const FORMAT_VERSION_OFFSET = 18;
const ROLLBACK_JOURNAL_VERSIONS = [1, 1];
const MAX_BACKUP_ATTEMPTS = 100;
const RETRY_DELAY_MS = 100;

const firstOpening = Promise.withResolvers();
let latest;

/** The app's own connection. A browser allows only one, so tests and benchmarks borrow it. */
export const connection = () => firstOpening.promise.then(() => latest);

/** Retries while the app has a statement running on `destDatabase`. */
async function copyDatabase(sourceDatabase, destDatabase) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await backupDatabaseAsync({ sourceDatabase, destDatabase });
    } catch (error) {
      if (!error.message.includes('destination database is in use') || attempt === MAX_BACKUP_ATTEMPTS) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}

/** Overwrites the app's database with the SQLite file in `blob`. */
export async function loadDatabase(blob) {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  // sqlite3_deserialize rejects WAL databases, and its documentation gives this workaround.
  bytes.set(ROLLBACK_JOURNAL_VERSIONS, FORMAT_VERSION_OFFSET);
  const destDatabase = await connection();
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  await copyDatabase(sourceDatabase, destDatabase);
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
