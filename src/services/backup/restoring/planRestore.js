import { createProgress } from '../../../helpers/progress.js';
import { matchCompany } from '../../companies/companyRows.js';
import { checkArchive } from '../archive/checkArchive.js';
import { readArchive } from '../archive/readArchive.js';
import { prefixAfterMerge } from './restoreCompanies.js';

const newestFirst = (one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt) || one.part - other.part;

/** Each company once, however many of the chosen files hold it, with the highest of its counters. */
function distinctCompanies(archives) {
  const distinct = [];
  for (const company of archives.flatMap(({ companies }) => companies)) {
    const { id, remoteCompanyId, name, vatNumber, prefix, nextNumber, removedAt } = company;
    const listed = distinct.find(
      (other) => other.id === id || (remoteCompanyId && other.remoteCompanyId === remoteCompanyId),
    );
    if (listed) listed.nextNumber = Math.max(listed.nextNumber, nextNumber);
    else distinct.push({ id, remoteCompanyId, name, vatNumber, prefix, nextNumber, removedAt });
  }
  return distinct;
}

async function withMatches(tx, companies) {
  const matches = [];
  for (const company of companies) matches.push(await matchCompany(tx, company));
  // Two companies that a backup keeps apart are never both offered the same one here.
  const claimed = new Set(
    matches.filter((match) => match && !match.needsConfirmation).map(({ company }) => company.id),
  );

  return companies.map((company, index) => {
    const { company: local, needsConfirmation } = matches[index] ?? {};
    if (!local || (needsConfirmation && claimed.has(local.id))) return { ...company, match: null };
    claimed.add(local.id);
    const { id, name, removedAt } = local;
    const prefix = prefixAfterMerge(local, company);
    const nextNumber = Math.max(local.nextNumber, company.nextNumber);
    return { ...company, match: { id, name, prefix, nextNumber, removedAt, needsConfirmation } };
  });
}

/**
 * Checks every byte of the archives and changes nothing. Returns their record counts, and each company with the `match` on
 * this phone that it would merge into, whose `nextNumber` is the higher of the two.
 */
export async function planRestore({ database, device: { files } }, paths, job) {
  let totalBytes = 0;
  for (const path of paths) totalBytes += await files.size(path);
  const advance = createProgress(totalBytes, job);

  const archives = [];
  for (const path of paths) {
    await readArchive({ files, path }, async (archive) => {
      const { reports, drafts } = await checkArchive(archive, advance);
      const { createdAt, part, isLastPart, companies } = archive.manifest;
      archives.push({ path, createdAt, part, isLastPart, companies, reports, drafts });
    });
  }
  archives.sort(newestFirst);
  return {
    archives: archives.map(({ companies, ...archive }) => archive),
    companies: await database.snapshot((tx) => withMatches(tx, distinctCompanies(archives))),
  };
}
