import { cleanText } from '@fieldslip/rules';
import AppError from '../../helpers/AppError.js';
import { timestampOf, visitMinutes } from '../../helpers/moments.js';
import { SHARE_FOLDER } from '../storage/createTrash.js';
import { createDraftStarters } from './createDraftStarters.js';
import { eraseReports } from './eraseReports.js';
import { titleOf } from './formContent.js';

/** A company's drafts with their forms, newest first. */
export async function readDraftForms(tx, companyId) {
  const rows = await tx.all(
    `SELECT id, caseId, createdAt, form FROM drafts CROSS JOIN reports ON id = reportId
     WHERE companyId = ? ORDER BY drafts.rowid DESC`,
    [companyId],
  );
  return rows.map((row) => ({ ...row, form: JSON.parse(row.form) }));
}

export function draftSummary({ id, caseId, createdAt, form }) {
  const minutes = visitMinutes(form);
  return {
    id,
    caseId,
    number: null,
    status: 'draft',
    uploadState: 'none',
    customerName: cleanText(form.customer.name),
    workType: form.workType,
    arrivalAt: timestampOf(form.arrival) ?? createdAt,
    totalMinutes: minutes < 0 ? null : minutes,
    title: titleOf(form),
    isReplaced: false,
    hasClash: false,
  };
}

/** Reports still being written. A draft keeps its customer and case to itself until it is finalized. */
export function createDrafts(core) {
  const { database, draftStore, trash } = core;
  return {
    ...createDraftStarters(core),
    list: async (companyId) => (await readDraftForms(database, companyId)).map(draftSummary),

    /** Resolves to the draft, or null, after every save that was called earlier. */
    get: (id) => draftStore.inTurn(() => draftStore.read(id)),

    /** Stores the form as typed, valid or not. */
    save: (id, form) =>
      draftStore.withDraft(id, async (draft) => {
        if (JSON.stringify(form) === JSON.stringify(draft.form)) return;
        if (draft.isLocked) throw new AppError('errors.draftLocked');
        await draftStore.writeForm(database, draft, form);
      }),

    discard: (id) =>
      draftStore.withDraft(id, async (draft) => {
        await database.transaction(async (tx) => {
          await eraseReports({ tx, trash }, [draft]);
          await trash.add(tx, [`${SHARE_FOLDER}/${id}`]);
        });
        await trash.empty();
      }),
  };
}
