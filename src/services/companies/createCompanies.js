import { toTimestamp } from '@fieldslip/rules';
import AppError from '../../helpers/AppError.js';
import { eraseReports } from '../reports/eraseReports.js';
import { journalFiles } from '../storage/fileJournal.js';
import { companyFormSchema } from './companyFormSchema.js';
import { companyOf, matchCompany, readCompany, requireActiveCompany } from './companyRows.js';
import { nextFreeNumber, stampIssuedNumbers } from './numbering.js';

export const LOGOS_FOLDER = 'logos';

const removalFactsOf = (tx, id) =>
  tx.first(
    `SELECT (SELECT count(*) FROM reports WHERE companyId = ?1 AND status = 'draft') AS drafts,
            (SELECT count(*) FROM report_summaries WHERE companyId = ?1) AS reports,
            (SELECT count(*) FROM reports WHERE companyId = ?1 AND uploadState IN ('pending', 'failed')) AS unsent`,
    [id],
  );

async function refuseUsedNumber(tx, company) {
  const { sequence } = await nextFreeNumber(tx, company);
  if (sequence === company.nextNumber) return;
  throw new AppError('errors.numberUsed', { values: { number: company.prefix + company.nextNumber, next: sequence } });
}

export function createCompanies({ database, device, pendingCodes, trash }) {
  const withNextNumber = async (company) =>
    company && { ...company, nextReportNumber: (await nextFreeNumber(database, company)).number };

  async function listWhere(condition) {
    const rows = await database.all(`SELECT * FROM companies WHERE ${condition} ORDER BY rowid`);
    return Promise.all(rows.map(companyOf).map(withNextNumber));
  }

  const newLogoPath = () => `${LOGOS_FOLDER}/${device.newId()}.png`;

  // Runs after every check, since it uses up the temporary file that a second try would need.
  async function adoptLogo(logoUri) {
    if (!logoUri) return null;
    const path = newLogoPath();
    await device.files.adopt(logoUri, path);
    return path;
  }

  async function replaceLogo(tx, company, logoPath) {
    await tx.update('companies', company.id, { logoPath, pendingLogoUrl: null });
    await journalFiles(tx, device, [logoPath]);
    if (company.logoPath) await trash.add(tx, [company.logoPath]);
  }

  return {
    list: () => listWhere('removedAt IS NULL'),
    listRemoved: () => listWhere('removedAt IS NOT NULL'),
    get: async (id) => withNextNumber(await readCompany(database, id)),
    match: (identity) => matchCompany(database, identity),
    removalFacts: (id) => removalFactsOf(database, id),

    async add({ logoUri, ...values }) {
      const details = await companyFormSchema.validate(values, { stripUnknown: true });
      const company = { ...details, id: device.newId(), createdAt: toTimestamp(device.now()) };
      await database.transaction(async (tx) => {
        await refuseUsedNumber(tx, company);
        await tx.insert('companies', company);
        await replaceLogo(tx, company, await adoptLogo(logoUri));
      });
      return company.id;
    },

    /** `logoUri` is a temporary PNG, null to remove the logo, or absent to keep it. A linked company keeps its prefix. */
    async edit(id, { logoUri, ...values }) {
      await database.transaction(async (tx) => {
        const company = await requireActiveCompany(tx, id);
        const details = await companyFormSchema.validate({ ...company, ...values }, { stripUnknown: true });
        if (company.remoteCompanyId) details.prefix = company.prefix;
        if (details.prefix !== company.prefix || details.nextNumber !== company.nextNumber) {
          await refuseUsedNumber(tx, { ...company, ...details });
        }
        await tx.update('companies', id, details);
        if (logoUri !== undefined) await replaceLogo(tx, company, await adoptLogo(logoUri));
      });
      await trash.empty();
    },

    /** Stores the office's logo, or removes it for null. */
    async setLogo(id, png) {
      const logoPath = png && newLogoPath();
      if (png) await device.files.write(logoPath, png);
      await database.transaction(async (tx) => replaceLogo(tx, await requireActiveCompany(tx, id), logoPath));
      await trash.empty();
    },

    /** Forgets the token and the tasks. Signed reports, what is still owed and the counter stay. */
    async remove(id) {
      await database.transaction(async (tx) => {
        const { drafts } = await removalFactsOf(tx, id);
        if (drafts > 0) throw new AppError('errors.companyHasDrafts', { values: { count: drafts } });
        await tx.run('DELETE FROM assigned_tasks WHERE companyId = ?', [id]);
        await tx.update('companies', id, { portalToken: null, removedAt: toTimestamp(device.now()) });
      });
      await pendingCodes.clear(id);
    },

    async restore(id) {
      await database.run('UPDATE companies SET removedAt = NULL WHERE id = ?', [id]);
    },

    /** Erases a removed company for good. Only the list of its issued numbers stays. */
    async erase(id) {
      await database.transaction(async (tx) => {
        const company = await readCompany(tx, id);
        if (!company?.removedAt) throw new AppError('errors.companyNotRemoved');
        await eraseReports({ tx, trash }, await tx.all('SELECT id FROM reports WHERE companyId = ?', [id]));
        await replaceLogo(tx, company, null);
        await stampIssuedNumbers(tx, company);
        await tx.run('DELETE FROM companies WHERE id = ?', [id]);
        await trash.addCachedCopies(tx);
      });
      await trash.empty();
      await database.purgeLog();
    },
  };
}
