import { readCustomer } from '../../customers/customerRows.js';
import { readSignedReport } from '../../reports/signedReports.js';

/** Every company, by a list of columns: the token and the installation id never leave the phone. */
export async function readCompanies(tx) {
  const companies = await tx.all(
    `SELECT id, name, vatNumber, address, phone, email, logoPath, prefix, nextNumber, portalEnabled, hasPortal,
            remoteCompanyId, createdAt, removedAt FROM companies ORDER BY rowid`,
  );
  const technicians = await tx.all('SELECT companyId, id, fullName, isSelf FROM technicians ORDER BY rowid');
  const owed = await tx.all('SELECT companyId, taskId FROM owed_completions ORDER BY rowid');
  return companies.map((company) => {
    const own = (rows) => rows.filter(({ companyId }) => companyId === company.id);
    return {
      ...company,
      portalEnabled: Boolean(company.portalEnabled),
      hasPortal: Boolean(company.hasPortal),
      technicians: own(technicians).map(({ id, fullName, isSelf }) => ({ id, fullName, isSelf: Boolean(isSelf) })),
      owedTaskIds: own(owed).map(({ taskId }) => taskId),
    };
  });
}

async function customerRecord(tx, id) {
  const { companyId, ...customer } = await readCustomer(tx, id);
  return customer;
}

/** A signed report with its customer and case, so that it restores from whichever part it is in. Null if erased. */
export async function readReportRecord(tx, id) {
  const report = await readSignedReport(tx, id);
  if (!report) return null;
  const { companyId, createdAt, status, uploadState, document, colleagueIds, pdfPath, images } = report;
  const customer = await customerRecord(tx, report.customerId);
  const { customerId, ...filed } = await tx.first(
    'SELECT customerId, title, openedAt, status FROM cases WHERE companyId = ? AND id = ?',
    [companyId, report.caseId],
  );
  const lines = await tx.all(
    `SELECT id, 1 AS kind, rowid AS position FROM equipment_lines WHERE reportId = ?1
     UNION ALL SELECT id, 2, rowid FROM part_lines WHERE reportId = ?1
     UNION ALL SELECT id, 3, rowid FROM signatures WHERE reportId = ?1 ORDER BY kind, position`,
    [id],
  );
  return {
    companyId,
    createdAt,
    status,
    // A refusal was an answer to this phone. The next one still owes the report, and asks for itself.
    uploadState: uploadState === 'failed' ? 'pending' : uploadState,
    document,
    customer,
    case: { ...filed, customer: customerId === customer.id ? customer : await customerRecord(tx, customerId) },
    colleagueIds,
    lineIds: lines.map((line) => line.id),
    pdfPath,
    images,
  };
}

/** A draft as it is stored, with nothing filled in from Settings. Null if it is no draft. */
export async function readDraftRecord(tx, id) {
  const row = await tx.first(
    `SELECT id, companyId, caseId, previousReportId, taskId, createdAt, form, customerRemarks, isCorrection,
            document AS frozenContent, logoPath FROM drafts JOIN reports ON id = reportId WHERE id = ?`,
    [id],
  );
  if (!row) return null;
  return {
    ...row,
    form: JSON.parse(row.form),
    isCorrection: Boolean(row.isCorrection),
    frozenContent: JSON.parse(row.frozenContent),
    signatures: await tx.all('SELECT role, signerName, pngPath, signedAt FROM signatures WHERE reportId = ?', [id]),
  };
}
