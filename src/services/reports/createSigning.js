import { cleanText, REPORT_FORMAT, reportContentSchema, shortText, toTimestamp } from '@fieldslip/rules';
import i18n from '../../../i18n.js';
import AppError from '../../helpers/AppError.js';
import { journalFiles } from '../storage/fileJournal.js';
import { draftImages } from './createDraftStore.js';
import { refuseUnready } from './draftChecks.js';
import { finalize } from './finalize.js';
import { formContent, titleOf } from './formContent.js';
import { formProblems } from './formProblems.js';
import { newReportPath } from './reportFiles.js';

export const signerNameSchema = shortText().required('signerNameRequired');

function contentOf({ id, company, caseId, caseTitle, previous, isCorrection, taskId, form, customerRemarks }) {
  const { name, vatNumber, address, phone, email } = company;
  return {
    format: REPORT_FORMAT,
    id,
    language: i18n.language,
    company: { name, vatNumber, address, phone, email },
    case: { id: caseId, title: caseTitle ?? titleOf(form) },
    previous: previous && { id: previous.id, number: previous.number },
    correction: isCorrection ? { originalId: previous.visitId, revision: previous.revision + 1 } : null,
    taskId,
    ...formContent(form),
    customerRemarks: cleanText(customerRemarks),
  };
}

/** From the customer's review to the signed report. The customer's signature freezes what they saw. */
export function createSigning(core) {
  const { database, device, draftStore, settings, trash } = core;

  async function writeSignature(reportId, { role, signerName, png }) {
    const pngPath = newReportPath(device, reportId, `${role}.png`);
    await device.files.write(pngPath, png);
    return { id: device.newId(), reportId, role, signerName, pngPath, signedAt: toTimestamp(device.now()) };
  }

  async function dropSignature(tx, { id, signatures }, role) {
    if (!signatures[role] || signatures[role].isDefault) return;
    await tx.run('DELETE FROM signatures WHERE reportId = ? AND role = ?', [id, role]);
    await trash.add(tx, [signatures[role].pngPath]);
  }

  async function copyLogo({ id, company }) {
    if (!company.logoPath) return null;
    const logoPath = newReportPath(device, id, 'logo.png');
    await device.files.copy(company.logoPath, logoPath);
    return logoPath;
  }

  // Only a default for later drafts, so a failure must not reject a signature that is already stored.
  async function rememberTechnicianName(technicianName) {
    if (!settings.get().technicianName) await settings.update({ technicianName }).catch(() => {});
  }

  return {
    finalize: (id, options) => finalize(core, id, options),

    /** The draft as the customer reads it. `editCount` goes back with their signature, as proof of what they saw. */
    review: (id) =>
      draftStore.withDraft(id, (draft) => ({
        problems: formProblems(draft.form),
        content: draft.frozenContent ?? contentOf(draft),
        images: draftImages(draft),
        editCount: draft.editCount,
      })),

    saveRemarks: (id, remarks) =>
      draftStore.withOpenDraft(id, async () => {
        await database.run('UPDATE drafts SET customerRemarks = ? WHERE reportId = ?', [remarks, id]);
      }),

    signAsCustomer: (id, { signerName, png, editCount }) =>
      draftStore.withOpenDraft(id, async (draft) => {
        if (editCount !== draft.editCount) throw new AppError('errors.changedSinceReview');
        refuseUnready(draft, formProblems(draft.form));
        const content = await reportContentSchema.validate(contentOf(draft));
        const signature = await writeSignature(id, {
          role: 'customer',
          signerName: await signerNameSchema.validate(signerName),
          png,
        });
        const logoPath = await copyLogo(draft);
        await database.transaction(async (tx) => {
          // Pins a technician's name that was only filled in from Settings.
          await draftStore.writeForm(tx, draft, draft.form);
          await tx.insert('signatures', signature);
          await journalFiles(tx, device, [signature.pngPath, logoPath]);
          await tx.update('reports', id, { document: JSON.stringify(content), logoPath });
        });
        await rememberTechnicianName(content.technician);
      }),

    signAsTechnician: (id, { png }) =>
      draftStore.withDraft(id, async (draft) => {
        const signature = await writeSignature(id, { role: 'technician', signerName: draft.form.technicianName, png });
        await database.transaction(async (tx) => {
          await dropSignature(tx, draft, 'technician');
          await tx.insert('signatures', signature);
          await journalFiles(tx, device, [signature.pngPath]);
        });
        await trash.empty();
      }),

    /** Opens the form again, at the price of the customer's signature. */
    unlock: (id) =>
      draftStore.withDraft(id, async (draft) => {
        await database.transaction(async (tx) => {
          await dropSignature(tx, draft, 'customer');
          await tx.update('reports', id, { document: null, logoPath: null });
          if (draft.logoPath) await trash.add(tx, [draft.logoPath]);
        });
        await trash.empty();
      }),
  };
}
