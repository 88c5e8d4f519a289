import { foldText } from './text.js';
import { isValidVat, normalizeVat } from './vat.js';

const MAX_TERM_COUNT = 12;
const VAT_COUNTRY_CODE = /(EL|GR|ΕΛ) ?(?=\d{9})/gi;

// Nine or more digits, as in a phone, VAT or serial number, with optional separators.
const PUNCTUATED_NUMBER = /\d(?:[-./]?\d){8,}/g;
const SPACED_NUMBER = /\d(?:[-./ ]?\d){8,}/g;

const getDigits = (text) => text?.replace(/\D/g, '');
const customerValues = ({ name, vatNumber, phone, address }) => [name, vatNumber, phone, getDigits(phone), address];

/** Joins and folds `values`, and appends each long number without its separators. */
function buildSearchText(values) {
  const texts = values.filter(Boolean);
  const numbers = texts.flatMap((text) => text.match(SPACED_NUMBER) ?? []).map(getDigits);
  return foldText([...new Set([...texts, ...numbers])].join(' '));
}

export const customerSearchText = (customer) => buildSearchText(customerValues(customer));

export const reportSearchText = (report) =>
  buildSearchText([
    report.number,
    ...customerValues(report.customer),
    report.siteAddress,
    report.case.title,
    ...report.equipment.flatMap(({ model, serial }) => [model, serial]),
    ...report.parts.flatMap(({ description, code }) => [description, code]),
    report.diagnosis,
    report.tasksDone,
    report.customerRemarks,
    ...report.photos.map(({ caption }) => caption),
  ]);

/** Returns the folded terms that a match must all contain. Long numbers lose their separators and VAT country code. */
export function searchWords(query) {
  if (isValidVat(query)) return [normalizeVat(query)];
  return foldText(query.replace(VAT_COUNTRY_CODE, '').replace(PUNCTUATED_NUMBER, (number) => ` ${getDigits(number)} `))
    .split(' ')
    .filter(Boolean)
    .slice(0, MAX_TERM_COUNT);
}
