import { Mutex } from 'async-mutex';
import { createListeners } from '../../helpers/listeners.js';
import { deleteJournalEntries, journalFiles } from '../storage/fileJournal.js';

const STORAGE_KEY = 'settings';
export const SETTINGS_FOLDER = 'settings';

export const DEFAULT_SETTINGS = Object.freeze({
  technicianName: '',
  signaturePath: null,
  dictationLanguage: 'el',
  leadMinutes: 60,
  language: 'system',
  theme: 'system',
  activeCompanyId: null,
  lastBackupAt: null,
});

/** The user's settings, read once. A change shows only after it is stored. */
export async function openSettings(core) {
  const { keyValue, files, newId } = core.device;
  const queue = new Mutex();
  const listeners = createListeners();
  let current = { ...DEFAULT_SETTINGS, ...JSON.parse(await keyValue.getItem(STORAGE_KEY)) };

  function show(settings) {
    current = settings;
    listeners.notify();
  }

  const update = (changes) =>
    queue.runExclusive(async () => {
      const settings = { ...current, ...changes };
      await keyValue.setItem(STORAGE_KEY, JSON.stringify(settings));
      show(settings);
    });

  async function removeSignatureFile(path) {
    await deleteJournalEntries(core.database, [path]);
    await files.remove(path);
  }

  return {
    get: () => current,
    subscribe: listeners.subscribe,
    update,
    forget: () => show(DEFAULT_SETTINGS),

    /** Stores the default signature's PNG, or removes it for null. */
    async setSignature(png) {
      const previousPath = current.signaturePath;
      const signaturePath = png && `${SETTINGS_FOLDER}/signature-${newId()}.png`;
      if (png) await files.write(signaturePath, png);
      await journalFiles(core.database, core.device, [signaturePath]);
      await update({ signaturePath });
      // The setting is already stored. If this removal fails, the start-up cleanup deletes the file.
      if (previousPath) await removeSignatureFile(previousPath).catch(() => {});
    },
  };
}
