import { createProgress } from '../../../helpers/progress.js';
import { HAS_CLASH } from '../../history/summaries.js';
import { readArchive } from '../archive/readArchive.js';
import { addPlainRows } from '../plainRows.js';
import { restoreCompanies } from './restoreCompanies.js';
import { restoreDrafts } from './restoreDrafts.js';
import { restoreReports } from './restoreReports.js';
import { restoreSettings } from './restoreSettings.js';

async function restorePages(restore) {
  const { database, draftStore, archive, companies } = restore;
  const mapCompanyId = (row) => ({ ...row, companyId: companies.get(row.companyId)?.id ?? row.companyId });
  // Issued numbers come first, so that none can be reused after an interrupted restore.
  const steps = {
    numbers: (rows) => addPlainRows(database, 'numbers', rows.map(mapCompanyId)),
    tasks(rows) {
      const neededTasks = rows.filter(({ companyId }) => companies.get(companyId).needsTasks);
      return addPlainRows(database, 'tasks', neededTasks.map(mapCompanyId));
    },
    reports: (reports) => restoreReports(restore, reports),
    drafts: (drafts) => restoreDrafts(restore, drafts),
    restoredDrafts: (rows) => addPlainRows(database, 'restoredDrafts', rows),
  };
  for (const [kind, step] of Object.entries(steps)) {
    await archive.forEachPage(kind, (records) => draftStore.inTurn(() => step(records)));
  }
}

/**
 * Merges checked archives into the phone's data, a page at a time, and removes nothing. An interrupted restore
 * keeps its committed pages, and restoring again adds the rest.
 * @param {{ id: string, nextNumber: number, mergeInto?: string }[]} choices what the user confirmed for each company
 */
export async function applyRestore(core, { archives }, choices, job) {
  const { database, device } = core;
  const outcome = { reports: 0, drafts: 0, alreadyHere: 0, missingPdfs: 0 };
  const total = archives.reduce((sum, { reports, drafts }) => sum + reports + drafts, 0);
  const shared = { ...core, outcome, advance: createProgress(total, job), customerIds: new Map() };
  await shared.advance(0);

  for (const { path } of archives) {
    // `planRestore` has verified this private copy, and CRC-32 is the largest JavaScript cost of a restore.
    await readArchive({ files: device.files, path, verifyChecksums: false }, async (archive) => {
      const restore = { ...shared, archive, companies: await restoreCompanies(core, archive, choices) };
      await restorePages(restore);
      await restoreSettings(restore);
    });
  }
  const { clashes } = await database.first(
    `SELECT count(*) AS clashes FROM report_summaries AS summary WHERE ${HAS_CLASH}`,
  );
  const unlinked = await database.all(
    'SELECT name FROM companies WHERE hasPortal AND portalToken IS NULL AND removedAt IS NULL ORDER BY rowid',
  );
  return { ...outcome, clashes, companiesToRescan: unlinked.map(({ name }) => name) };
}
