import { normalizeVat } from '@fieldslip/rules';

export const VAT_HEADINGS = [
  'ΑΦΜ',
  'VAT number',
  'VAT',
  'VAT no',
  'VAT ID',
  'AFM',
  'Tax number',
  'Tax ID',
  'TIN',
  'Αριθμός φορολογικού μητρώου',
];
export const NAME_HEADINGS = [
  'Επωνυμία',
  'Επωνυμία επιχείρησης',
  'Business name',
  'Company name',
  'Legal name',
  'Name',
  'Ονοματεπώνυμο',
  'Όνομα',
];
export const ADDRESS_HEADINGS = ['Διεύθυνση', 'Address', 'Δ/νση', 'Διεύθυνση έδρας', 'Έδρα'];

/** A cell's VAT number. Unlike a person, a spreadsheet takes it for a number: it drops zeros and adds decimals. */
export function vatOfCell(text) {
  const digits = normalizeVat(text.replace(/^(\d{7,9}|\d{1,3}([.,\s']\d{3}){2})[.,]00?$/, '$1'));
  return /^\d{7,8}$/.test(digits) ? digits.padStart(9, '0') : digits;
}
