import { visitCompanyDeletion, visitCompanyForm, visitCompanySwitcher, visitLinkedCompany } from './companySegments.js';
import { visitContinuation, visitEditorModals, visitNewDraft, visitSigning, visitTaskDraft } from './editorSegments.js';
import {
  visitBackendFailures,
  visitDamagedRestore,
  visitDeviceFailures,
  visitRecoveryScreen,
  visitStartFailure,
} from './failureSegments.js';
import { visitAllReports, visitCustomers } from './historySegments.js';
import { visitBackup, visitSettings } from './settingsSegments.js';
import { visitEmptyScreens, visitRestoreAndScan } from './setupSegments.js';

export { SIMULATED_ERROR } from './failureSegments.js';
export { startTour } from './startTour.js';

/** Loads the tour's records without reporting the checkpoints on the way. */
const loadRecords = (tour) => visitRestoreAndScan({ ...tour, checkpoint: (name, locator) => locator.waitFor() });

/** Every screen and dialog of the app. Each list runs in order on a fresh install; a segment starts and ends on Home. */
export const SEGMENTS_BY_AREA = {
  'setup and companies': [
    visitEmptyScreens,
    visitRestoreAndScan,
    visitCompanySwitcher,
    visitLinkedCompany,
    visitCompanyForm,
    visitCompanyDeletion,
  ],
  'editor and signing': [
    loadRecords,
    visitNewDraft,
    visitTaskDraft,
    visitContinuation,
    visitEditorModals,
    visitSigning,
  ],
  'history and failures': [
    loadRecords,
    visitCustomers,
    visitAllReports,
    visitBackendFailures,
    visitDeviceFailures,
    visitRecoveryScreen,
  ],
  'settings and backup': [loadRecords, visitSettings, visitBackup, visitDamagedRestore, visitStartFailure],
};
