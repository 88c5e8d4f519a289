import { foldText } from '@fieldslip/rules';
import { DEFAULT_SETTINGS } from '../../settings/openSettings.js';
import { listFiles } from '../archive/layout.js';

/** Fills the settings that are still at their defaults. What the user has chosen on this phone stays. */
export async function restoreSettings({ settings, archive, companies }) {
  const { manifest } = archive;
  const { technicianName, dictationLanguage, leadMinutes, language, theme, activeCompanyId, signaturePath } =
    manifest.settings;
  const saved = {
    technicianName,
    dictationLanguage,
    leadMinutes,
    language,
    theme,
    activeCompanyId: companies.get(activeCompanyId)?.id ?? null,
    lastBackupAt: manifest.createdAt,
  };
  await settings.update(
    Object.fromEntries(Object.entries(saved).filter(([name]) => settings.get()[name] === DEFAULT_SETTINGS[name])),
  );

  // A colleague's backup must not put their signature over this technician's name.
  const isOwn = foldText(settings.get().technicianName) === foldText(technicianName);
  const signature = listFiles('manifest', manifest).find(({ path }) => path === signaturePath);
  if (signature && isOwn && !settings.get().signaturePath) {
    await settings.setSignature(await archive.readFile(signature));
  }
}
