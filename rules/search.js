import { foldText } from './text.js';
import { isValidVat, normalizeVat } from './vat.js';

const MOST_SEARCH_WORDS = 12;

const searchTextOf = (values) => foldText(values.filter(Boolean).join(' '));
const digitsOf = (text) => text?.replace(/\D/g, '');
const customerValues = ({ name, vatNumber, phone, address }) => [name, vatNumber, phone, digitsOf(phone), address];

export const customerSearchText = (customer) => searchTextOf(customerValues(customer));

export const reportSearchText = (report) =>
  searchTextOf([
    report.number,
    ...customerValues(report.customer),
    report.siteAddress,
    ...report.equipment.flatMap(({ model, serial }) => [model, serial]),
    ...report.parts.flatMap(({ description, code }) => [description, code]),
    report.diagnosis,
    report.tasksDone,
    report.customerRemarks,
    ...report.photos.map(({ caption }) => caption),
  ]);

/** The folded words that a match must all hold. A VAT number counts as one word however it is spaced. */
export function searchWords(query) {
  if (isValidVat(query)) return [normalizeVat(query)];
  return foldText(query).split(' ').filter(Boolean).slice(0, MOST_SEARCH_WORDS);
}
