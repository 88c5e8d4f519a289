import { foldText } from '@fieldslip/rules';
import { matchCompany, readCompany } from '../../companies/companyRows.js';
import { LOGOS_FOLDER } from '../../companies/createCompanies.js';
import { completeTask } from '../../reports/finalize.js';
import { journalFiles } from '../../storage/fileJournal.js';
import { listFiles } from '../archive/layout.js';

/** A company added by hand takes its office's series on being linked, as it does at a scan. */
export const prefixAfterMerge = (local, company) =>
  company.remoteCompanyId && !local.remoteCompanyId ? company.prefix : local.prefix;

async function findLocal(tx, company, choice) {
  const match = await matchCompany(tx, company);
  return match && !match.needsConfirmation ? match.company : readCompany(tx, choice?.mergeInto);
}

// If the transaction fails, the start-up sweep deletes the unreferenced file.
async function restoreLogo(tx, { device, trash }, archive, { logoPath }) {
  const { files, newId } = device;
  const file = listFiles('manifest', archive.manifest).find(({ path }) => path === logoPath);
  if (!file) return null;
  const path = (await files.exists(logoPath)) ? `${LOGOS_FOLDER}/${newId()}.png` : logoPath;
  await files.write(path, await archive.readFile(file));
  await journalFiles(tx, device, [path]);
  await trash.release(tx, [path]);
  return path;
}

async function addTechnicians(tx, companyId, technicians) {
  const listed = await tx.all('SELECT fullName FROM technicians WHERE companyId = ?', [companyId]);
  const names = new Set(listed.map(({ fullName }) => foldText(fullName)));
  for (const { id, fullName, isSelf } of technicians.filter((each) => !names.has(foldText(each.fullName)))) {
    await tx.run('INSERT OR IGNORE INTO technicians (companyId, id, fullName, isSelf) VALUES (?, ?, ?, ?)', [
      companyId,
      id,
      fullName,
      isSelf,
    ]);
  }
}

/** A phone that already holds the task's report knows better whether the office has been told. */
async function oweCompletion(tx, { id: companyId }, taskId) {
  const report = await tx.first(`SELECT 1 FROM reports WHERE companyId = ? AND taskId = ? AND status <> 'draft'`, [
    companyId,
    taskId,
  ]);
  if (!report) await completeTask(tx, { companyId, taskId });
}

/**
 * A company that has contacted its office from this phone has newer tasks. Tasks are restored before reports, so one
 * that has reports already has its tasks, also after an interrupted restore.
 */
const needsArchivedTasks = async (tx, { id, refreshedAt }) =>
  !refreshedAt && !(await tx.first('SELECT 1 FROM report_summaries WHERE companyId = ?', [id]));

async function addCompany(tx, { id, name, vatNumber, address, phone, email, prefix, createdAt, removedAt }) {
  await tx.insert('companies', { id, name, vatNumber, address, phone, email, prefix, createdAt, removedAt });
  return readCompany(tx, id);
}

/**
 * Merges an archive's companies into the phone's, whose details stay. A counter only ever rises.
 * @returns {Promise<Map<string, { id: string, isNew: boolean, needsTasks: boolean }>>} local companies by archived id
 */
export const restoreCompanies = (core, archive, choices) =>
  core.database.transaction(async (tx) => {
    const targets = new Map();
    for (const company of archive.manifest.companies) {
      const choice = choices.find(({ id }) => id === company.id);
      const found = await findLocal(tx, company, choice);
      const local = found ?? (await addCompany(tx, company));
      await tx.update('companies', local.id, {
        prefix: prefixAfterMerge(local, company),
        nextNumber: Math.max(local.nextNumber, company.nextNumber, choice?.nextNumber ?? 1),
        removedAt: company.removedAt && local.removedAt,
      });
      // A company that is linked here has its link, logo and roster from its office.
      if (!local.remoteCompanyId) {
        const { remoteCompanyId, hasPortal, portalEnabled } = company;
        const logoPath = local.logoPath ?? (await restoreLogo(tx, core, archive, company));
        await tx.update('companies', local.id, { remoteCompanyId, hasPortal, portalEnabled, logoPath });
        await addTechnicians(tx, local.id, company.technicians);
      }
      for (const taskId of company.owedTaskIds) await oweCompletion(tx, local, taskId);
      targets.set(company.id, { id: local.id, isNew: !found, needsTasks: await needsArchivedTasks(tx, local) });
    }
    return targets;
  });
