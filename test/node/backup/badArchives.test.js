import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { MANIFEST_NAME } from '../../../src/services/backup/archive/layout.js';
import { createCorruptionProperty, createJsonMutationProperty } from '../../support/archiveProperties.js';
import { backUp, inspect, repack, restore, withJsonChanged } from '../../support/backup.js';
import { startBusyPhone } from '../../support/busyPhone.js';
import { LOGO_PNG, PHOTO_JPEG, startPhone } from '../../support/phone.js';
import { buildRawZip, toRawEntries } from '../../support/rawZip.js';
import { storedData } from '../../support/storedData.js';

const REPORTS_PAGE = 'fieldslip-data/reports-1.json';
const PROPERTY_PARAMETERS = { seed: 4, numRuns: 100 };

const { phone: sourcePhone, reportId, owedId: otherReportId } = await startBusyPhone();
const [archive] = await backUp(sourcePhone);
const files = unzipSync(archive);
const photoName = Object.keys(files).find((name) => name.endsWith('photo.jpg'));

const setEntry = (name, bytes) => zipSync({ ...files, [name]: bytes });
const removeEntry = (name) => repack(archive, (entries) => void delete entries[name]);
const setHeaderFields = (fields) => buildRawZip(toRawEntries(files).map((entry) => ({ ...entry, ...fields })));
const replaceInPage = (search, replacement) =>
  setEntry(REPORTS_PAGE, strToU8(strFromU8(files[REPORTS_PAGE]).replaceAll(search, replacement)));
const setPdfPath = (path) => replaceInPage(`reports/${reportId}/report.pdf`, path);

const ARCHIVES_BY_REASON = {
  foreign: {
    'an empty file': new Uint8Array(0),
    'a photo': PHOTO_JPEG,
    'an empty zip': zipSync({}),
    "another app's zip": zipSync({ 'word/document.xml': strToU8('<document/>') }),
  },
  nested: {
    'a zipped backup zip': zipSync({ 'Fieldslip-backup-2027-01-07.zip': archive }),
    'a zip of two unpacked backups': zipSync({ first: files, second: files }),
  },
  newer: {
    'a later format': setEntry(MANIFEST_NAME, strToU8('{ "format": 2 }')),
  },
  unsupported: {
    'an encrypted zip': setHeaderFields({ flags: 1 }),
    'a Deflate64 zip': setHeaderFields({ method: 9 }),
  },
  damaged: {
    'a truncated backup': archive.subarray(0, archive.length - 1),
    'a missing page': removeEntry(REPORTS_PAGE),
    'a missing photo': removeEntry(photoName),
    'an edited photo': setEntry(photoName, LOGO_PNG),
    'an edited signed report': replaceInPage('Αλλαγή φίλτρου', 'Αλλαγή συμπιεστή'),
    'an edited draft that the customer has signed': withJsonChanged(
      archive,
      'fieldslip-data/drafts-1.json',
      (drafts) => {
        drafts.find(({ frozenContent }) => frozenContent).frozenContent.diagnosis = 'Edited';
      },
    ),
    'a page that is not JSON': setEntry(REPORTS_PAGE, strToU8('[{')),
    'two pages with one name': buildRawZip([...toRawEntries(files), { name: REPORTS_PAGE, data: strToU8('[]') }]),
    'JSON nested 100,000 levels deep': replaceInPage(
      '"format":1',
      `"format":1,"x":${'['.repeat(1e5)}${']'.repeat(1e5)}`,
    ),
    'an entry named ../x': setEntry('../x', LOGO_PNG),
    'an entry named ..\\x': setEntry('..\\x', LOGO_PNG),
    'an entry with an absolute name': setEntry('/x', LOGO_PNG),
    'a file path outside the store': setPdfPath(`reports/${reportId}/../../../SQLite/fieldslip.db`),
    "a file path in another report's directory": setPdfPath(`reports/${otherReportId}/report.pdf`),
    'a logo path outside the logos directory': withJsonChanged(archive, MANIFEST_NAME, ({ companies }) => {
      companies[0].logoPath = 'logos/../settings/signature.png';
    }),
  },
};

const phone = await startPhone();
await phone.writeReport(await phone.addCompany());

for (const [reason, archivesByName] of Object.entries(ARCHIVES_BY_REASON)) {
  for (const [name, badArchive] of Object.entries(archivesByName)) {
    test(`${name} is refused as ${reason}`, async () => {
      await assert.rejects(inspect(phone, [badArchive]), { code: `backup.errors.${reason}` });
    });
  }
}

test('one damaged file among those selected leaves the phone unchanged', async () => {
  const expected = await storedData(phone);
  await assert.rejects(restore(phone, [archive, removeEntry(photoName)]));
  assert.deepEqual(await storedData(phone), expected);
});

test('a backup with corrupted bytes is refused or restores the same data', async () => {
  await fc.assert(await createCorruptionProperty(archive), PROPERTY_PARAMETERS);
});

test('a backup with an edited JSON value is refused or restores to a working phone', async () => {
  await fc.assert(createJsonMutationProperty(archive), PROPERTY_PARAMETERS);
});
