import { foldText, parsePhoneNumbers } from '@fieldslip/rules';
import { Op } from 'sequelize';
import { hashNameAndAddress } from '../reportIndex/entries.js';
import { getDistinctValues, matchAnyField } from './queries.js';

const GREEK_COUNTRY_CODE = /^(\+|00)30/;

/** The name of a report's or task's customer, paired with each of its address, work site and phone numbers. */
const getContactKeys = ({ customerName, address, siteAddress, phone }) =>
  [address, siteAddress, ...parsePhoneNumbers(phone).map(({ number }) => number.replace(GREEK_COUNTRY_CODE, ''))]
    .map((detail) => foldText(detail ?? ''))
    .filter(Boolean)
    .map((detail) => `${foldText(customerName)}\n${detail}`);

/** Returns a predicate that is true for a report or task that shares a contact key with one of `contacts`. */
function createContactMatcher(contacts) {
  const keys = new Set(contacts.flatMap(getContactKeys));
  return (contact) => getContactKeys(contact).some((key) => keys.has(key));
}

/** Matches tasks to the customers that are derived from reports. */
export function createCustomerTasks({ database: { Task }, listEntries, listContacts, buildCustomer, findByReport }) {
  /** The only customer with the task's name whose reports completed `task` or share a contact key with it, or null. */
  async function findByTaskContact(task) {
    const { companyId, customerName, vatNumber } = task;
    const sameNameEntries = (await listEntries({ companyId, customerName })).filter(
      ({ customerVat }) => !vatNumber || !customerVat,
    );
    const matches = [
      ...sameNameEntries.filter(({ taskId }) => taskId === task.id),
      ...(await listContacts(companyId, sameNameEntries)).filter(createContactMatcher([task])),
    ];
    if (matches.length === 0) return null;
    const customer = await findByReport(companyId, matches[0].id);
    return matches.every(({ id }) => customer?.reportIds.includes(id)) ? customer : null;
  }

  /** The customer of a task. If they have reports, `reportIds` is that of `findByReport` for the first of them. */
  async function findByTask(task) {
    const { companyId, customerName, address, vatNumber, caseId } = task;
    const nameAddressHash = hashNameAndAddress(customerName, address);
    const fromTask = await buildCustomer(companyId, { customerName, customerVat: vatNumber, nameAddressHash, caseId });
    const [reportId] = fromTask.reportIds;
    const fromReport = reportId ? await findByReport(companyId, reportId) : await findByTaskContact(task);
    const hasOtherVat = vatNumber && fromReport?.vatNumber && fromReport.vatNumber !== vatNumber;
    if (!fromReport || hasOtherVat) return { ...fromTask, reportIds: [], entries: [], knownTasks: [task] };
    return { ...fromReport, vatNumber: vatNumber ?? fromReport.vatNumber, knownTasks: [task] };
  }

  /** Other customers' entries that share a case or visit with `customer`, or a name and address with `tasks`. */
  async function listOtherEntries(companyId, { entries, reportIds }, tasks) {
    const fields = ['caseId', 'visitId', 'nameAddressHash'];
    const related = await listEntries({ companyId, ...matchAnyField([...entries, ...tasks], fields) });
    const ownIds = new Set(reportIds);
    return related.filter(({ id }) => !ownIds.has(id));
  }

  /** The tasks that share a VAT number, case or contact key with `customer`, or that one of their reports completed. */
  async function listRelatedTasks(companyId, { vatNumber, entries, knownTasks }) {
    const matchesContact = createContactMatcher([...knownTasks, ...(await listContacts(companyId, entries))]);
    const taskIds = new Set([...getDistinctValues(knownTasks, 'id'), ...getDistinctValues(entries, 'taskId')]);
    const caseIds = new Set(getDistinctValues([...knownTasks, ...entries], 'caseId'));
    const tasks = await Task.findAll({
      attributes: ['id', 'customerName', 'address', 'phone', 'vatNumber', 'caseId'],
      where: { companyId, ...(vatNumber && { [Op.or]: [{ vatNumber }, { vatNumber: null }] }) },
      raw: true,
    });
    const isRelated = (task) =>
      (vatNumber && task.vatNumber === vatNumber) ||
      taskIds.has(task.id) ||
      caseIds.has(task.caseId) ||
      matchesContact(task);
    return tasks
      .filter(isRelated)
      .map((task) => ({ ...task, nameAddressHash: hashNameAndAddress(task.customerName, task.address) }));
  }

  /** The ids of the customer's tasks in every status. A task that identifies another customer never matches. */
  async function listTaskIds(companyId, customer) {
    const tasks = await listRelatedTasks(companyId, customer);
    const otherEntries = await listOtherEntries(companyId, customer, tasks);
    const otherVatNumbers = getDistinctValues(otherEntries, 'customerVat');
    const otherHashes = getDistinctValues(otherEntries, 'nameAddressHash').filter(
      (hash) => !customer.nameAddressHashes.has(hash),
    );
    const hasOtherCustomer = (task) =>
      task.vatNumber ? otherVatNumbers.includes(task.vatNumber) : otherHashes.includes(task.nameAddressHash);
    return tasks.filter((task) => !hasOtherCustomer(task)).map(({ id }) => id);
  }

  return { findByTask, listTaskIds };
}
