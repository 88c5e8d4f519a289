import { createListeners } from '../../helpers/listeners.js';
import { companyStatus, reportStatus } from './deliveryStatus.js';
import { requeueRefused } from './errands/refusals.js';
import { confirmCode, getCodeStatus, previewCode, readGalleryCodes } from './setupCodes.js';
import { startSession } from './startSession.js';
import { listTasks, openTaskCounts } from './taskRows.js';

const SIGNED_SINCE = 'FROM report_summaries WHERE companyId = ? AND signedAtMs >= ?';

/** Everything between the phone and its offices. Nothing goes over the network or is scheduled before `start`. */
export function createSync(core) {
  const { backend, database, device, settings } = core;
  const progress = createListeners();
  const underWay = new Set();
  let session = null;

  // Background work that fails leaves SQLite as it was, and the next occasion takes it up again.
  function track(work) {
    const ending = work.catch(() => {}).then(() => underWay.delete(ending));
    underWay.add(ending);
    return work;
  }

  async function settled() {
    while (underWay.size > 0) await Promise.all(underWay);
  }

  async function writeAndSend(write) {
    const result = await database.transaction(write);
    session?.hurry();
    return result;
  }

  return {
    start() {
      session ??= startSession(core, { track, onProgress: progress.notify });
    },

    /** Abandons the requests in flight. Once it resolves, nothing more is written. */
    async stop() {
      session?.end();
      session = null;
      await settled();
    },

    /** Resolves when nothing is under way. A retry may still be waiting for its time. */
    settled,

    /** Tries all that is owed, and resolves once every company's roster and tasks have been asked for. */
    refresh: async () => session?.catchUp(),

    lookupVat: (vat) => backend.registry.lookupVat(vat),

    previewCode: (text) => previewCode(database, [text]),

    async previewGalleryCode() {
      const texts = await readGalleryCodes(device);
      return texts && previewCode(database, texts);
    },

    /** Confirms a code and answers its company's id. It waits for the roster, which brings this phone's own prefix. */
    async link(code, choices) {
      const id = await writeAndSend((tx) => confirmCode(tx, core, code, choices));
      await session?.refresh(id);
      await settings.update({ activeCompanyId: id });
      return id;
    },

    getCodeStatus: (companyId, code) => getCodeStatus(core, companyId, code),

    tasks: (companyId) => listTasks(database, companyId),
    openTaskCounts: () => openTaskCounts(database),

    reminderState: async () => session?.reminderState(),

    /** Asks for the permission and answers it. Android files reminders under `channelName`. */
    async allowReminders(channelName) {
      const permission = await device.reminders.requestPermission(channelName);
      await session?.renewReminders();
      return permission;
    },

    companyStatus: (companyId) => database.snapshot((tx) => companyStatus(tx, companyId)),
    reportStatus: (reportId) => database.snapshot((tx) => reportStatus(tx, reportId)),
    progressOf: (reportId) => session?.progressOf(reportId),
    subscribeToProgress: progress.subscribe,

    setUploads: (companyId, isOn) => writeAndSend((tx) => tx.update('companies', companyId, { portalEnabled: isOn })),
    retryAll: (companyId) => writeAndSend((tx) => requeueRefused(tx, companyId)),

    send: (reportId) =>
      writeAndSend((tx) =>
        tx.run(`UPDATE reports SET uploadState = 'pending' WHERE id = ? AND status <> 'draft'`, [reportId]),
      ),

    countSince: async (companyId, since) =>
      (await database.first(`SELECT count(*) AS count ${SIGNED_SINCE}`, [companyId, since.getTime()])).count,

    /** Queues those that were sent before too, which refills an office that lost data. */
    sendSince: (companyId, since) =>
      writeAndSend((tx) =>
        tx.run(`UPDATE reports SET uploadState = 'pending' WHERE id IN (SELECT reportId ${SIGNED_SINCE})`, [
          companyId,
          since.getTime(),
        ]),
      ),
  };
}
