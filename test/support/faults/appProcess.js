import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createMemoryDevice } from '../memoryDevice.js';
import { startPhone } from '../phone.js';
import { createFaultInjector } from './faultInjector.js';

const FIXED_TIME = new Date('2027-01-07T13:00:00+02:00');
const EMPTY_STORAGE = { databaseFiles: [], files: [], keyValue: [], reminders: [] };

/** A device with a copy of `storage`. Its database is a real file with a write-ahead log. */
export function createDeviceWithStorage(storage = EMPTY_STORAGE) {
  const directory = mkdtempSync(join(tmpdir(), 'fieldslip-faults-'));
  const device = createMemoryDevice({ directory });
  device.clock = FIXED_TIME;
  for (const [name, bytes] of storage.databaseFiles) writeFileSync(join(directory, name), bytes);
  for (const [path, bytes] of storage.files) device.files.stored.set(path, bytes);
  for (const [key, value] of storage.keyValue) device.keyValue.stored.set(key, value);
  for (const [id, reminder] of storage.reminders) device.reminders.scheduled.set(id, reminder);

  return Object.assign(device, {
    /** What a kill at this instant would leave. The database is not closed or checkpointed first. */
    captureStorage: () => ({
      databaseFiles: readdirSync(directory, { withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ name }) => [name, readFileSync(join(directory, name))]),
      files: [...device.files.stored],
      keyValue: [...device.keyValue.stored],
      reminders: [...device.reminders.scheduled],
    }),

    dispose() {
      device.sqlite.close();
      rmSync(directory, { recursive: true });
    },
  });
}

/** Runs `work(app)` with the app started on a copy of `storage`. `app.restart()` replaces `phone` and `injector`. */
export async function withApp({ storage, backend }, work) {
  let device;
  let storageAtKill;

  async function launch(initialStorage, fault) {
    device = createDeviceWithStorage(initialStorage);
    storageAtKill = null;
    app.injector = createFaultInjector(device, () => {
      storageAtKill = device.captureStorage();
    });
    app.injector.arm(fault);
    app.phone = await startPhone({ device, backend });
    await app.phone.photos.recoverPick();
    app.injector.arm(null);
  }

  const app = {
    /** Ends the process without any shutdown step and starts a new one, injecting `fault` into its start-up. */
    async restart(fault = null, transformStorage = (captured) => captured) {
      const remainingStorage = transformStorage(storageAtKill ?? device.captureStorage());
      device.dispose();
      await launch(remainingStorage, fault);
    },
  };

  try {
    await launch(storage, null);
    return await work(app);
  } finally {
    device.dispose();
  }
}
