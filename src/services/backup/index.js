import { SHARE_FOLDER } from '../storage/createTrash.js';
import { confirmSaved, countOverdue, readFacts } from './facts.js';
import { applyRestore } from './restoring/applyRestore.js';
import { planRestore } from './restoring/planRestore.js';
import { writePart } from './saving/writePart.js';

/** Backups out and in. The long steps take a `job`: `{ onProgress(share done), signal }`. */
export function createBackup(core) {
  const { files, sharing, newId } = core.device;

  // Never fails: what stays in the share folder goes at the next start.
  const discard = ({ folder }) => files.remove(folder).catch(() => {});

  return {
    facts: () => readFacts(core),
    countOverdue: () => countOverdue(core),
    writePart: (options) => writePart(core, options),
    share: ({ path, fileName }) => sharing.share(path, { mimeType: 'application/zip', title: fileName }),

    /** The share sheet never says whether anything was saved, so only the user's word counts. */
    confirmSaved: (part) => confirmSaved(core, part),

    /** Takes over the picked files and checks them. The plan that it answers is restored or not, then discarded. */
    async inspect(uris, job = {}) {
      const folder = `${SHARE_FOLDER}/restore-${newId()}`;
      const paths = uris.map((_, index) => `${folder}/${index}.zip`);
      try {
        for (const [index, uri] of uris.entries()) await files.adopt(uri, paths[index]);
        return { folder, ...(await planRestore(core, paths, job)) };
      } catch (error) {
        await discard({ folder });
        throw error;
      }
    },

    restore: (plan, choices, job = {}) => applyRestore(core, plan, choices, job),
    discard,
  };
}
