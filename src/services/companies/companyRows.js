import AppError from '../../helpers/AppError.js';

export const companyOf = (row) => row && { ...row, portalEnabled: Boolean(row.portalEnabled) };

export const readCompany = async (tx, id) => companyOf(await tx.first('SELECT * FROM companies WHERE id = ?', [id]));

/** The company, if new work can be done for it. */
export async function requireActiveCompany(tx, id) {
  const company = await readCompany(tx, id);
  if (!company || company.removedAt) throw new AppError('errors.companyRemoved');
  return company;
}

/**
 * Finds the company that a scanned code or a backup means, removed ones included: by the office's id, then the local
 * id. A VAT number matches only if one side was never linked, and then the user must confirm.
 * @returns {Promise<{ company: object, needsConfirmation: boolean } | null>}
 */
export async function matchCompany(tx, { remoteCompanyId, id, vatNumber }) {
  const companies = (await tx.all('SELECT * FROM companies ORDER BY removedAt IS NOT NULL, rowid')).map(companyOf);
  const oneSideUnlinked = (company) => !company.remoteCompanyId || !remoteCompanyId;
  const certain =
    companies.find((company) => remoteCompanyId && company.remoteCompanyId === remoteCompanyId) ??
    companies.find((company) => company.id === id);
  if (certain) return { company: certain, needsConfirmation: false };
  const likely = companies.find((company) => vatNumber && company.vatNumber === vatNumber && oneSideUnlinked(company));
  return likely ? { company: likely, needsConfirmation: true } : null;
}
