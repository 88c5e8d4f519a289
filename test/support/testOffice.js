import assert from 'node:assert/strict';
import { getText, signInOverHttp } from './officeClient.js';
import { reportDocument } from './reportDocument.js';

/** The smallest valid task form. */
export const TASK_FORM = { customerName: 'Κλινική Πρότυπο', dueDay: '2030-07-01', dueTime: '09:30' };

export const getFlashText = (page) => getText(page.html.querySelector('[role=status] p'));

export const getFieldError = (page, name) => getText(page.html.querySelector(`#${name}-description.invalid-feedback`));

export const getFieldValue = (page, name) => page.html.querySelector(`[name=${name}]`).getAttribute('value');

/** The full action URL of the form whose action starts with `path`. */
export const getFormAction = (page, path) => page.html.querySelector(`form[action^="${path}"]`).getAttribute('action');

export const getListedNumbers = (page) => page.html.querySelectorAll('tbody th').map(getText);

export const getTotalsText = (page) => getText(page.html.querySelector('.totals .numeric'));

/** Every row that has the given company_id, as JSON strings by table name. Tables without such rows are omitted. */
export async function dumpCompanyRows({ database }, companyId) {
  const tables = await database.select(
    `SELECT relname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid WHERE relkind = 'r' AND attname = 'company_id'`,
  );
  const rowsByTable = {};
  for (const { relname } of tables) {
    const sql = `SELECT to_json(source)::text AS json FROM ${relname} AS source WHERE company_id = $1 ORDER BY json`;
    const rows = await database.select(sql, [companyId]);
    if (rows.length > 0) rowsByTable[relname] = rows.map(({ json }) => json);
  }
  return rowsByTable;
}

/** Creates a company on `server`. Resolves to its records, a signed-in HTTP client's methods, and common steps. */
export async function createTestOffice(server, companyValues) {
  const { company, officeKey, technician, code } = await server.addCompany(companyValues);
  const client = await signInOverHttp(server.url, officeKey);

  async function uploadDocument(document, setupCode = code) {
    const response = await server.upload(setupCode, document);
    assert.equal(response.status, 201, await response.text());
    return document;
  }

  const searchReports = (filter) => client.getPage(`/office/reports?${new URLSearchParams(filter)}`);

  return {
    ...client,
    company,
    officeKey,
    technician,
    code,
    uploadDocument,
    searchReports,
    uploadReport: (overrides, setupCode) => uploadDocument(reportDocument(overrides), setupCode),
    listNumbers: async (filter) => getListedNumbers(await searchReports(filter)),
    markInvoiced: (...documents) => client.postForm('/office/invoicing/mark', { ids: documents.map(({ id }) => id) }),
    addTechnician: (fullName) => server.services.technicians.add(company.id, { fullName }),
    createTask: (values) => server.services.tasks.createTask(company, { ...TASK_FORM, ...values }),
    fetchPhoneTasks: async (setupCode = code) =>
      (await server.call(setupCode, `/companies/${company.id}/tasks`)).json(),
  };
}
