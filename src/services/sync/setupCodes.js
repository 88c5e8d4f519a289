import { normalizeVat, readSetupCode, toTimestamp } from '@fieldslip/rules';
import AppError from '../../helpers/AppError.js';
import { matchCompany, readCompany } from '../companies/companyRows.js';
import { requeueRefused } from './errands/refusals.js';

const matchOf = (tx, { companyId, vatNumber }) =>
  matchCompany(tx, { remoteCompanyId: companyId, id: companyId, vatNumber: normalizeVat(vatNumber) });

/** The first scan switches uploads on, and a rescan keeps the user's choice. */
const usualUploads = (code, company) => (company?.hasPortal ? company.portalEnabled : Boolean(code.portalToken));

function columnsOf(code, company, uploads = usualUploads(code, company)) {
  const { name, vatNumber, address, phone, email, logoUrl, portalToken } = code;
  return {
    name,
    vatNumber,
    address,
    phone,
    email,
    remoteCompanyId: code.companyId,
    removedAt: null,
    // Another phone may hold the code's own prefix, so a series that the office gave this one stands until it gives another.
    prefix: company?.grantedPrefix ?? code.prefix,
    pendingLogoUrl: logoUrl,
    ...(portalToken && { portalToken, hasPortal: true, portalEnabled: uploads, refreshProblem: null }),
  };
}

/** What confirming would do, for the first setup code among the scanned texts. */
export async function previewCode(tx, texts) {
  if (texts.length === 0) throw new AppError('sync.scan.noCodeInPicture');
  const readings = texts.map(readSetupCode);
  const { code, problem } = readings.find((reading) => reading.code) ?? readings[0];
  if (problem) throw new AppError(`sync.scan.${problem}`);
  const match = await matchOf(tx, code);
  return { code, match, uploads: usualUploads(code, match?.company) };
}

/** The texts of the codes in a picture from the gallery, or null when the user picks none. */
export async function readGalleryCodes({ barcodes, files, images }) {
  const [uri] = await images.pick({ source: 'gallery', limit: 1 });
  if (!uri) return null;
  try {
    return await barcodes.readFromImage(uri);
  } finally {
    // The picker's copy holds the token.
    await files.discard(uri);
  }
}

/** Adds, updates or restores the code's company, keeping its counter. A match by VAT number needs `isSameCompany`. */
export async function storeCode(tx, device, code, { uploads, isSameCompany } = {}) {
  const match = await matchOf(tx, code);
  const company = match && (!match.needsConfirmation || isSameCompany) ? match.company : null;
  const columns = columnsOf(code, company, uploads);
  const id = company?.id ?? device.newId();
  if (company) await tx.update('companies', id, columns);
  else await tx.insert('companies', { id, createdAt: toTimestamp(device.now()), ...columns });
  await requeueRefused(tx, id);
  return id;
}

/** Whether storing `code` would replace a token that the office has not refused. */
const replacesWorkingToken = (code, company) =>
  Boolean(code.portalToken && company?.portalToken) &&
  code.portalToken !== company.portalToken &&
  company.refreshProblem !== 'unauthorized';

/**
 * Applies a confirmed code and resolves to its company's id. A code has no date and may be a revoked one, so one that
 * would replace a working token is only queued: the refresher stores it once the office accepts it.
 */
export async function confirmCode(tx, { backend, device, pendingCodes }, code, choices = {}) {
  const match = await matchOf(tx, code);
  const company = match && !match.needsConfirmation ? match.company : null;
  if (backend.hasAddress && replacesWorkingToken(code, company)) {
    // A prefix that the office has not granted to this phone may be another phone's, so the rescan replaces it.
    const { portalEnabled, prefix } = columnsOf(code, company, choices.uploads);
    await tx.update('companies', company.id, { portalEnabled, prefix });
    await pendingCodes.add(company.id, code);
    return company.id;
  }
  const id = await storeCode(tx, device, code, choices);
  // Queued as well, so that it takes precedence over the codes that were scanned before it.
  if (code.portalToken && (await pendingCodes.list(id)).length > 0) await pendingCodes.add(id, code);
  return id;
}

/** Resolves to the status of a confirmed code: 'stored', 'pending' or 'discarded'. */
export async function getCodeStatus({ database, pendingCodes }, companyId, { portalToken }) {
  // Read first, because an accepted code is stored before it leaves the queue.
  const isPending = (await pendingCodes.list(companyId)).some((code) => code.portalToken === portalToken);
  const company = await readCompany(database, companyId);
  if (!portalToken || portalToken === company.portalToken) return 'stored';
  return isPending ? 'pending' : 'discarded';
}
