import { foldText } from '@fieldslip/rules';
import { PAGE_SIZE, pageOf } from '../database/paging.js';

/** Machines, as the current versions of a company's reports know them. */
export function createEquipment({ database }) {
  return {
    /** One row a serial, or a model that never had one, the last serviced first. */
    ofCustomer: (customerId) =>
      database.all(
        `SELECT model, serial, max(arrivalAt) AS lastVisitAt, count(DISTINCT reportId) AS visits
         FROM report_summaries CROSS JOIN equipment_lines USING (reportId) WHERE customerId = ? AND isReplaced = 0
         GROUP BY serialKey, iif(serialKey = '', modelKey, '') ORDER BY lastVisitAt DESC, modelKey, serialKey`,
        [customerId],
      ),

    /** The documents of every visit to one machine, newest first. */
    async visits({ companyId, serial, cursor, limit = PAGE_SIZE }) {
      const rows = await database.all(
        `SELECT document FROM report_summaries AS summary CROSS JOIN reports ON id = reportId
         WHERE reportId IN (SELECT reportId FROM equipment_lines WHERE companyId = ? AND serialKey = ?)
           AND isReplaced = 0 ${cursor ? 'AND (summary.arrivalAt, id) < (?, ?)' : ''}
         ORDER BY summary.arrivalAt DESC, id DESC LIMIT ?`,
        [companyId, foldText(serial), ...(cursor ?? []), limit + 1],
      );
      const documents = rows.map(({ document }) => JSON.parse(document));
      return pageOf(documents, limit, ({ arrivalAt, id }) => [arrivalAt, id]);
    },
  };
}
