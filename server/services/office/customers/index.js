import { foldText } from '@fieldslip/rules';
import { createCustomerTasks } from './customerTasks.js';
import { createCustomerQueries, getDistinctValues, matchAnyField } from './queries.js';

const includesText = (rows, field, text) => rows.some((row) => foldText(row[field]) === foldText(text));

/**
 * Derives customers from reports, since the server has no customer table. Two reports have the same customer if they
 * share a VAT number or, without one, a name and an address. The other reports of their cases and visits are included
 * unless they name another customer.
 */
export function createCustomers({ database }) {
  const { listEntries, listContacts } = createCustomerQueries({ database });

  /** The entry's VAT number, or else the only one used with its name at its address or in its case, or else null. */
  async function resolveVatNumber(companyId, entry) {
    if (entry.customerVat) return entry.customerVat;
    const related = await listEntries({
      companyId,
      ...matchAnyField([entry], ['nameAddressHash', 'caseId', 'visitId']),
    });
    const sameName = related.filter(({ customerName }) => foldText(customerName) === foldText(entry.customerName));
    const vatNumbers = getDistinctValues(sameName, 'customerVat');
    return vatNumbers.length === 1 ? vatNumbers[0] : null;
  }

  /** Omits the `candidates` that differ from `entries` in both name and address, as after a change of customer. */
  async function omitOtherCustomers(companyId, candidates, entries) {
    const renamed = candidates.filter(({ customerName }) => !includesText(entries, 'customerName', customerName));
    if (renamed.length === 0) return candidates;
    const knownContacts = await listContacts(companyId, entries);
    const otherIds = (await listContacts(companyId, renamed))
      .filter(({ address }) => address && !includesText(knownContacts, 'address', address))
      .map(({ id }) => id);
    return candidates.filter(({ id }) => !otherIds.includes(id));
  }

  /**
   * Returns `entries` and, recursively, the entries without a VAT number in their cases and visits. The name and
   * address of an added entry are not searched for, because they may be those of a namesake.
   */
  async function addLinkedEntries(companyId, entries) {
    const knownIds = new Set(getDistinctValues(entries, 'id'));
    const related = await listEntries({
      companyId,
      customerVat: null,
      ...matchAnyField(entries, ['caseId', 'visitId']),
    });
    const candidates = related.filter(({ id }) => !knownIds.has(id));
    const linked = await omitOtherCustomers(companyId, candidates, entries);
    return linked.length > 0 ? addLinkedEntries(companyId, [...entries, ...linked]) : entries;
  }

  async function buildCustomer(companyId, entry) {
    const vatNumber = await resolveVatNumber(companyId, entry);
    const entriesWithVat = vatNumber ? await listEntries({ companyId, customerVat: vatNumber }) : [];
    const hashes = getDistinctValues([entry, ...entriesWithVat], 'nameAddressHash');
    const entriesWithoutVat = await listEntries({ companyId, customerVat: null, nameAddressHash: hashes });
    const entries = await addLinkedEntries(companyId, [entry, ...entriesWithVat, ...entriesWithoutVat]);
    return {
      name: entry.customerName,
      names: getDistinctValues(entries, 'customerName'),
      vatNumber,
      reportIds: getDistinctValues(entries, 'id'),
      nameAddressHashes: new Set(hashes),
      entries,
      knownTasks: [],
    };
  }

  /** The customer of the report `reportId`, or null if the company has no such report. */
  async function findByReport(companyId, reportId) {
    const entry = await database.ReportIndexEntry.findOne({ where: { companyId, id: reportId } });
    return entry && buildCustomer(companyId, entry);
  }

  return { findByReport, ...createCustomerTasks({ database, listEntries, listContacts, buildCustomer, findByReport }) };
}
