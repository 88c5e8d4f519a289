import { foldText } from '@fieldslip/rules';

/** The form with other customer details. A different address that was already there moves to an empty work site. */
export function withCustomer(values, customer) {
  const isDisplaced = foldText(customer.address) !== foldText(values.customer.address);
  const siteAddress = isDisplaced && !values.siteAddress.trim() ? values.customer.address : values.siteAddress;
  return { ...values, customer, siteAddress };
}

/** `asked` is the customer as it stood when the question went out: whatever was typed since then stays. */
export function withRegistryAnswer(values, asked, answer) {
  const customer = { ...values.customer };
  for (const field of ['name', 'address']) {
    if (answer[field] && customer[field] === asked[field]) customer[field] = answer[field];
  }
  return withCustomer(values, customer);
}

/** Whether a name or address that was in the form is now nowhere in it. */
export function replacesTyping(before, after) {
  const kept = ['', after.customer.name, after.customer.address, after.siteAddress].map(foldText);
  return [before.customer.name, before.customer.address].some((text) => !kept.includes(foldText(text)));
}
