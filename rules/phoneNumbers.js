const NEXT_DIGIT = String.raw`(?:[\s()./-]{0,3}\d)`;
// A Greek number has ten digits, so it ends there even if only a space separates it from the next one.
const GREEK_NUMBER = String.raw`(?:(?:\+|00)30[\s().-]{0,3})?[26]${NEXT_DIGIT}{9}(?!\d)`;
// With fewer than five digits it is an extension.
const OTHER_NUMBER = String.raw`\+?\d${NEXT_DIGIT}{4,}`;
const PHONE_NUMBER = new RegExp(String.raw`\(?(?:${GREEK_NUMBER}|${OTHER_NUMBER})`, 'g');

const removeFormatting = (text) => text.replace(/[^\d+]/g, '');

/**
 * Splits a phone field, which may hold several numbers and notes, into `{ number, label }` entries. `number` can be
 * dialed, and the labels together contain all of `text`.
 */
export function parsePhoneNumbers(text) {
  if (!text) return [];
  const matches = [...text.matchAll(PHONE_NUMBER)];
  if (matches.length === 0) return [{ number: removeFormatting(text), label: text }];
  return matches.map((match, index) => ({
    number: removeFormatting(match[0]),
    label: text.slice(index === 0 ? 0 : match.index, matches[index + 1]?.index).replace(/[\s,;/-]+$/, ''),
  }));
}
