import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  cleanText,
  fileNamePart,
  foldText,
  isStorableText,
  parseQuantity,
  quantityProblem,
  searchWords,
} from '@fieldslip/rules';
import fc from 'fast-check';

test('folding ignores case, accents, final sigma, spaces and Latin lookalikes', () => {
  for (const text of ['ΠΑΠΑΔΌΠΟΥΛΟΣ', ' Παπαδόπουλος ', 'ΠAΠAΔOΠOYΛOΣ', 'Παπαδόπουλος'.normalize('NFD')]) {
    assert.equal(foldText(text), 'παπαδοπουλοσ');
  }
  assert.equal(foldText('Αφοί   Ζαΐμη  OE'), foldText('ΑΦΟΙ ΖΑΙΜΗ ΟΕ'));
});

test('a VAT number is one search word however it is spaced', () => {
  assert.deepEqual(searchWords('EL 099 900 015'), ['099900015']);
  assert.deepEqual(searchWords(' Οδός  12 '), ['οδοσ', '12']);
});

test('cleaning keeps what was written, and always leaves storable text', () => {
  assert.equal(cleanText(' Πίεση <2 bar & "R32"\r\n👍\u0000 '), 'Πίεση <2 bar & "R32"\n👍');
  const anyUnits = fc
    .array(fc.oneof(fc.nat(160), fc.integer({ min: 0xd7f0, max: 0xe010 })))
    .map((units) => String.fromCharCode(...units));
  fc.assert(
    fc.property(anyUnits, (text) => isStorableText(cleanText(text))),
    { seed: 7 },
  );
});

test('a file name holds no path and no reserved character', () => {
  assert.equal(fileNamePart('../Α/Β: "Ο.Ε."?'), 'Α Β Ο.Ε');
  assert.equal(fileNamePart('..'), '_');
});

test('a quantity takes a comma or a point, and must be above zero', () => {
  assert.deepEqual(['1,5', '1.5', ' 2 ', ',25', '0,750'].map(parseQuantity), [1.5, 1.5, 2, 0.25, 0.75]);
  assert.equal(quantityProblem('1,5'), null);
  for (const typed of ['', '0', '0,0', '-1', '1e3', '1.2.3', 'δύο'])
    assert.equal(quantityProblem(typed), 'quantity', typed);
});

test('a quantity that could be units or thousands is refused', () => {
  for (const typed of ['1.000', '1,000', '2.500']) assert.equal(quantityProblem(typed), 'quantityAmbiguous', typed);
  for (const typed of ['0.750', '2,500', '2.5', '2500']) assert.equal(quantityProblem(typed), null, typed);
});
