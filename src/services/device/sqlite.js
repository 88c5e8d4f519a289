import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

export default {
  // On Android, a cached connection can have a released native handle.
  open: (name) => openDatabaseAsync(name, { useNewConnection: true }),

  /** Deletes a closed database. `deleteDatabaseAsync` would leave the journal files, which also contain rows. */
  async remove(name) {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      const file = new File(Paths.document, 'SQLite', name + suffix);
      if (file.exists) file.delete();
    }
  },
};
