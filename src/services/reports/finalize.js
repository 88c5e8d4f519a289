import { reportSchema, toTimestamp } from '@fieldslip/rules';
import AppError from '../../helpers/AppError.js';
import { requireActiveCompany } from '../companies/companyRows.js';
import { nextFreeNumber } from '../companies/numbering.js';
import { fileUnderCase } from '../customers/caseRows.js';
import { saveFormCustomer } from '../customers/formCustomer.js';
import { journalFiles } from '../storage/fileJournal.js';
import { draftImages } from './createDraftStore.js';
import { refuseUnready } from './draftChecks.js';
import { finalizeProblems } from './formProblems.js';
import { imagePaths, newReportPath, reportFolder } from './reportFiles.js';
import { storeSignedReport } from './signedReports.js';

/** The draft's images, all in its own folder: the default signature is copied in from Settings. */
async function gatherImages(device, draft) {
  const images = draftImages(draft);
  if (!draft.signatures.technician.isDefault) return images;
  const technician = newReportPath(device, draft.id, 'technician.png');
  await device.files.copy(images.signatures.technician, technician);
  return { ...images, signatures: { ...images.signatures, technician } };
}

/** A signed report is immutable, so one that lacked an image could never be printed or uploaded. */
async function requireFiles({ files }, directory, paths) {
  const existingPaths = await files.list(directory);
  // A power cut can leave a recently written file empty.
  const hasContent = async (path) => existingPaths.includes(path) && (await files.size(path)) > 0;
  const results = await Promise.all(paths.map(hasContent));
  if (results.includes(false)) throw new AppError('errors.draftFileMissing');
}

const documentOf = ({ frozenContent, signatures: { customer, technician } }, numbering, signedAt) => ({
  ...frozenContent,
  ...numbering,
  signatures: [
    { role: 'customer', signerName: customer.signerName, signedAt: customer.signedAt },
    { role: 'technician', signerName: frozenContent.technician, signedAt: technician.signedAt ?? signedAt },
  ],
  signedAt,
});

export async function completeTask(tx, { companyId, taskId }) {
  await tx.run(`UPDATE assigned_tasks SET status = 'done' WHERE companyId = ? AND id = ?`, [companyId, taskId]);
  await tx.run('INSERT OR IGNORE INTO owed_completions (companyId, taskId) VALUES (?, ?)', [companyId, taskId]);
}

/**
 * Turns a draft with both signatures into a signed report. Its files are written first; one transaction then assigns
 * the number, stores the document and queues the upload. Idempotent: a second call returns the same `{ id, number }`.
 * `onCommit(report)` is called right after that transaction.
 */
export const finalize = ({ database, device, draftStore, trash }, id, { onCommit } = {}) =>
  draftStore.inTurn(async () => {
    const draft = await draftStore.read(id);
    if (!draft) {
      const signed = await database.first('SELECT number FROM reports WHERE id = ?', [id]);
      if (!signed) throw new AppError('errors.draftGone');
      return { id, number: signed.number };
    }
    const { companyId, form, createdAt } = draft;
    refuseUnready(draft, finalizeProblems(form, draft.signatures));
    const images = await gatherImages(device, draft);
    await requireFiles(device, reportFolder(id), imagePaths(images));
    const unusedFiles = await trash.findOrphans(reportFolder(id), imagePaths(images));

    const signedReport = await database.transaction(async (tx) => {
      const company = await requireActiveCompany(tx, companyId);
      const numbering = await nextFreeNumber(tx, company);
      const document = reportSchema.validateSync(documentOf(draft, numbering, toTimestamp(device.now())));
      const report = {
        companyId,
        customerId: await saveFormCustomer(tx, companyId, form, device.newId),
        status: 'signed',
        uploadState: company.portalEnabled ? 'pending' : 'none',
        createdAt,
        document,
        images,
        colleagueIds: form.colleagues.map((colleague) => colleague.id),
      };
      await storeSignedReport(tx, report, device.newId);
      if (draft.signatures.technician.isDefault) await journalFiles(tx, device, [images.signatures.technician]);
      await fileUnderCase(tx, report);
      await tx.update('companies', companyId, { nextNumber: numbering.sequence + 1 });
      if (draft.taskId) await completeTask(tx, draft);
      if (unusedFiles.length > 0) await trash.add(tx, unusedFiles);
      return report;
    });
    onCommit?.(signedReport);
    await trash.empty();
    return { id, number: signedReport.document.number };
  });
