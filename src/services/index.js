import { createListeners } from '../helpers/listeners.js';
import { createBackup } from './backup/index.js';
import { createColleagues } from './companies/createColleagues.js';
import { createCompanies } from './companies/createCompanies.js';
import { createCases } from './customers/createCases.js';
import { createCustomers } from './customers/createCustomers.js';
import { openDatabase } from './database/openDatabase.js';
import { createEquipment } from './history/createEquipment.js';
import { createHistory } from './history/createHistory.js';
import { createSuggestions } from './history/createSuggestions.js';
import createPdf from './pdf/index.js';
import { createDrafts } from './reports/createDrafts.js';
import { createDraftStore } from './reports/createDraftStore.js';
import { createPhotos } from './reports/createPhotos.js';
import { createReports } from './reports/createReports.js';
import { createSigning } from './reports/createSigning.js';
import { openSettings } from './settings/openSettings.js';
import { createRestoreChecks } from './storage/createRestoreChecks.js';
import { createTrash } from './storage/createTrash.js';
import { sweep } from './storage/sweep.js';
import { finishWipe, wipe } from './storage/wipe.js';
import { createPendingCodes } from './sync/createPendingCodes.js';
import { createSync } from './sync/index.js';

// Each is handed those before it.
const FACTORIES = {
  trash: createTrash,
  restoreChecks: createRestoreChecks,
  pendingCodes: createPendingCodes,
  companies: createCompanies,
  colleagues: createColleagues,
  draftStore: createDraftStore,
  drafts: createDrafts,
  photos: createPhotos,
  signing: createSigning,
  reports: createReports,
  customers: createCustomers,
  cases: createCases,
  history: createHistory,
  equipment: createEquipment,
  suggestions: createSuggestions,
  pdf: createPdf,
  sync: createSync,
  backup: createBackup,
};

/** Opens the phone's data and builds every service on the device and backend that the entry point hands in. */
export async function createServices({ device, backend }) {
  const core = { device, backend };
  // Settings load first, so that their failure leaves no open connection behind.
  core.settings = await openSettings(core);
  core.database = await openDatabase(device.sqlite);
  for (const [name, create] of Object.entries(FACTORIES)) core[name] = create(core);
  await finishWipe(core);
  // Tidying must not keep anyone from their reports, on a full disk least of all. The next start tries again.
  await sweep(core).catch(() => {});

  const wipeListeners = createListeners();
  return {
    ...core,
    start: async () => core.sync.start(),
    stop: async () => core.sync.stop(),
    onWiped: wipeListeners.subscribe,

    /** Deletes all data. These same services then go on as on a fresh install. */
    async wipe() {
      await core.sync.stop();
      try {
        await core.draftStore.inTurn(() => wipe(core));
      } finally {
        wipeListeners.notify();
        core.database.notify();
        await core.sync.start();
      }
    },
  };
}
