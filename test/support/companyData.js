import { hash } from 'node:crypto';
import { signInOverHttp } from './officeClient.js';
import { openWorkbook } from './tables.js';

const sha256 = (bytes) => hash('sha256', Buffer.from(bytes));

/** Returns the sorted report numbers in the office's export for one `query` string. */
async function listExportedNumbers(office, query) {
  const workbook = await openWorkbook(await office.downloadFile(`/office/reports/export.xlsx?${query}`));
  const [, ...numbers] = workbook.worksheets[0].getColumn(1).values.filter(Boolean);
  return numbers.sort();
}

async function readReport(office, { id, technicianId, receivedAt, document }) {
  const paths = ['pdf', ...document.photos.map((_, index) => `photos/${index + 1}`)];
  const files = await Promise.all(paths.map((path) => office.downloadFile(`/office/reports/${id}/${path}`)));
  return { technicianId, receivedAt, document, fileHashes: files.map(sha256) };
}

/** Reads what a server stores for one company, as JSON values. The pinned server samples are compared by it. */
export async function readCompanyData(server, { officeKey, setupCode, installationId }) {
  const { Company, Report, Task } = server.database;
  const { companyId } = setupCode;
  const office = await signInOverHttp(server.url, officeKey);
  const headers = { 'installation-id': installationId };
  const callApi = (resource) => server.call(setupCode, `/companies/${companyId}/${resource}`, { headers });
  const reports = await Report.findAll({ where: { companyId }, order: ['id'] });

  const data = {
    company: await Company.findByPk(companyId, {
      attributes: ['name', 'vatNumber', 'address', 'phone', 'email', 'timeZone'],
    }),
    logoHash: sha256(await (await callApi('logo')).arrayBuffer()),
    roster: await (await callApi('technicians')).json(),
    phoneTasks: await (await callApi('tasks')).json(),
    allTasks: await Task.findAll({
      where: { companyId },
      attributes: ['id', 'technicianId', 'status', 'doneAt'],
      order: ['id'],
    }),
    reports: await Promise.all(reports.map((report) => readReport(office, report))),
    openNumbers: await listExportedNumbers(office, 'invoicing=open'),
    invoicedNumbers: await listExportedNumbers(office, 'invoicing=invoiced'),
    changedNumbers: await listExportedNumbers(office, 'invoicing=changed'),
    duplicateNumbers: await listExportedNumbers(office, 'only=duplicates'),
    followUpNumbers: await listExportedNumbers(office, 'only=followUps'),
    searchResultNumbers: await listExportedNumbers(office, 'q=r32'),
  };
  return JSON.parse(JSON.stringify(data));
}
