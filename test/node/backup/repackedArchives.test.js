import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import { backUp, repack, restore } from '../../support/backup.js';
import { startBusyPhone } from '../../support/busyPhone.js';
import { readState } from '../../support/faults/storedState.js';
import { startPhone } from '../../support/phone.js';
import { buildRawZip, toRawEntries } from '../../support/rawZip.js';

const PDF_NAME = 'Ψυκτική Δοκιμής/2027/A7 Αρτοποιείο Παράδειγμα.pdf';

const { phone: sourcePhone, reportId } = await startBusyPhone();
const [archive] = await backUp(sourcePhone);
const files = unzipSync(archive);
const entries = toRawEntries(files);

const renameEntries = (getName) => buildRawZip(entries.map(({ name, data }) => ({ name: getName(name), data })));

function zipWithDataDescriptors() {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const { name, data } of entries) {
    const stream = new ZipDeflate(name);
    zip.add(stream);
    stream.push(data, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

function saveAsWindowsText({ name, data }) {
  if (!name.endsWith('.json')) return { name, data };
  const text = JSON.stringify(JSON.parse(strFromU8(data)), null, 2).replaceAll('\n', '\r\n');
  return { name, data: strToU8(`\uFEFF${text}`) };
}

const REPACKED_ARCHIVES = {
  'in a subdirectory, beside macOS metadata': zipSync({
    '__MACOSX/Backup/._fieldslip-backup.json': new Uint8Array(4),
    Backup: { '.DS_Store': new Uint8Array(4), ...files },
  }),
  'in reverse order': buildRawZip(entries.toReversed()),
  'with decomposed accents': renameEntries((name) => name.normalize('NFD')),
  'with backslashes': renameEntries((name) => `Backup/${name}`.replaceAll('/', '\\')),
  'with names in a single-byte code page': renameEntries((name) => Buffer.from(`Αντίγραφο/${name}`, 'latin1')),
  'with its PDFs moved and renamed': renameEntries((name) => name.replace(/^.*\/(.*)\.pdf$/, 'Sent/$1 final.PDF')),
  'with data descriptors': zipWithDataDescriptors(),
  'with Zip64 extra fields': buildRawZip(entries, { zip64: true }),
  'with trailing padding': Buffer.concat([archive, Buffer.alloc(10000)]),
  'with its JSON saved by a Windows editor': buildRawZip(entries.map(saveAsWindowsText)),
};

async function restoreOnNewPhone(bytes) {
  const phone = await startPhone();
  const outcome = await restore(phone, [bytes]);
  return { phone, outcome, state: await readState(phone) };
}

const { state: expectedState } = await restoreOnNewPhone(archive);

for (const [description, repacked] of Object.entries(REPACKED_ARCHIVES)) {
  test(`a backup repacked ${description} restores the same data`, async () => {
    const { state } = await restoreOnNewPhone(repacked);
    assert.deepEqual(state, expectedState);
  });
}

test('an edited PDF is not restored, and is printed again from the signed document', async () => {
  const { phone } = await restoreOnNewPhone(zipSync({ ...files, [PDF_NAME]: strToU8('%PDF-1.4 edited') }));
  assert.deepEqual(await phone.device.files.read(await phone.pdf.ensure(reportId)), files[PDF_NAME]);
});

test('a removed PDF is counted in the outcome', async () => {
  const { outcome } = await restoreOnNewPhone(repack(archive, (unpacked) => void delete unpacked[PDF_NAME]));
  assert.equal(outcome.missingPdfs, 1);
});
