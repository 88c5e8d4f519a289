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
import { sampleLogo } from '../samples/pictures.js';
import { DEMO_COMPANIES } from './companies.js';
import { buildDocuments } from './documents.js';
import { createReportFiles, createSampleImages } from './reportFiles.js';
import { storeReport } from './storeReport.js';
import { getBusinessTime } from './times.js';

export const logins = JSON.parse(await readFile(new URL('../logins.json', import.meta.url)));

/** Resolves to `{ id, prefix }`. The prefix is a second series, so demo reports use no number of the setup code's own. */
async function seedTechnician({ services }, company, fullName, setupCode) {
  const { technician } = await services.technicians.add(company.id, { fullName });
  await technician.update({
    tokenHash: hashSecret(setupCode.portalToken),
    codeIssuedAt: subMonths(new Date(), 2),
    lastContactAt: subMinutes(new Date(), 23 * technician.ordinal),
  });
  const prefix = await services.series.open(technician, { codePrefix: setupCode.prefix, installationId: randomUUID() });
  return { id: technician.id, prefix };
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

async function seedReports({ database, services, printer }, { companyId, demo, technicians, documents, images }) {
  const { reportIndex, invoicing } = createOfficeServices({ database, services });
  for (const [index, document] of documents.entries()) {
    const technicianId = technicians[demo.visits[index].technician].id;
    const files = await createReportFiles(printer, document, images);
    await storeReport(services, { companyId, technicianId, document, ...files });
  }
  await reportIndex.indexPendingReports(companyId);
  await database.ReportIndexEntry.update({ receivedAt: database.sequelize.col('signed_at') }, { where: { companyId } });

  const invoicedIds = documents.filter((_, index) => demo.visits[index].isInvoiced).map(({ id }) => id);
  await invoicing.markReports(companyId, invoicedIds);
}

async function seedCompany(context, { officeKey, setupCodes }, demo) {
  const { Company, Task } = context.database;
  const [{ companyId, name, vatNumber, address, phone, email }] = setupCodes;
  const letterhead = { name, vatNumber, address, phone, email };
  const logo = await sampleLogo({ colour: demo.logoColor });
  const company = await Company.create({ id: companyId, ...letterhead, logo, officeKeyHash: hashSecret(officeKey) });

  const technicians = [];
  for (const [index, setupCode] of setupCodes.entries()) {
    technicians.push(await seedTechnician(context, company, demo.technicianNames[index], setupCode));
  }
  await Task.bulkCreate(demo.tasks.map((task) => ({ companyId, ...buildTask(demo, technicians, task) })));

  const prefixes = technicians.map(({ prefix }) => prefix);
  const documents = buildDocuments(demo, letterhead, prefixes);
  await seedReports(context, { companyId, demo, technicians, documents, images: { ...context.sampleImages, logo } });
}

/** Loads the companies of logins.json if the database has no company. Resolves to true if it loaded them. */
export async function seed({ database, services }) {
  if ((await database.Company.count()) > 0) return false;
  await services.files.prepare();

  const context = { database, services, printer: createPdfPrinter(), sampleImages: await createSampleImages() };
  try {
    for (const [index, login] of logins.entries()) await seedCompany(context, login, DEMO_COMPANIES[index]);
  } catch (error) {
    // A partially loaded company would make the next run skip seeding.
    for (const { setupCodes } of logins) await services.erasure.eraseCompany(setupCodes[0].companyId);
    throw error;
  } finally {
    await context.printer.close();
  }
  return true;
}
