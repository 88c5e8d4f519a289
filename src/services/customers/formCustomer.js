import { foldText } from '@fieldslip/rules';
import { customerContent } from '../reports/formContent.js';
import { customerRow, matchCustomer, readCustomer } from './customerRows.js';

const filterFields = (object, predicate) => Object.fromEntries(Object.entries(object).filter(predicate));

/**
 * Resolves to `{ customer, changes }`: the stored customer that `form` refers to, or null, and the fields to update.
 * For a picked customer only the edits made in the form count, because the record may have changed since the pick.
 */
async function resolveFormCustomer(tx, companyId, form) {
  const details = customerContent(form.customer);
  const pickedCustomer = await readCustomer(tx, form.customerId);
  if (pickedCustomer) {
    const initialDetails = customerContent(form.initialCustomer);
    const changes = filterFields(details, ([field, value]) => value !== initialDetails[field]);
    const customer = await matchCustomer(tx, companyId, { ...pickedCustomer, ...changes }, pickedCustomer.id);
    if (customer?.id === pickedCustomer.id) return { customer, changes };
  }
  return { customer: await matchCustomer(tx, companyId, details), changes: details };
}

/** Resolves to the stored customer that `form` refers to, or null. */
export async function findFormCustomer(tx, companyId, form) {
  return (await resolveFormCustomer(tx, companyId, form)).customer;
}

/** Resolves to what `saveFormCustomer` would do: `{ kind, storedName }`, with `kind` 'new', 'existing' or 'renamed'. */
export async function predictCustomerOutcome(tx, companyId, form) {
  const { customer, changes } = await resolveFormCustomer(tx, companyId, form);
  if (!customer) return { kind: 'new', storedName: null };
  const isRenamed = Boolean(changes.name) && foldText(changes.name) !== foldText(customer.name);
  return { kind: isRenamed ? 'renamed' : 'existing', storedName: customer.name };
}

/** Inserts or updates the customer of a finalized `form`, and resolves to its id. A blank field clears nothing. */
export async function saveFormCustomer(tx, companyId, form, newId) {
  const { customer, changes } = await resolveFormCustomer(tx, companyId, form);
  if (customer) {
    const nonBlankChanges = filterFields(changes, ([, value]) => value);
    await tx.update('customers', customer.id, customerRow({ ...customer, ...nonBlankChanges }));
    return customer.id;
  }
  const id = newId();
  await tx.insert('customers', { id, companyId, ...customerRow(customerContent(form.customer)) });
  return id;
}
