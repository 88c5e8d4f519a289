// A Greek keyboard types the country code in Greek letters.
const COUNTRY_CODE = /^(EL|GR|ΕΛ)/i;
const SEPARATORS = /[\s\p{P}\p{Cf}]/gu;

/** A VAT number as typed, without its spaces, punctuation and country code. */
export const normalizeVat = (typed) => (typed ?? '').replace(SEPARATORS, '').replace(COUNTRY_CODE, '');

/** The ninth digit that the first eight call for. */
export function vatCheckDigit(digits) {
  let sum = 0;
  for (let place = 0; place < 8; place += 1) sum += Number(digits[place]) * 2 ** (8 - place);
  return (sum % 11) % 10;
}

/** The message key for what is wrong with a typed VAT number, or null. A blank one is wrong here. */
export function vatProblem(typed) {
  const digits = normalizeVat(typed);
  if (!/^\d{9}$/.test(digits)) return 'vatLength';
  return Number(digits) === 0 || vatCheckDigit(digits) !== Number(digits[8]) ? 'vatCheckDigit' : null;
}

export const isValidVat = (typed) => vatProblem(typed) === null;
