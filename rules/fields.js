import { string } from 'yup';
import { LIMITS } from './limits.js';
import { cleanText, isStorableText } from './text.js';
import { normalizeVat, vatProblem } from './vat.js';

// Every message is a key under `validation` in the phone's and the server's locales.

/** A Yup test from a function that names a value's problem or answers null. */
export const problemTest = (problemOf) => (value, context) => {
  const message = problemOf(value, context);
  return !message || context.createError({ message });
};

const text = () =>
  string()
    .transform((value) => (typeof value === 'string' ? cleanText(value) : value))
    .test('storable', 'unstorableText', (value) => !value || isStorableText(value));

export const shortText = () => text().max(LIMITS.shortText, 'shortTextTooLong');

/** Casts an absent or blank value to null. */
export const nullableShortText = () =>
  shortText()
    .transform((value) => value || null)
    .nullable()
    .default(null);

export const longText = () => text().max(LIMITS.longText, 'longTextTooLong');

/** Looser than Yup's own check, which refuses Greek domain names. */
export const emailField = () =>
  shortText().matches(/^[^\s@]+@[^\s@]+$/, { message: 'email', excludeEmptyString: true });

/** A VAT number that may be blank. Casting leaves its nine digits. */
export const vatField = () =>
  string()
    .transform((value) => (typeof value === 'string' ? normalizeVat(value) : value))
    .test(problemTest((value) => value && (value === normalizeVat(value) ? vatProblem(value) : 'vatLength')));
