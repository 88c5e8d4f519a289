import { Op } from 'sequelize';
import { hashNameAndAddress } from './reportIndex/entries.js';

const getDistinctValues = (rows, field) => [...new Set(rows.map((row) => row[field]).filter(Boolean))];

/**
 * Derives customers from reports, since the server has no customer table. Two reports have the same customer if they
 * share a VAT number or, without one, a name and an address.
 */
export function createCustomers({ database: { ReportIndexEntry, Task } }) {
  const listEntries = (where) =>
    ReportIndexEntry.findAll({
      attributes: ['id', 'customerName', 'customerVat', 'nameAddressHash', 'caseId', 'taskId'],
      where,
    });

  /** The entry's VAT number, or else the single VAT number known for its name and address, or else null. */
  async function resolveVatNumber({ companyId, customerVat, nameAddressHash }) {
    if (customerVat || !nameAddressHash) return customerVat;
    const vatNumbers = getDistinctValues(await listEntries({ companyId, nameAddressHash }), 'customerVat');
    return vatNumbers.length === 1 ? vatNumbers[0] : null;
  }

  async function buildCustomer(entry) {
    const { companyId } = entry;
    const vatNumber = await resolveVatNumber(entry);
    const entriesWithVat = vatNumber ? await listEntries({ companyId, customerVat: vatNumber }) : [];
    const hashes = getDistinctValues([entry, ...entriesWithVat], 'nameAddressHash');
    const entriesWithoutVat = await listEntries({ companyId, customerVat: null, nameAddressHash: hashes });
    const entries = [entry, ...entriesWithVat, ...entriesWithoutVat];
    return {
      name: entry.customerName,
      names: getDistinctValues(entries, 'customerName'),
      vatNumber,
      reportIds: getDistinctValues(entries, 'id'),
      nameAddressHashes: new Set(hashes),
      caseIds: new Set(getDistinctValues(entries, 'caseId')),
      taskIds: new Set(getDistinctValues(entries, 'taskId')),
    };
  }

  /** The customer of the report `reportId`, or null if the company has no such report. */
  async function findByReport(companyId, reportId) {
    const entry = await ReportIndexEntry.findOne({ where: { companyId, id: reportId } });
    return entry && buildCustomer(entry);
  }

  return {
    findByReport,

    /** The customer of a task. If they have reports, the result is that of `findByReport`. */
    async findByTask({ companyId, id, customerName, address, vatNumber, caseId }) {
      const customer = await buildCustomer({
        companyId,
        customerName,
        customerVat: vatNumber,
        nameAddressHash: hashNameAndAddress(customerName, address),
        caseId,
        taskId: id,
      });
      return customer.reportIds.length > 0 ? findByReport(companyId, customer.reportIds[0]) : customer;
    },

    /** The ids of the customer's tasks in every status. A task with a different VAT number never matches. */
    async listTaskIds(companyId, { vatNumber, nameAddressHashes, caseIds, taskIds }) {
      const candidates = await Task.findAll({
        attributes: ['id', 'customerName', 'address', 'vatNumber', 'caseId'],
        where: { companyId, ...(vatNumber && { [Op.or]: [{ vatNumber }, { vatNumber: null }] }) },
        raw: true,
      });
      const matchesCustomer = (task) =>
        (vatNumber && task.vatNumber === vatNumber) ||
        taskIds.has(task.id) ||
        caseIds.has(task.caseId) ||
        nameAddressHashes.has(hashNameAndAddress(task.customerName, task.address));
      return candidates.filter(matchesCustomer).map(({ id }) => id);
    },
  };
}
