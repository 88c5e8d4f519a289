import { normalizeVat } from '@fieldslip/rules';
import AppError from '../../helpers/AppError.js';
import { pageOf, wordsFilter } from '../database/paging.js';
import { readSummaries } from '../history/summaries.js';
import { draftSummary, readDraftForms } from '../reports/createDrafts.js';
import { eraseReports } from '../reports/eraseReports.js';
import { customerContent } from '../reports/formContent.js';
import { customerFormSchema } from './customerFormSchema.js';
import { CUSTOMER_COLUMNS, customerRow, findByVat, matchCustomer, readCustomer } from './customerRows.js';
import { findFormCustomer, predictCustomerOutcome } from './formCustomer.js';

// About two screens. Each row also counts its cases, so a larger page delays the first result.
const SEARCH_PAGE_SIZE = 12;

async function requireCustomer(tx, id) {
  const customer = await readCustomer(tx, id);
  if (!customer) throw new AppError('errors.customerGone');
  return customer;
}

async function belongingsOf(tx, id) {
  const { companyId } = await requireCustomer(tx, id);
  const drafts = [];
  for (const draft of await readDraftForms(tx, companyId)) {
    if ((await findFormCustomer(tx, companyId, draft.form))?.id === id) drafts.push(draftSummary(draft));
  }
  return [...drafts, ...(await readSummaries(tx, 'WHERE customerId = ? ORDER BY summary.arrivalAt DESC', [id]))];
}

// A correction can move one visit of a case to another customer, who then keeps the case.
const handOverSharedCases = (tx, id) =>
  tx.run(
    `UPDATE cases SET customerId = kept.customerId, title = kept.title FROM report_summaries AS kept
     WHERE cases.customerId = ? AND kept.companyId = cases.companyId AND kept.caseId = cases.id`,
    [id],
  );

/** Call it before the customer's reports are deleted. Open tasks stay, since the office still expects those visits. */
async function deleteCompletedTasks(tx, customerId) {
  const { companyId } = await requireCustomer(tx, customerId);
  const tasks = await tx.all(
    `SELECT id, customerName AS name, vatNumber, address,
            id IN (SELECT taskId FROM report_summaries JOIN reports ON id = reportId WHERE customerId = ?) AS hasReport
     FROM assigned_tasks WHERE companyId = ? AND status = 'done'`,
    [customerId, companyId],
  );
  for (const task of tasks) {
    const taskCustomer = await matchCustomer(tx, companyId, customerContent(task));
    if (task.hasReport || taskCustomer?.id === customerId) {
      await tx.run('DELETE FROM assigned_tasks WHERE companyId = ? AND id = ?', [companyId, task.id]);
    }
  }
}

export function createCustomers({ database, draftStore, trash }) {
  return {
    get: (id) => requireCustomer(database, id),
    findByVat: (companyId, typed) => findByVat(database, companyId, normalizeVat(typed)),
    predictOutcome: (companyId, form) => database.snapshot((tx) => predictCustomerOutcome(tx, companyId, form)),

    async search({ companyId, query, cursor, limit = SEARCH_PAGE_SIZE }) {
      const words = wordsFilter('searchText', query);
      const rows = await database.all(
        `SELECT ${CUSTOMER_COLUMNS}, sortKey,
                (SELECT count(*) FROM cases WHERE customerId = customers.id) AS cases,
                (SELECT count(*) FROM cases WHERE customerId = customers.id AND status = 'open') AS openCases,
                (SELECT max(arrivalAt) FROM report_summaries WHERE customerId = customers.id) AS lastVisitAt
         FROM customers WHERE companyId = ? AND (sortKey, id) > (?, ?) ${words.sql} ORDER BY sortKey, id LIMIT ?`,
        [companyId, ...(cursor ?? ['', '']), ...words.params, limit + 1],
      );
      return pageOf(rows, limit, ({ sortKey, id }) => [sortKey, id]);
    },

    /** Changes the record, unless another customer has that VAT number. Signed reports keep their own details. */
    edit: (id, values) =>
      database.transaction(async (tx) => {
        const details = customerContent(await customerFormSchema.validate(values));
        const holder = await findByVat(tx, (await requireCustomer(tx, id)).companyId, details.vatNumber);
        if (holder && holder.id !== id) return { problem: 'vatTaken' };
        await tx.update('customers', id, customerRow(details));
        return { problem: null };
      }),

    /** The drafts and reports that erasing the customer would take with them. */
    erasureFacts: (id) =>
      database.snapshot(async (tx) => ({
        name: (await requireCustomer(tx, id)).name,
        reports: (await belongingsOf(tx, id)).map((report) => ({
          ...report,
          isUnsent: report.status !== 'draft' && report.uploadState !== 'done',
        })),
      })),

    erase: (id) =>
      draftStore.inTurn(async () => {
        await database.transaction(async (tx) => {
          await deleteCompletedTasks(tx, id);
          await eraseReports({ tx, trash }, await belongingsOf(tx, id));
          await handOverSharedCases(tx, id);
          await tx.run('DELETE FROM customers WHERE id = ?', [id]);
          await trash.addCachedCopies(tx);
        });
        await trash.empty();
        await database.purgeLog();
      }),
  };
}
