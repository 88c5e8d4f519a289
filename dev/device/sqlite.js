import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const firstOpening = Promise.withResolvers();
let latest;

/** The app's own connection. A browser allows only one, so tests and benchmarks borrow it. */
export const connection = () => firstOpening.promise.then(() => latest);

/** The real expo-sqlite. Only the removal differs from the phone's, which also needs expo-file-system. */
export const sqlite = {
  async open(name) {
    latest = await openDatabaseAsync(name, { useNewConnection: true });
    firstOpening.resolve();
    return latest;
  },
  remove: (name) => deleteDatabaseAsync(name),
};
