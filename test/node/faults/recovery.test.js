import assert from 'node:assert/strict';
import { test } from 'node:test';
import describeError from '../../../src/helpers/describeError.js';
import { backUp, restore } from '../../support/backup.js';
import { withPopulatedApp } from '../../support/faults/faultRunner.js';
import { LOGO_PNG, startPhone } from '../../support/phone.js';
import { isRestoreChecklist } from '../../support/storedData.js';

const FULL_DISK = { mode: 'diskFull', writeIndex: 0 };

async function createSignedDraft(fields) {
  const phone = await startPhone();
  const draftId = await phone.drafts.start({ companyId: await phone.addCompany() });
  const [photo] = await phone.addPhotos(draftId);
  await phone.fillIn(draftId, fields);
  await phone.signBoth(draftId);
  return { phone, draftId, photo };
}

/** Returns the error of a Finalize for which SQLite itself runs out of pages. */
async function finalizeWithFullDatabase() {
  const { phone, draftId } = await createSignedDraft({ diagnosis: 'Διαρροή. '.repeat(2000) });
  await phone.database.first('PRAGMA max_page_count = 1');
  const [{ reason: error }] = await Promise.allSettled([phone.signing.finalize(draftId)]);
  await phone.database.first('PRAGMA max_page_count = 1000000');
  assert.ok(error, 'Finalize succeeded on a full database');
  return { phone, draftId, error };
}

test('SQLITE_FULL is reported to the user as a full disk', async () => {
  const { error } = await finalizeWithFullDatabase();
  assert.equal(describeError(error, String), 'common.failure.diskFull');
});

test('SQLITE_FULL during Finalize consumes no number', async () => {
  const { phone, draftId } = await finalizeWithFullDatabase();
  assert.equal((await phone.signing.finalize(draftId)).number, 'A1');
});

test('Finalize refuses a draft whose image file is missing', async () => {
  const { phone, draftId, photo } = await createSignedDraft();
  await phone.device.files.remove(photo.printPath);
  await assert.rejects(phone.signing.finalize(draftId), { code: 'errors.draftFileMissing' });
});

test('Finalize refuses a draft whose image file is empty', async () => {
  const { phone, draftId, photo } = await createSignedDraft();
  await phone.device.files.write(photo.path, new Uint8Array(0));
  await assert.rejects(phone.signing.finalize(draftId), { code: 'errors.draftFileMissing' });
});

test('all data can be deleted on a full disk', () =>
  withPopulatedApp(async ({ phone, injector }) => {
    injector.arm(FULL_DISK);
    await phone.wipe().finally(phone.stop);
    assert.deepEqual(await phone.companies.list(), []);
  }));

test('a start on a full disk deletes the cached backup, although the trash cannot be emptied', () =>
  withPopulatedApp(async (app) => {
    const { path } = await app.phone.backup.writePart();
    await app.phone.trash.reserve(['reports/interrupted']);
    await app.restart(FULL_DISK);
    assert.equal(await app.phone.device.files.exists(path), false);
  }));

test('stale trash entries of an erased company do not delete its restored files', async () => {
  const phone = await startPhone();
  const { files } = phone.device;
  const companyId = await phone.addCompany({ logoUri: files.addTemporary(LOGO_PNG) });
  await phone.writeReport(companyId);
  const archives = await backUp(phone);
  const expectedPaths = [...(await files.list('logos')), ...(await files.list('reports'))].sort();
  await phone.companies.remove(companyId);
  await phone.companies.erase(companyId);
  // The state after an erasure that deleted its files, then failed to update the trash table.
  await phone.trash.add(phone.database, expectedPaths);

  await restore(phone, archives);
  await phone.restart();

  assert.deepEqual([...files.stored.keys()].filter((path) => !isRestoreChecklist(path)).sort(), expectedPaths);
});
