import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfHour } from 'date-fns/startOfHour';
import { subMinutes } from 'date-fns/subMinutes';
import { subMonths } from 'date-fns/subMonths';
import { createOfficeServices } from '../../server/services/office/index.js';
import { hashSecret } from '../../server/services/secrets.js';
import { createPdfPrinter } from '../host/pdfPrinter.js';
import { DEMO_COMPANIES } from './companies.js';
import { buildDocuments } from './documents.js';
import { createSampleImages, printReports } from './reportFiles.js';
import { storeReport } from './storeReport.js';
import { getBusinessTime } from './times.js';

export const logins = JSON.parse(await readFile(new URL('../logins.json', import.meta.url)));

/** Demo reports are in each technician's second series, so a phone that scans `setupCode` repeats no number. */
const getDemoPrefix = (setupCode) => setupCode.prefix.replace('1-', '2-');

/** Resolves to a company's `{ letterhead, logo, reports }`, where each report is `{ document, pdf, photos }`. */
async function renderCompany(printer, sampleImages, { setupCodes }, demo) {
  const [{ name, vatNumber, address, phone, email }] = setupCodes;
  const letterhead = { name, vatNumber, address, phone, email };
  const logo = await demo.createLogo();
  const documents = buildDocuments(demo, letterhead, setupCodes.map(getDemoPrefix));
  const reports = await printReports(printer, documents, { ...sampleImages, logo });
  return { letterhead, logo, reports };
}

async function renderCompanies() {
  const sampleImages = await createSampleImages();
  const printer = createPdfPrinter();
  try {
    return await Promise.all(
      logins.map((login, index) => renderCompany(printer, sampleImages, login, DEMO_COMPANIES[index])),
    );
  } finally {
    await printer.close();
  }
}

async function seedTechnician(services, companyId, fullName, setupCode) {
  const { technician } = await services.technicians.add(companyId, { fullName });
  // Reserves the prefix that getDemoPrefix returns.
  await services.series.open(technician, { codePrefix: setupCode.prefix, installationId: randomUUID() });
  return technician.update({
    tokenHash: hashSecret(setupCode.portalToken),
    codeIssuedAt: subMonths(new Date(), 2),
    lastContactAt: subMinutes(new Date(), 23 * technician.ordinal),
  });
}

function buildTask(demo, technicians, { inHours, inDays, hour, status = 'open', isFetched = true, ...task }) {
  const { name, address, vatNumber, phone } = demo.customers[task.customer];
  const { workType, title, minutes } = demo.jobs[task.job];
  const dueAt = new Date(inHours ? addHours(startOfHour(new Date()), inHours) : getBusinessTime(inDays, hour));
  return {
    technicianId: technicians[task.technician]?.id ?? null,
    customerName: name,
    address,
    vatNumber,
    phone,
    workType,
    notes: title,
    dueAt,
    status,
    fetchedAt: isFetched ? new Date() : null,
    doneAt: status === 'done' ? addMinutes(dueAt, minutes) : null,
  };
}

async function seedReports({ database, services }, { companyId, visits, technicians, reports }) {
  const { reportIndex, invoicing } = createOfficeServices({ database, services });
  for (const [index, report] of reports.entries()) {
    await storeReport(services, { companyId, technicianId: technicians[visits[index].technician].id, ...report });
  }
  await reportIndex.indexPendingReports(companyId);
  await database.ReportIndexEntry.update({ receivedAt: database.sequelize.col('signed_at') }, { where: { companyId } });

  const invoicedIds = reports.filter((_, index) => visits[index].isInvoiced).map(({ document }) => document.id);
  await invoicing.markReports(companyId, invoicedIds);
}

async function seedCompany({ database, services }, { officeKey, setupCodes }, demo, { letterhead, logo, reports }) {
  const [{ companyId }] = setupCodes;
  await database.Company.create({ id: companyId, ...letterhead, logo, officeKeyHash: hashSecret(officeKey) });

  const technicians = [];
  for (const [index, setupCode] of setupCodes.entries()) {
    technicians.push(await seedTechnician(services, companyId, demo.technicianNames[index], setupCode));
  }
  await database.Task.bulkCreate(demo.tasks.map((task) => ({ companyId, ...buildTask(demo, technicians, task) })));
  await seedReports({ database, services }, { companyId, visits: demo.visits, technicians, reports });
}

/** Loads the companies of logins.json if the database has no company. Resolves to true if it loaded them. */
export async function seed({ database, services }) {
  if ((await database.Company.count()) > 0) return false;
  await services.files.prepare();

  // Printing takes seconds. It runs before the first write, so that interrupting it leaves the database empty.
  const renderedCompanies = await renderCompanies();
  for (const [index, login] of logins.entries()) {
    await seedCompany({ database, services }, login, DEMO_COMPANIES[index], renderedCompanies[index]);
  }
  return true;
}
