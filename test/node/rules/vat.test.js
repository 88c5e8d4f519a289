import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isValidVat, normalizeVat, vatField, vatProblem } from '@fieldslip/rules';
import fc from 'fast-check';

const SEEDED = { seed: 20270107 };
const DIGITS = [...'0123456789'];
const firstEight = fc.integer({ min: 1, max: 99999999 }).map((number) => String(number).padStart(8, '0'));
const validVat = firstEight.map((start) => DIGITS.map((last) => start + last).find(isValidVat));

test('the check digit is the weighted sum modulo 11, with 10 written as 0', () => {
  // 9×256 + 9×128 + 9×64 + 1×2 = 4034 = 366×11 + 8, and 5×2 = 10.
  for (const vat of ['999000018', '099900015', '000000050']) assert.equal(vatProblem(vat), null);
  assert.equal(vatProblem('999000017'), 'vatCheckDigit');
});

test('any eight digits have exactly one valid ninth', () => {
  fc.assert(
    fc.property(firstEight, (start) => DIGITS.filter((last) => isValidVat(start + last)).length === 1),
    SEEDED,
  );
});

test('spaces, punctuation and a country code change nothing', () => {
  const separators = fc.array(fc.constantFrom('', ' ', '.', '-', '/', '\u00a0', '\u200e'), {
    minLength: 9,
    maxLength: 9,
  });
  const country = fc.constantFrom('', 'EL', 'el', 'GR', 'Gr', ' EL', 'ελ');
  fc.assert(
    fc.property(validVat, separators, country, (vat, gaps, code) => {
      const typed = code + [...vat].map((digit, place) => gaps[place] + digit).join('');
      assert.equal(normalizeVat(typed), vat);
      assert.equal(vatField().validateSync(typed), vat);
    }),
    SEEDED,
  );
});

test('eight digits are never padded, and all zeros or letters are refused', () => {
  assert.deepEqual(['99900015', '0999000150', 'DE099900015', '09990001O', '000000000'].map(vatProblem), [
    'vatLength',
    'vatLength',
    'vatLength',
    'vatLength',
    'vatCheckDigit',
  ]);
});

test('a form may leave the VAT number blank', () => {
  assert.equal(vatField().validateSync('  '), '');
});
