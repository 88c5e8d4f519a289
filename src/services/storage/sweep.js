import { LOGOS_FOLDER } from '../companies/createCompanies.js';
import { draftImages } from '../reports/createDraftStore.js';
import { imagePaths, reportFolder } from '../reports/reportFiles.js';
import { SETTINGS_FOLDER } from '../settings/openSettings.js';
import { SHARE_FOLDER } from './createTrash.js';
import { deleteJournalEntries, replayJournal } from './fileJournal.js';

async function clearCache({ device: { files }, photos }) {
  await files.remove(SHARE_FOLDER);
  // A pending camera result is a temporary file until `photos.recoverPick` stores it.
  if (!(await photos.isPickPending())) await files.clearTemporary();
}

const emptyTrash = ({ trash }) => trash.emptyAtStart();

async function removeOrphanedFiles({ database, device, draftStore, settings, trash }) {
  const logoPaths = (await database.all('SELECT logoPath FROM companies')).map(({ logoPath }) => logoPath);
  const orphanedPaths = [
    ...(await trash.findOrphans(LOGOS_FOLDER, logoPaths)),
    ...(await trash.findOrphans(SETTINGS_FOLDER, [settings.get().signaturePath])),
  ];
  for (const { reportId } of await database.all('SELECT reportId FROM drafts')) {
    const draft = await draftStore.read(reportId);
    const originalPaths = draft.form.photos.map(({ originalPath }) => originalPath);
    const referencedPaths = [...imagePaths(draftImages(draft)), ...originalPaths];
    orphanedPaths.push(...(await trash.findOrphans(reportFolder(reportId), referencedPaths)));
  }
  await deleteJournalEntries(database, orphanedPaths);
  for (const path of orphanedPaths) await device.files.remove(path);
}

/**
 * Removes what interrupted operations left behind. It runs at start-up, before any operation can be in progress, and
 * lists no signed report's directory, so its duration does not grow with the history.
 */
export async function sweep(core) {
  for (const runStep of [clearCache, emptyTrash, replayJournal, removeOrphanedFiles]) {
    // On a full disk the steps that write fail, and the others must still free space. The next start retries.
    await runStep(core).catch(() => {});
  }
  // An erasure that was interrupted after its commit leaves the erased rows in the write-ahead log.
  await core.database.purgeLog();
}
