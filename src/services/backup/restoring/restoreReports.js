import { storeSignedReport } from '../../reports/signedReports.js';
import { storeWithFiles } from '../../reports/storeWithFiles.js';
import { listFiles } from '../archive/layout.js';
import { listImages, repairImages } from './repairImages.js';
import { restoreCase, restoreCustomer } from './restoreCustomers.js';
import { moveDraftAside } from './restoreDrafts.js';

const JSON_LIST = '(SELECT value FROM json_each(?1))';
const LINE_TABLES = ['equipment_lines', 'part_lines', 'signatures'];

/** Returns a function that maps an archived line id to itself, or to a new id if another row has it. */
async function createLineIdAllocator(tx, { newId }, reports) {
  const rows = await tx.all(
    LINE_TABLES.map((table) => `SELECT id FROM ${table} WHERE id IN ${JSON_LIST}`).join(' UNION ALL '),
    [JSON.stringify(reports.flatMap(({ lineIds }) => lineIds))],
  );
  const usedIds = new Set(rows.map(({ id }) => id));
  return (archivedId) => {
    const id = archivedId && !usedIds.has(archivedId) ? archivedId : newId();
    usedIds.add(id);
    return id;
  };
}

async function insertReports(tx, restore, reports) {
  const allocateLineId = await createLineIdAllocator(tx, restore.device, reports);
  for (const report of reports) {
    const company = restore.companies.get(report.companyId);
    const customerId = await restoreCustomer(tx, restore, company, report.customer);
    const lineIds = [...report.lineIds];
    await storeSignedReport(tx, { ...report, companyId: company.id, customerId }, () =>
      allocateLineId(lineIds.shift()),
    );
    await restoreCase(tx, restore, company, report);
  }
}

/** Returns `report` as it is to be stored: if its PDF is not in the archive, it is printed again on demand. */
async function extractReportFiles({ archive, device, outcome }, report) {
  let pdfPath = null;
  for (const file of listFiles('reports', report)) {
    const bytes = await archive.readFile(file);
    if (!bytes) continue;
    await device.files.write(file.path, bytes);
    if (file.isPdf) pdfPath = file.path;
  }
  if (!pdfPath) outcome.missingPdfs += 1;
  return { ...report, pdfPath };
}

/** A report that this phone never sent may since have been sent, or asked for, on the phone that made the backup. */
const catchUpUpload = (tx, { document, status, uploadState }) =>
  tx.run(`UPDATE reports SET status = ?, uploadState = ? WHERE id = ? AND uploadState = 'none'`, [
    status,
    uploadState,
    document.id,
  ]);

const listSizes = (files) => files.map(({ path, digest }) => ({ path, size: digest.size }));

/** Adds the signed reports of `page` whose ids are not on the phone, in one transaction. */
export async function restoreReports(restore, page) {
  const { archive, database, restoreChecks, outcome, advance } = restore;
  const newReports = new Map(page.map((report) => [report.document.id, report]));
  const idsJson = JSON.stringify([...newReports.keys()]);
  const existingReports = [];
  const existingRows = await database.all(`SELECT id, status FROM reports WHERE id IN ${JSON_LIST}`, [idsJson]);
  for (const { id, status } of existingRows) {
    if (status === 'draft') {
      await moveDraftAside(restore, id);
    } else {
      existingReports.push(newReports.get(id));
      newReports.delete(id);
    }
  }
  const writtenImages = new Map([...newReports].map(([id, report]) => [id, listSizes(listImages(report))]));
  for (const report of existingReports) {
    const repairedFiles = await repairImages(restore, report);
    if (repairedFiles.length > 0) writtenImages.set(report.document.id, listSizes(repairedFiles));
    await advance();
  }

  await storeWithFiles(restore, [...newReports.keys()], {
    async writeFiles() {
      const extractedReports = [];
      for (const report of newReports.values()) {
        extractedReports.push(await extractReportFiles(restore, report));
        await advance();
      }
      return extractedReports;
    },
    async writeRows(tx, extractedReports) {
      await insertReports(tx, restore, extractedReports);
      await restoreChecks.addChecklist(tx, archive.manifest, writtenImages);
      for (const report of existingReports) {
        if (report.uploadState !== 'none') await catchUpUpload(tx, report);
      }
      await tx.run(`UPDATE report_summaries SET hasCopy = 1 WHERE reportId IN ${JSON_LIST}`, [idsJson]);
    },
  });
  outcome.reports += newReports.size;
  outcome.alreadyHere += existingReports.length;
}
