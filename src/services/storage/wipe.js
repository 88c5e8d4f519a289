import { reportFolder, REPORTS_FOLDER } from '../reports/reportFiles.js';

const WIPE_MARKER_KEY = 'unfinishedWipe';

const tryWriteMarker = ({ keyValue }) => keyValue.setItem(WIPE_MARKER_KEY, 'true').catch(() => {});

async function removeAllButDatabase({ device, settings }) {
  settings.forget();
  await device.files.wipe();
  await device.reminders.cancelAll();
  await device.keyValue.clear();
}

/** Deletes all data. The database is deleted first, so that no row ever references a deleted file. */
export async function wipe(core) {
  await tryWriteMarker(core.device);
  await core.database.destroy();
  // A full disk must not prevent a wipe. There the marker fits only once the database is deleted.
  await tryWriteMarker(core.device);
  await removeAllButDatabase(core);
}

async function removeWipeRemnants({ database, device, settings }) {
  const reportDirectories = new Set((await database.all('SELECT id FROM reports')).map(({ id }) => reportFolder(id)));
  for (const path of await device.files.list(REPORTS_FOLDER)) {
    const directory = path.slice(0, path.lastIndexOf('/'));
    if (!reportDirectories.has(directory)) await device.files.remove(directory);
  }
  const { signaturePath } = settings.get();
  if (signaturePath && !(await device.files.exists(signaturePath))) await settings.setSignature(null);
  await device.keyValue.removeItem(WIPE_MARKER_KEY);
}

/** Completes an interrupted wipe at start-up, and keeps any data that was entered after it. */
export async function finishWipe(core) {
  if (!(await core.device.keyValue.getItem(WIPE_MARKER_KEY))) return;
  const hasData = await core.database.first('SELECT 1 FROM companies');
  try {
    await (hasData ? removeWipeRemnants(core) : removeAllButDatabase(core));
  } catch {
    // The app must start regardless. The marker remains, so the next start retries.
  }
}
