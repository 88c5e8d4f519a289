import { customerSearchText, foldText, sortKeyOf } from '@fieldslip/rules';

export const CUSTOMER_COLUMNS = 'id, companyId, name, vatNumber, address, phone, email';

/** A customer's details, with the folded columns that matching, ordering and search read. */
export const customerRow = ({ name, vatNumber, address, phone, email }) => ({
  name,
  vatNumber,
  address,
  phone,
  email,
  nameKey: foldText(name),
  addressKey: foldText(address),
  sortKey: sortKeyOf(name),
  searchText: customerSearchText({ name, vatNumber, address, phone }),
});

const findCustomer = (tx, condition, params) =>
  tx.first(`SELECT ${CUSTOMER_COLUMNS} FROM customers WHERE ${condition}`, params);

export const readCustomer = (tx, id) => findCustomer(tx, 'id = ?', [id]);

export const findByVat = (tx, companyId, vatNumber) =>
  findCustomer(tx, 'companyId = ? AND vatNumber = ?', [companyId, vatNumber]);

/**
 * The stored customer that clean details mean: the one with that VAT number, else the one the user picked while it
 * keeps its name, else the one with that name and address. Two different VAT numbers are never one customer.
 */
export async function matchCustomer(tx, companyId, { name, vatNumber, address }, pickedId = null) {
  return (
    (await findByVat(tx, companyId, vatNumber)) ??
    findCustomer(
      tx,
      `companyId = ?1 AND nameKey = ?2 AND (vatNumber IS NULL OR ?3 IS NULL)
       AND (id = ?4 OR (addressKey = ?5 AND addressKey <> '')) ORDER BY id IS ?4 DESC, vatNumber`,
      [companyId, foldText(name), vatNumber, pickedId, foldText(address)],
    )
  );
}
