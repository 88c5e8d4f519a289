import { LOGOS_FOLDER } from '../companies/createCompanies.js';
import { draftImages } from '../reports/createDraftStore.js';
import { imagePaths, reportFolder } from '../reports/reportFiles.js';
import { SETTINGS_FOLDER } from '../settings/openSettings.js';
import { SHARE_FOLDER } from './createTrash.js';

/**
 * Removes the files that an interrupted step wrote and no row took up. It runs at start, before any step can be under
 * way, and reads no signed report's folder, so its time does not grow with the history.
 */
export async function sweep({ database, device, draftStore, settings, trash }) {
  await trash.emptyAtStart();
  const logos = (await database.all('SELECT logoPath FROM companies')).map(({ logoPath }) => logoPath);
  const strays = [
    SHARE_FOLDER,
    ...(await trash.strays(LOGOS_FOLDER, logos)),
    ...(await trash.strays(SETTINGS_FOLDER, [settings.get().signaturePath])),
  ];
  for (const { reportId } of await database.all('SELECT reportId FROM drafts')) {
    const draft = await draftStore.read(reportId);
    const kept = [...imagePaths(draftImages(draft)), ...draft.form.photos.map(({ originalPath }) => originalPath)];
    strays.push(...(await trash.strays(reportFolder(reportId), kept)));
  }
  for (const path of strays) await device.files.remove(path);
}
