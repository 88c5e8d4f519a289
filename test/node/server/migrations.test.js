import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { openDatabase } from '../../../server/database/index.js';
import { createStorage } from '../../support/server.js';

async function createDatabaseUrl(context) {
  const storage = await createStorage();
  context.after(storage.remove);
  return storage.env.DATABASE_URL;
}

test('instances that start together apply each migration once', async (context) => {
  const databaseUrl = await createDatabaseUrl(context);

  const databases = await Promise.all(Array.from({ length: 3 }, () => openDatabase(databaseUrl)));

  const applied = await databases[0].select('SELECT name FROM migrations');
  await Promise.all(databases.map((database) => database.close()));
  const expected = await readdir(new URL('../../../server/migrations/', import.meta.url));
  assert.deepEqual(applied.map(({ name }) => name).sort(), expected.sort());
});

test('a database migrated by a newer release is rejected', async (context) => {
  const databaseUrl = await createDatabaseUrl(context);
  const database = await openDatabase(databaseUrl);
  await database.select(`INSERT INTO migrations VALUES ('999-future.js')`);
  await database.close();

  await assert.rejects(openDatabase(databaseUrl), /A newer Fieldslip has migrated this database \(999-future\.js\)/);
});
