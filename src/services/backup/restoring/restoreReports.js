import { storeSignedReport } from '../../reports/signedReports.js';
import { filesOf } from '../archive/layout.js';
import { restoreCase, restoreCustomer } from './restoreCustomers.js';
import { moveDraftAside } from './restoreDrafts.js';
import { storeWithFiles } from './storeWithFiles.js';

const LISTED = '(SELECT value FROM json_each(?))';

async function storeReport(tx, restore, report) {
  const company = restore.companies.get(report.companyId);
  const customerId = await restoreCustomer(tx, restore, company, report.customer);
  const lineIds = [...report.lineIds];
  const nextLineId = () => lineIds.shift() ?? restore.device.newId();
  await storeSignedReport(tx, { ...report, companyId: company.id, customerId }, nextLineId);
  await restoreCase(tx, restore, company, report);
}

/** A report that this phone never sent may since have been sent, or asked for, on the phone that made the backup. */
const catchUpUpload = (tx, { document, status, uploadState }) =>
  tx.run(`UPDATE reports SET status = ?, uploadState = ? WHERE id = ? AND uploadState = 'none'`, [
    status,
    uploadState,
    document.id,
  ]);

/** Adds those of a page's signed reports whose ids the phone lacks, all of them or none. */
export async function restoreReports(restore, page) {
  const { database, device, archive, outcome, advance } = restore;
  const missing = new Map(page.map((report) => [report.document.id, report]));
  const ids = JSON.stringify([...missing.keys()]);
  const present = [];
  for (const { id, status } of await database.all(`SELECT id, status FROM reports WHERE id IN ${LISTED}`, [ids])) {
    if (status === 'draft') {
      await moveDraftAside(restore, id);
    } else {
      present.push(missing.get(id));
      missing.delete(id);
    }
  }
  await advance(present.length);

  await storeWithFiles(restore, [...missing.keys()], {
    async writeFiles() {
      for (const report of missing.values()) {
        for (const { path, name } of filesOf('reports', report)) {
          await device.files.write(path, await archive.readFile(name));
        }
        await advance();
      }
    },
    async writeRows(tx) {
      for (const report of missing.values()) await storeReport(tx, restore, report);
      for (const report of present.filter(({ uploadState }) => uploadState !== 'none')) await catchUpUpload(tx, report);
      await tx.run(`UPDATE report_summaries SET hasCopy = 1 WHERE reportId IN ${LISTED}`, [ids]);
    },
  });
  outcome.reports += missing.size;
  outcome.alreadyHere += present.length;
}
