import { Mutex } from 'async-mutex';
import AppError from '../../helpers/AppError.js';
import { readCompany } from '../companies/companyRows.js';
import { formContent } from './formContent.js';
import { readCaseLink } from './readCaseLink.js';

/** The images that a draft would be printed with. Until the customer signs, the logo is the company's own file. */
export const draftImages = ({ isLocked, logoPath, company, form, signatures }) => ({
  logo: isLocked ? logoPath : company.logoPath,
  photos: form.photos.map(({ id, path, printPath, width, height }) => ({ id, path, printPath, width, height })),
  signatures: { customer: signatures.customer?.pngPath ?? null, technician: signatures.technician?.pngPath ?? null },
});

/** Equal for two forms that give the same report, such as with the times `1230` and `12:30`. */
const serializeContent = (form) => JSON.stringify([formContent(form), form.photos.map(({ path }) => path)]);

/** Reads and changes stored drafts, for the services that edit, sign and finalize them. */
export function createDraftStore({ database, settings }) {
  // A step writes files as well as rows, so the database's own queue is not enough to keep steps apart.
  const queue = new Mutex();

  // The name and signature from Settings are filled in on reading, so a draft begun before they were set gets them too.
  async function withTechnician(tx, { id, companyId, form }) {
    const { technicianName: ownName, signaturePath } = settings.get();
    const rosterRow = await tx.first('SELECT fullName FROM technicians WHERE companyId = ? AND isSelf', [companyId]);
    const technicianName = form.technicianName || ownName || (rosterRow?.fullName ?? '');
    const signatures = {
      customer: null,
      technician: signaturePath && {
        signerName: technicianName,
        pngPath: signaturePath,
        signedAt: null,
        isDefault: true,
      },
    };
    const drawn = await tx.all('SELECT role, signerName, pngPath, signedAt FROM signatures WHERE reportId = ?', [id]);
    for (const { role, ...signature } of drawn) signatures[role] = { ...signature, isDefault: false };
    return { form: { ...form, technicianName }, signatures };
  }

  const read = (id) =>
    database.snapshot(async (tx) => {
      const row = await tx.first(
        `SELECT reports.id, companyId, caseId, title AS caseTitle, taskId, previousReportId, logoPath, createdAt, document,
                form, customerRemarks, isCorrection, wasRestored, editCount
         FROM drafts JOIN reports ON reports.id = reportId
         LEFT JOIN (SELECT companyId, id AS caseId, title FROM cases) USING (companyId, caseId) WHERE reportId = ?`,
        [id],
      );
      if (!row) return null;
      const { document, ...draft } = { ...row, form: JSON.parse(row.form) };
      const company = await readCompany(tx, row.companyId);
      const caseLink = await readCaseLink(tx, draft);
      return {
        ...draft,
        ...(await withTechnician(tx, draft)),
        company,
        companyName: company.name,
        ...caseLink,
        frozenContent: JSON.parse(document),
        isLocked: document !== null,
        isCorrection: Boolean(row.isCorrection && caseLink.previous),
        wasRestored: Boolean(row.wasRestored),
      };
    });

  const inTurn = (work) => queue.runExclusive(work);

  const withDraft = (id, work) =>
    inTurn(async () => {
      const draft = await read(id);
      if (!draft) throw new AppError('errors.draftGone');
      return work(draft);
    });

  return {
    read,
    inTurn,
    withDraft,

    /** Runs a step that changes what the customer would sign. */
    withOpenDraft: (id, work) =>
      withDraft(id, (draft) => {
        if (draft.isLocked) throw new AppError('errors.draftLocked');
        return work(draft);
      }),

    /** Increments `editCount` only if the content changes, so reformatting a field never invalidates a review. */
    writeForm: (tx, draft, form) =>
      tx.run('UPDATE drafts SET form = ?, editCount = editCount + ? WHERE reportId = ?', [
        JSON.stringify(form),
        serializeContent(form) === serializeContent(draft.form) ? 0 : 1,
        draft.id,
      ]),
  };
}
