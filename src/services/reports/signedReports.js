import { foldText, reportSearchText, versionOf } from '@fieldslip/rules';
import { numberKeyOf, recordIssuedNumber } from '../companies/numbering.js';
import { HAS_CLASH } from '../history/summaries.js';
import { titleOf } from './formContent.js';

/** A signed report with its document and the paths of its images, or null. */
export async function readSignedReport(tx, id) {
  const row = await tx.first(
    `SELECT id, reports.companyId, customerId, reports.caseId, number, status, uploadState, pdfPath, createdAt,
            document, logoPath, visitId, isReplaced, ${HAS_CLASH} AS hasClash
     FROM reports JOIN report_summaries AS summary ON reportId = id WHERE id = ?`,
    [id],
  );
  if (!row) return null;
  const { logoPath, visitId, ...report } = row;
  const photos = await tx.all(
    'SELECT id, path, printPath, width, height FROM photos WHERE reportId = ? ORDER BY position',
    [id],
  );
  const signatures = await tx.all('SELECT role, pngPath FROM signatures WHERE reportId = ?', [id]);
  const colleagues = await tx.all('SELECT technicianId FROM report_colleagues WHERE reportId = ? ORDER BY position', [
    id,
  ]);
  const replacedBy = await tx.first(
    `SELECT id, number FROM report_summaries JOIN reports ON id = reportId WHERE visitId = ? AND isReplaced = 0 AND id <> ?`,
    [visitId, id],
  );
  return {
    ...report,
    document: JSON.parse(row.document),
    images: {
      logo: logoPath,
      photos,
      signatures: Object.fromEntries(signatures.map(({ role, pngPath }) => [role, pngPath])),
    },
    colleagueIds: colleagues.map(({ technicianId }) => technicianId),
    isReplaced: Boolean(row.isReplaced),
    hasClash: Boolean(row.hasClash),
    replacedBy,
  };
}

function linesOf({ companyId, document, images, colleagueIds }, newId) {
  return {
    equipment_lines: document.equipment.map(({ model, serial }) => ({
      id: newId(),
      companyId,
      model,
      serial,
      modelKey: foldText(model),
      serialKey: foldText(serial),
    })),
    part_lines: document.parts.map(({ description, code, quantity }) => ({
      id: newId(),
      companyId,
      description,
      code,
      quantity,
      descriptionKey: foldText(description),
      codeKey: foldText(code),
    })),
    photos: document.photos.map(({ id, takenAt }, position) => {
      const { path, printPath, width, height } = images.photos[position];
      return { position, id, path, printPath, width, height, takenAt };
    }),
    signatures: document.signatures.map(({ role, signerName, signedAt }) => ({
      id: newId(),
      role,
      signerName,
      pngPath: images.signatures[role],
      signedAt,
    })),
    report_colleagues: colleagueIds.map((technicianId, position) => ({ position, technicianId })),
  };
}

async function storeSummary(tx, { companyId, customerId, document }) {
  const { visitId, revision } = versionOf(document);
  await tx.insert('report_summaries', {
    reportId: document.id,
    companyId,
    customerId,
    caseId: document.case.id,
    visitId,
    revision,
    signedAtMs: Date.parse(document.signedAt),
    arrivalAt: document.arrivalAt,
    totalMinutes: document.totalMinutes,
    numberKey: numberKeyOf(document.number),
    customerName: document.customer.name,
    title: titleOf(document),
    searchText: reportSearchText(document),
  });
  await tx.run(
    `UPDATE report_summaries SET isReplaced = 1 WHERE visitId = ?1 AND reportId <> (
       SELECT reportId FROM report_summaries WHERE visitId = ?1 ORDER BY revision DESC, signedAtMs DESC, reportId DESC)`,
    [visitId],
  );
}

/**
 * Writes every row of a signed report from its document, in place of a draft with its id if there is one, and records
 * its number as issued. `report` has the shape that `readSignedReport` answers. The files, the customer, the case and
 * the company's counter are the caller's.
 */
export async function storeSignedReport(tx, report, newId) {
  const { companyId, document, images, createdAt, status, uploadState, pdfPath } = report;
  const { id, number, taskId, signedAt, workType, arrivalAt, departureAt, totalMinutes, diagnosis, tasksDone } =
    document;
  await tx.run(`DELETE FROM reports WHERE id = ? AND status = 'draft'`, [id]);
  // The row is a draft until its lines are in, since the database refuses lines for a signed one.
  await tx.insert('reports', {
    id,
    companyId,
    caseId: document.case.id,
    previousReportId: document.previous?.id,
    createdAt,
  });
  for (const [table, rows] of Object.entries(linesOf(report, newId))) {
    await tx.insertAll(
      table,
      rows.map((row) => ({ ...row, reportId: id })),
    );
  }
  await tx.update('reports', id, {
    number,
    status,
    uploadState,
    pdfPath,
    logoPath: images.logo,
    taskId,
    signedAt,
    workType,
    arrivalAt,
    departureAt,
    totalMinutes,
    diagnosis,
    tasksDone,
    document: JSON.stringify(document),
  });
  await storeSummary(tx, report);
  await recordIssuedNumber(tx, companyId, number);
}
