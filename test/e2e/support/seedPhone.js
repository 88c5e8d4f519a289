import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DATABASE_NAME } from '../../../src/services/database/openDatabase.js';
import { createMemoryDevice } from '../../support/memoryDevice.js';
import { startPhone } from '../../support/phone.js';

/**
 * Runs `createData(services)` on the app's services in Node, then copies the resulting database and files to the
 * browser `phone`. Settings are not copied. Resolves to the result of `createData`.
 */
export async function seedPhone(phone, createData) {
  const directory = await mkdtemp(join(tmpdir(), 'fieldslip-seed-'));
  try {
    const device = createMemoryDevice({ directory });
    const result = await createData(await startPhone({ device }));
    device.sqlite.close();
    // The app deletes unreferenced files while it starts, so start-up must be complete first.
    await phone.getByRole('tab').first().waitFor();
    for (const [path, bytes] of device.files.stored) await phone.writeFile(path, bytes);
    await phone.loadDatabase(join(directory, DATABASE_NAME));
    return result;
  } finally {
    await rm(directory, { recursive: true });
  }
}
