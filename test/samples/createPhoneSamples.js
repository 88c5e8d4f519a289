// Usage: node test/samples/createPhoneSamples.js VERSION. Writes test/samples/phone/VERSION, which must not exist.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { backUp } from '../support/backup.js';
import { startBusyPhone } from '../support/busyPhone.js';
import { createDeviceWithStorage } from '../support/faults/appProcess.js';
import { readUserData } from '../support/userData.js';

process.env.TZ = 'Europe/Athens';

const [version] = process.argv.slice(2);
if (!version) throw new Error('Missing argument VERSION, for example 1.1.0');
const outputDirectory = join(import.meta.dirname, 'phone', version);
mkdirSync(outputDirectory);

const writeSample = (name, content) => writeFileSync(join(outputDirectory, name), content);
const formatJson = (value) => `${JSON.stringify(value, null, 2)}\n`;

const device = createDeviceWithStorage();
const { phone, reportId, openDraftId } = await startBusyPhone({ device });
await phone.fillIn(openDraftId, {
  siteAddress: 'Αποθήκη 2',
  equipment: [{ id: 'e1', model: 'Θάλαμος CR-40', serial: 'CR40-1' }],
  parts: [{ id: 'p1', description: 'Φίλτρο', code: 'F1', quantity: '1,' }],
  colleagues: [{ id: 'c1', fullName: 'Βοηθός Δοκιμής' }],
});
const [archive] = await backUp(phone);
await phone.database.purgeLog();
const { databaseFiles, files, keyValue } = device.captureStorage();

writeSample('backup.zip', archive);
writeSample('report.json', formatJson((await phone.reports.get(reportId)).document));
writeSample('expected.json', formatJson(await readUserData(phone)));
writeSample(
  'storage.zip',
  zipSync({
    database: Object.fromEntries(databaseFiles),
    files: Object.fromEntries(files.filter(([path]) => !path.startsWith('cache/'))),
    'keyValue.json': strToU8(formatJson(keyValue)),
  }),
);
device.dispose();
