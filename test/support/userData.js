import { createHash } from 'node:crypto';

// The samples' expected.json files hold this module's output. When a service's interface changes, adapt the calls
// here and keep the output the same.

const pickFields = (object, names) => Object.fromEntries(names.split(' ').map((name) => [name, object[name]]));

async function hashFile({ device }, path) {
  if (!path) return null;
  const bytes = await device.files.read(path);
  return createHash('sha1').update(bytes).digest('hex');
}

const hashFiles = (phone, paths) => Promise.all(paths.map((path) => hashFile(phone, path)));

async function readReport(phone, id) {
  const report = await phone.reports.get(id);
  const { logo, signatures, photos } = report.images;
  const photoPaths = photos.flatMap(({ path, printPath }) => [path, printPath]);
  return {
    ...pickFields(report, 'document status uploadState customerId isReplaced'),
    fileHashes: await hashFiles(phone, [
      report.pdfPath,
      logo,
      signatures.customer,
      signatures.technician,
      ...photoPaths,
    ]),
  };
}

// Omits the draft's id and file paths, which a restore changes.
async function readDraft(phone, id) {
  const { form, signatures, ...draft } = await phone.drafts.get(id);
  const photoPaths = form.photos.flatMap(({ path, printPath, originalPath }) => [path, printPath, originalPath]);
  return {
    ...pickFields(draft, 'caseId isLocked isCorrection customerRemarks'),
    ...pickFields(form, 'customerId customer siteAddress workType arrival departure diagnosis tasksDone'),
    ...pickFields(form, 'needsAnotherVisit equipment parts colleagues technicianName'),
    photos: form.photos.map((photo) => pickFields(photo, 'id takenAt caption marks')),
    signerName: signatures.customer?.signerName ?? null,
    fileHashes: await hashFiles(phone, [draft.logoPath, signatures.customer?.pngPath, ...photoPaths]),
  };
}

async function readCustomer(phone, customer) {
  const { rows: cases } = await phone.cases.ofCustomer({ customerId: customer.id });
  return {
    ...pickFields(customer, 'id name vatNumber address phone email'),
    cases: cases.map(({ title, status, visits }) => ({ title, status, numbers: visits.map(({ number }) => number) })),
  };
}

async function readCompany(phone, company) {
  const companyId = company.id;
  const { rows: customers } = await phone.customers.search({ companyId });
  const { rows: reports } = await phone.history.reports({ companyId });
  const drafts = await phone.drafts.list(companyId);
  const technicians = await phone.colleagues.list(companyId);
  const tasks = await phone.sync.tasks(companyId);
  return {
    ...pickFields(company, 'id name vatNumber address phone email nextReportNumber remoteCompanyId removedAt'),
    logoHash: await hashFile(phone, company.logoPath),
    technicians: technicians.map(({ fullName }) => fullName),
    tasks: tasks.map((task) => pickFields(task, 'id customerName dueAt status')),
    customers: await Promise.all(customers.map((customer) => readCustomer(phone, customer))),
    reports: await Promise.all(reports.map(({ id }) => readReport(phone, id))),
    drafts: await Promise.all(drafts.map(({ id }) => readDraft(phone, id))),
  };
}

/** The user's data as the services return it, with a hash of each file. Independent of the database schema. */
export async function readUserData(phone) {
  const settings = phone.settings.get();
  const companies = [...(await phone.companies.list()), ...(await phone.companies.listRemoved())];
  return {
    settings: pickFields(settings, 'technicianName dictationLanguage leadMinutes language theme activeCompanyId'),
    signatureHash: await hashFile(phone, settings.signaturePath),
    companies: await Promise.all(companies.map((company) => readCompany(phone, company))),
  };
}
