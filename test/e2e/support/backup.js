import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import i18n from '../../../i18n.js';

const JOB_TIMEOUT_MS = 90_000;

const getButton = (phone, key, language) => phone.getByRole('button', { name: i18n.t(key, { lng: language }) });

/** Navigates from Home to the Backup screen. */
export async function openBackupScreen(phone, language = 'en') {
  await getButton(phone, 'settings.title', language).click();
  await getButton(phone, 'settings.backup.title', language).click();
}

/** Selects `archives`, an array of zip files as bytes, in the Backup screen's file picker. */
export async function selectArchives(phone, archives, language = 'en') {
  const [fileChooser] = await Promise.all([
    phone.waitForEvent('filechooser'),
    getButton(phone, 'backup.restore.choose', language).click(),
  ]);
  await fileChooser.setFiles(
    archives.map((bytes, index) => ({ name: `${index}.zip`, mimeType: 'application/zip', buffer: Buffer.from(bytes) })),
  );
}

/** Restores `archives` with the form's default values. Starts and ends on Home. */
export async function restoreArchives(phone, archives, language = 'en') {
  await openBackupScreen(phone, language);
  await selectArchives(phone, archives, language);
  await getButton(phone, 'backup.plan.confirm', language).click({ timeout: JOB_TIMEOUT_MS });
  await getButton(phone, 'common.done', language).click({ timeout: JOB_TIMEOUT_MS });
}

/** Creates a backup on the Backup screen and confirms that it was saved. Returns the shared file. */
export async function saveBackup(phone) {
  const [download] = await Promise.all([
    phone.waitForEvent('download', { timeout: JOB_TIMEOUT_MS }),
    phone.getByRole('button', { name: 'Back up now' }).click(),
  ]);
  await phone.getByRole('button', { name: 'Yes, it’s saved' }).click();
  await expect(phone.getByText('Backup complete')).toBeVisible();
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
