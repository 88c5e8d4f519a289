import { toTimestamp } from '@fieldslip/rules';
import isSinglePartBackup from '../../../helpers/isSinglePartBackup.js';
import { createProgress } from '../../../helpers/progress.js';
import { SHARE_FOLDER } from '../../storage/createTrash.js';
import { createArchiveWriter } from '../archive/createArchiveWriter.js';
import { getContentChecksum, PART_BYTES } from '../archive/layout.js';
import { forEachPlainRow } from '../plainRows.js';
import { writeZip } from '../zip/writeZip.js';
import { createPdfNamer } from './pdfNames.js';
import { readCompanies, readDraftRecord, readReportRecord } from './readRecords.js';

const OUTGOING_FOLDER = `${SHARE_FOLDER}/backup`;
const ID_BATCH_SIZE = 200;

function fileNameOf({ createdAt, part, isLastPart }) {
  const suffix = isSinglePartBackup({ part, isLastPart }) ? '' : `-part-${part}`;
  return `Fieldslip-backup-${createdAt.slice(0, 10)}${suffix}.zip`;
}

async function readWithPdf({ database, pdf }, id) {
  const report = await database.snapshot((tx) => readReportRecord(tx, id));
  // A print failure does not stop the backup, since the PDF can be printed again from the document.
  return report && { ...report, pdfPath: await pdf.ensure(id).catch(() => null) };
}

/** Adds drafts and reports in the order that they were stored, from `after` until the part is full. */
async function addReports(core, { archive, isFull, after, advance }) {
  const { database, restoreChecks } = core;
  const getPdfName = createPdfNamer(await database.all('SELECT id, name FROM companies'));
  const added = { after, reports: 0, drafts: 0, unprinted: 0, lastReportId: null };
  for (;;) {
    const rows = await database.all('SELECT rowid, id, status FROM reports WHERE rowid > ? ORDER BY rowid LIMIT ?', [
      added.after,
      ID_BATCH_SIZE,
    ]);
    if (rows.length === 0) return { ...added, isLastPart: true };
    for (const { rowid, id, status } of rows) {
      if (isFull()) return { ...added, isLastPart: false };
      const draft = status === 'draft' && (await database.snapshot((tx) => readDraftRecord(tx, id)));
      const report = !draft && (await readWithPdf(core, id));
      if (draft) {
        await archive.add('drafts', { ...draft, contentChecksum: getContentChecksum(draft.frozenContent) });
        added.drafts += 1;
      } else if (report) {
        const contentChecksum = getContentChecksum(report.document);
        const damagedPaths = await restoreChecks.listDamagedPaths(id);
        await archive.add('reports', { ...report, contentChecksum, pdfName: getPdfName(report) }, { damagedPaths });
        added.reports += 1;
        added.unprinted += Number(!report.pdfPath);
        added.lastReportId = id;
      }
      added.after = rowid;
      await advance();
    }
  }
}

async function fillPart(core, zip, { previous, partBytes = PART_BYTES, ...job }) {
  const { database, device, settings } = core;
  const after = previous?.after ?? 0;
  const { total, done } = await database.first('SELECT count(*) AS total, total(rowid <= ?) AS done FROM reports', [
    after,
  ]);
  const advance = createProgress(total, job);
  await advance(done);

  const archive = createArchiveWriter(zip, device.files);
  const added = await addReports(core, { archive, isFull: () => zip.size() >= partBytes, after, advance });
  // Read last, so that counters and issued numbers cover every report above.
  await forEachPlainRow(database, archive.add);
  const companies = await database.snapshot(readCompanies);

  const heading = {
    createdAt: previous?.createdAt ?? toTimestamp(device.now()),
    part: (previous?.part ?? 0) + 1,
    isLastPart: added.isLastPart,
  };
  const { lastBackupAt, ...preferences } = settings.get();
  return { ...added, ...heading, lostFiles: await archive.finish({ ...heading, companies, settings: preferences }) };
}

/**
 * Writes a backup's first part, or the one after `previous`, in that one's place: the phone needs room for only one.
 * @returns {Promise<{ path, fileName, bytes, part, isLastPart, reports, drafts, unprinted, lostFiles }>}
 */
export async function writePart(core, options = {}) {
  const { files, now, newId } = core.device;
  // A folder of its own, since a cancelled backup may still be tidying up as the next begins.
  const folder = `${OUTGOING_FOLDER}/${newId()}`;
  const unfinishedPath = `${folder}/unfinished`;
  await files.remove(OUTGOING_FOLDER);
  try {
    let part;
    const bytes = await writeZip({ files, path: unfinishedPath, modifiedAt: now() }, async (zip) => {
      part = await fillPart(core, zip, options);
    });
    const fileName = fileNameOf(part);
    const path = `${folder}/${fileName}`;
    await files.move(unfinishedPath, path);
    return { ...part, path, fileName, bytes };
  } catch (error) {
    await files.remove(folder);
    throw error;
  }
}
