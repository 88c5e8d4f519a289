// A restore writes too many images for the file journal, so a power cut can truncate them. Each page of a restore
// therefore journals only a checklist of their sizes, which is compared with the files after the next start.

import { strFromU8, strToU8 } from 'fflate';
import AppError from '../../helpers/AppError.js';
import isSinglePartBackup from '../../helpers/isSinglePartBackup.js';
import { createProgress } from '../../helpers/progress.js';
import { isFlushed, journalFiles } from './fileJournal.js';

export const CHECKLISTS_DIRECTORY = 'restores';

export function createRestoreChecks({ database, device }) {
  const { files } = device;
  // Read once, because only the files of an earlier process can have been through a power cut.
  let checklistsPromise = null;

  async function readChecklist(path) {
    const text = strFromU8(await files.read(path));
    try {
      const { backup, writtenAtMs, images } = JSON.parse(text);
      return { path, backup, canDelete: isFlushed(device, writtenAtMs), unverifiedImages: new Map(images) };
    } catch {
      // The journal repairs every committed checklist, so the page of a truncated one was never stored.
      return { path, canDelete: true, unverifiedImages: new Map() };
    }
  }

  async function readChecklists() {
    try {
      return new Set(await Promise.all((await files.list(CHECKLISTS_DIRECTORY)).map(readChecklist)));
    } catch (error) {
      checklistsPromise = null;
      throw error;
    }
  }

  const getChecklists = () => (checklistsPromise ??= readChecklists());

  async function findTruncatedPaths({ unverifiedImages }, reportId) {
    const truncatedPaths = [];
    for (const { path, size } of unverifiedImages.get(reportId) ?? []) {
      if (!(await files.exists(path)) || (await files.size(path)) < size) truncatedPaths.push(path);
    }
    return truncatedPaths;
  }

  /** A report that is intact or erased leaves `unverifiedImages`, so it is not examined again. */
  async function isDamaged(checklist, reportId) {
    const isTruncated = (await findTruncatedPaths(checklist, reportId)).length > 0;
    if (isTruncated && (await database.first('SELECT 1 FROM reports WHERE id = ?', [reportId]))) return true;
    checklist.unverifiedImages.delete(reportId);
    return false;
  }

  async function listDamagedPaths(reportId) {
    const checklists = [...(await getChecklists())];
    return (await Promise.all(checklists.map((checklist) => findTruncatedPaths(checklist, reportId)))).flat();
  }

  return {
    /** `imagesByReportId` maps to the `{ path, size }` of the images just written from the backup of `manifest`. */
    async addChecklist(tx, { createdAt, part, isLastPart }, imagesByReportId) {
      if (imagesByReportId.size === 0) return;
      const path = `${CHECKLISTS_DIRECTORY}/${device.newId()}.json`;
      const backup = { createdAt, part: isSinglePartBackup({ part, isLastPart }) ? null : part };
      const checklist = { backup, writtenAtMs: device.now().getTime(), images: [...imagesByReportId] };
      await files.write(path, strToU8(JSON.stringify(checklist)));
      await journalFiles(tx, device, [path]);
    },

    listDamagedPaths,

    async requireIntactImages(reportId) {
      if ((await listDamagedPaths(reportId)).length > 0) throw new AppError('backup.damaged.report');
    },

    /** Resolves to the `{ createdAt, part }` of a backup to restore again, or null. A single zip has a null `part`. */
    async findBackupToRestore() {
      const checklists = await getChecklists();
      const yieldToUi = createProgress(Infinity, {});
      for (const checklist of checklists) {
        for (const reportId of checklist.unverifiedImages.keys()) {
          await yieldToUi();
          if (await isDamaged(checklist, reportId)) return checklist.backup;
        }
        checklists.delete(checklist);
        // A checklist that cannot be deleted is only verified again after the next start.
        if (checklist.canDelete) await files.remove(checklist.path).catch(() => {});
      }
      return null;
    },
  };
}
