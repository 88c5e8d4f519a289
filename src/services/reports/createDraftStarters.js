import { toTimestamp } from '@fieldslip/rules';
import AppError from '../../helpers/AppError.js';
import { requireActiveCompany } from '../companies/companyRows.js';
import { readCustomer } from '../customers/customerRows.js';
import { findFormCustomer } from '../customers/formCustomer.js';
import { latestVisitId } from '../history/summaries.js';
import { journalFiles } from '../storage/fileJournal.js';
import { blankForm, continuationFields, correctionFields, createCustomerFields, taskFields } from './draftForms.js';
import { newReportPath } from './reportFiles.js';
import { readSignedReport } from './signedReports.js';
import { storeWithFiles } from './storeWithFiles.js';

async function requireReport(tx, id, { correction }) {
  const report = await readSignedReport(tx, id);
  if (!report) throw new AppError('errors.reportGone');
  if (correction && report.isReplaced)
    throw new AppError('errors.alreadyCorrected', { values: { number: report.number } });
  return report;
}

const listPhotoPaths = ({ photos = [] }) => photos.flatMap(({ path, printPath }) => [path, printPath]);

const updateCorrectionState = (tx, draftId, report, isCorrection) =>
  tx.run('UPDATE drafts SET isCorrection = ?, customerRemarks = ?, editCount = 0 WHERE reportId = ?', [
    isCorrection,
    isCorrection ? report.document.customerRemarks : '',
    draftId,
  ]);

/** The ways a draft begins: blank, for a customer, for a task, or from a signed report. */
export function createDraftStarters(core) {
  const { database, device, draftStore } = core;
  const { newId } = device;

  async function insertDraft(tx, { id = newId(), companyId, caseId, previousReportId, taskId }, fields) {
    await requireActiveCompany(tx, companyId);
    const now = device.now();
    const createdAt = toTimestamp(now);
    await tx.insert('reports', { id, companyId, caseId: caseId ?? newId(), previousReportId, taskId, createdAt });
    await tx.insert('drafts', { reportId: id, form: JSON.stringify({ ...blankForm(now), ...fields }) });
    return id;
  }

  const carriedOver = async (tx, report) =>
    continuationFields(report, await readCustomer(tx, report.customerId), newId);

  // A correction has its own files, so that it stays whole if the original is erased.
  async function copyPhotos(draftId, { document, images }) {
    const photos = [];
    for (const [position, { id, takenAt, caption }] of document.photos.entries()) {
      const [path, printPath] = ['photo.jpg', 'print.jpg'].map((name) => newReportPath(device, draftId, name));
      await device.files.copy(images.photos[position].path, path);
      await device.files.copy(images.photos[position].printPath, printPath);
      const { width, height } = images.photos[position];
      photos.push({ id, takenAt, caption, path, printPath, originalPath: path, width, height, marks: [] });
    }
    return photos;
  }

  async function createFollowUpFields(draftId, report, isCorrection) {
    if (!isCorrection) return carriedOver(database, report);
    return { ...correctionFields(report, newId), photos: await copyPhotos(draftId, report) };
  }

  /** Resets a continuation's form, to a copy of the previous report if `correction` is set or else to a next visit. */
  const setCorrection = (id, correction) =>
    draftStore.withOpenDraft(id, async (draft) => {
      if (draft.isCorrection === correction) return;
      const report = await requireReport(database, draft.previousReportId, { correction });
      const fields = await createFollowUpFields(id, report, correction);
      await database.transaction(async (tx) => {
        await draftStore.writeForm(tx, draft, { ...blankForm(device.now()), ...fields });
        await updateCorrectionState(tx, id, report, correction);
        await journalFiles(tx, device, listPhotoPaths(fields));
      });
    });

  /** Starts a continuation or a correction of the signed report `reportId`. Returns the draft's id. */
  const continueFrom = (reportId, { correction = false } = {}) =>
    draftStore.inTurn(async () => {
      const id = newId();
      const report = await requireReport(database, reportId, { correction });
      const { companyId, caseId } = report;
      await storeWithFiles(core, [id], {
        writeFiles: () => createFollowUpFields(id, report, correction),
        async writeRows(tx, fields) {
          await insertDraft(tx, { id, companyId, caseId, previousReportId: reportId }, fields);
          await updateCorrectionState(tx, id, report, correction);
          await journalFiles(tx, device, listPhotoPaths(fields));
        },
      });
      return id;
    });

  return {
    continueFrom,
    setCorrection,

    /** A draft in a new case. */
    start: ({ companyId, customerId }) =>
      database.transaction(async (tx) => {
        const customer = await readCustomer(tx, customerId);
        return insertDraft(tx, { companyId }, customer && createCustomerFields(customer));
      }),

    /** The task's one draft, started now if there is none. */
    startForTask: (companyId, taskId) =>
      database.transaction(async (tx) => {
        const ids = [companyId, taskId];
        const begun = await tx.first(
          `SELECT id FROM reports WHERE companyId = ? AND taskId = ? AND status = 'draft'`,
          ids,
        );
        if (begun) return begun.id;
        const task = await tx.first(
          `SELECT * FROM assigned_tasks WHERE companyId = ? AND id = ? AND status = 'open'`,
          ids,
        );
        if (!task) throw new AppError('errors.taskGone');

        const previous = await readSignedReport(tx, await latestVisitId(tx, companyId, task.caseId));
        // The office copies a follow-up task's customer from the previous report.
        const customer = await findFormCustomer(tx, companyId, {
          customerId: previous?.customerId,
          initialCustomer: previous?.document.customer,
          customer: { ...task, name: task.customerName },
        });
        const fields = { ...(previous && (await carriedOver(tx, previous))), ...taskFields(task, customer) };
        return insertDraft(tx, { companyId, caseId: task.caseId, previousReportId: previous?.id, taskId }, fields);
      }),
  };
}
