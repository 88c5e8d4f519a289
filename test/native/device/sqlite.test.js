import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import sqlite from '../../../src/services/device/sqlite.js';
import { createFile } from '../support/fileSystem.js';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('open bypasses the connection cache', async () => {
  await sqlite.open('app.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('app.db', { useNewConnection: true });
});

test('remove deletes the database with its journal files', async () => {
  for (const name of ['app.db', 'app.db-wal', 'app.db-shm', 'other.db']) createFile(Paths.document, `SQLite/${name}`);

  await sqlite.remove('app.db');

  expect(new Directory(Paths.document, 'SQLite').list().map((file) => file.name)).toEqual(['other.db']);
});
