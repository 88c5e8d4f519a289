import { customerRow, findByVat, matchCustomer, readCustomer } from '../../customers/customerRows.js';
import { latestVisitId } from '../../history/summaries.js';

/** The id here of an archive's customer, who is added if unknown. A known one keeps the phone's details. */
export async function restoreCustomer(tx, { device, customerIds }, company, customer) {
  const sameId = await readCustomer(tx, customerIds.get(customer.id) ?? customer.id);
  if (sameId?.companyId === company.id) return sameId.id;

  // A company that is new here has only the archive's customers, and those stay as distinct as they were.
  const known = company.isNew
    ? await findByVat(tx, company.id, customer.vatNumber)
    : await matchCustomer(tx, company.id, customer);
  const id = known?.id ?? (sameId ? device.newId() : customer.id);
  if (!known) await tx.insert('customers', { id, companyId: company.id, ...customerRow(customer) });
  if (id !== customer.id) customerIds.set(customer.id, id);
  return id;
}

/** Files a stored report under its case. A case stands as it did on the phone that made its latest visit. */
export async function restoreCase(tx, restore, company, { document, case: { customer, title, openedAt, status } }) {
  const key = [company.id, document.case.id];
  const known = await tx.first('SELECT status FROM cases WHERE companyId = ? AND id = ?', key);
  if (!known) {
    const customerId = await restoreCustomer(tx, restore, company, customer);
    await tx.insert('cases', { companyId: company.id, id: document.case.id, customerId, title, openedAt, status });
  } else if (known.status !== status && (await latestVisitId(tx, ...key)) === document.id) {
    await tx.run('UPDATE cases SET status = ? WHERE companyId = ? AND id = ?', [status, ...key]);
  }
}
