const SEPARATORS = String.raw`[\s()./\u2010-\u2015-]*`;
const NEXT_DIGIT = String.raw`(?:${SEPARATORS}\d)`;
// A Greek number has ten digits, so it ends there even if only a space separates it from the next one.
const GREEK_NUMBER = String.raw`(?:(?:\+|00)?30${SEPARATORS})?[26]${NEXT_DIGIT}{9}(?!\d)`;
// Fewer than nine digits beside a number are an extension or opening hours.
const OTHER_NUMBER = String.raw`\+?\d${NEXT_DIGIT}{8,}`;
const PHONE_NUMBER = new RegExp(String.raw`\(?(?:${GREEK_NUMBER}|${OTHER_NUMBER})`, 'g');

// A spreadsheet drops the plus sign of a country code.
const toDialableNumber = (text) => text.replace(/[^\d+]/g, '').replace(/^30(?=\d{10}$)/, '+30');

/**
 * Splits a phone field, which may hold several numbers and notes, into `{ number, label }` entries. `number` can be
 * dialed, and the labels together contain all of `text`.
 */
export function parsePhoneNumbers(text) {
  if (!text) return [];
  const matches = [...text.matchAll(PHONE_NUMBER)];
  if (matches.length === 0) return [{ number: toDialableNumber(text), label: text }];
  return matches.map((match, index) => ({
    number: toDialableNumber(match[0]),
    label: text.slice(index === 0 ? 0 : match.index, matches[index + 1]?.index).replace(/[\s,;/-]+$/, ''),
  }));
}
