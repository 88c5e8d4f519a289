import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { foldText } from '@fieldslip/rules';
import { backUp, inspect } from '../../support/backup.js';
import { BAKERY, HOTEL, startBusyPhone } from '../../support/busyPhone.js';
import { createMemoryDevice } from '../../support/memoryDevice.js';
import { startPhone } from '../../support/phone.js';
import { storedData } from '../../support/storedData.js';

const NAMES = [BAKERY.name, foldText(BAKERY.name), HOTEL.name, 'Ιχθυοπωλείο Δείγμα'];

function namesStored({ files, keyValue, reminders }, directory) {
  const databaseFiles = readdirSync(directory, { withFileTypes: true }).filter((entry) => entry.isFile());
  const bytes = Buffer.concat([
    ...databaseFiles.map(({ name }) => readFileSync(join(directory, name))),
    ...files.stored.values(),
    Buffer.from(JSON.stringify([[...files.stored.keys()], [...keyValue.stored], [...reminders.scheduled]])),
  ]);
  return NAMES.filter((name) => bytes.includes(name));
}

test("after deleting all data no stored byte holds a customer's name, and the app works on", async (t) => {
  const directory = mkdtempSync(join(tmpdir(), 'fieldslip-'));
  const device = createMemoryDevice({ directory });
  const { phone, reportId, code, line, office } = await startBusyPhone({ device });
  t.after(async () => {
    await phone.stop();
    device.sqlite.close();
    rmSync(directory, { recursive: true });
  });
  line.mode = 500;
  await phone.start();
  await phone.pdf.share(reportId);
  await inspect(phone, await backUp(phone));
  assert.deepEqual(namesStored(device, directory), NAMES);

  await phone.wipe();
  await phone.sync.settled();

  assert.deepEqual(namesStored(device, directory), []);
  assert.deepEqual([device.files.stored.size, device.keyValue.stored.size, device.reminders.scheduled.size], [0, 0, 0]);
  assert.deepEqual(await storedData(phone), await storedData(await startPhone()));

  line.mode = 'succeed';
  const { id, number } = await phone.writeReport(await phone.sync.link(code));
  await phone.sync.settled();
  assert.equal(number, 'A2-1');
  assert.ok(office.reports.has(id));
});
