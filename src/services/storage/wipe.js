import { reportFolder, REPORTS_FOLDER } from '../reports/reportFiles.js';

const UNFINISHED_WIPE = 'unfinishedWipe';

async function removeAllButDatabase({ device, settings }) {
  settings.forget();
  await device.files.wipe();
  await device.reminders.cancelAll();
  await device.keyValue.clear();
}

/** Deletes everything. The database goes first, so that no row ever outlives its files. */
export async function wipe(core) {
  await core.device.keyValue.setItem(UNFINISHED_WIPE, 'true');
  await core.database.destroy();
  await removeAllButDatabase(core);
}

/** Finishes a wipe that was cut short, without touching anything entered since. */
export async function finishWipe(core) {
  const { database, device, settings } = core;
  if (!(await device.keyValue.getItem(UNFINISHED_WIPE))) return;
  if (!(await database.first('SELECT 1 FROM companies'))) return removeAllButDatabase(core);

  const folders = new Set((await database.all('SELECT id FROM reports')).map(({ id }) => reportFolder(id)));
  for (const path of await device.files.list(REPORTS_FOLDER)) {
    const folder = path.slice(0, path.lastIndexOf('/'));
    if (!folders.has(folder)) await device.files.remove(folder);
  }
  const { signaturePath } = settings.get();
  if (signaturePath && !(await device.files.exists(signaturePath))) await settings.setSignature(null);
  await device.keyValue.removeItem(UNFINISHED_WIPE);
}
