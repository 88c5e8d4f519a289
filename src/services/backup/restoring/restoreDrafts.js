import { eraseReports } from '../../reports/eraseReports.js';
import { reportFolder } from '../../reports/reportFiles.js';
import { storeWithFiles } from '../../reports/storeWithFiles.js';
import { journalFiles } from '../../storage/fileJournal.js';
import { listFiles } from '../archive/layout.js';
import { readDraftRecord } from '../saving/readRecords.js';

async function insertDraft(tx, newId, id, draft, mapPath) {
  const { companyId, caseId, previousReportId, taskId, createdAt, form, customerRemarks, isCorrection } = draft;
  const taskHasDraft = await tx.first(`SELECT 1 FROM reports WHERE companyId = ? AND taskId = ? AND status = 'draft'`, [
    companyId,
    taskId,
  ]);
  await tx.insert('reports', {
    id,
    companyId,
    caseId,
    previousReportId,
    taskId: taskHasDraft ? null : taskId,
    createdAt,
    logoPath: mapPath(draft.logoPath),
    document: draft.frozenContent && JSON.stringify({ ...draft.frozenContent, id }),
  });
  const photos = form.photos.map((photo) => ({
    ...photo,
    path: mapPath(photo.path),
    printPath: mapPath(photo.printPath),
    originalPath: mapPath(photo.originalPath),
  }));
  await tx.insert('drafts', {
    reportId: id,
    form: JSON.stringify({ ...form, photos }),
    customerRemarks,
    isCorrection,
    wasRestored: true,
  });
  for (const { role, signerName, pngPath, signedAt } of draft.signatures) {
    await tx.insert('signatures', { id: newId(), reportId: id, role, signerName, pngPath: mapPath(pngPath), signedAt });
  }
}

/** A draft takes a new id, since its old one may by now be a signed report's, on another phone or at the office. */
function storeUnderNewId(restore, draft, { readFile, replacesOriginal = false }) {
  const { device, trash } = restore;
  const id = device.newId();
  const mapPath = (path) => path && reportFolder(id) + path.slice(reportFolder(draft.id).length);
  return storeWithFiles(restore, [id], {
    async writeFiles() {
      for (const file of listFiles('drafts', draft)) await device.files.write(mapPath(file.path), await readFile(file));
    },
    async writeRows(tx) {
      if (replacesOriginal) await eraseReports({ tx, trash }, [draft]);
      await insertDraft(tx, device.newId, id, draft, mapPath);
      const paths = listFiles('drafts', draft).map(({ path }) => mapPath(path));
      await journalFiles(tx, device, paths);
      await tx.run('INSERT OR IGNORE INTO restored_drafts (originalId) VALUES (?)', [draft.id]);
    },
  });
}

/** Makes way for a signed report whose id is still a draft's on this phone, and keeps what was typed in that draft. */
export async function moveDraftAside(restore, id) {
  const { database, device, trash } = restore;
  const draft = await database.snapshot((tx) => readDraftRecord(tx, id));
  await storeUnderNewId(restore, draft, { readFile: ({ path }) => device.files.read(path), replacesOriginal: true });
  await trash.empty();
}

/** Adds a page's drafts, but for those that this phone has, has finalized or has restored before. */
export async function restoreDrafts(restore, drafts) {
  const { database, archive, companies, customerIds, outcome, advance } = restore;
  for (const draft of drafts) {
    await advance();
    const isKnown = await database.first(
      'SELECT 1 FROM reports WHERE id = ?1 UNION ALL SELECT 1 FROM restored_drafts WHERE originalId = ?1',
      [draft.id],
    );
    if (isKnown) continue;
    const { customerId } = draft.form;
    const form = { ...draft.form, customerId: customerIds.get(customerId) ?? customerId };
    const local = { ...draft, form, companyId: companies.get(draft.companyId).id };
    await storeUnderNewId(restore, local, { readFile: archive.readFile });
    outcome.drafts += 1;
  }
}
