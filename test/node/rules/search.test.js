import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reportSearchText, searchWords } from '@fieldslip/rules';
import { reportDocument } from '../../support/reportDocument.js';

const searchText = reportSearchText(
  reportDocument({
    customer: { vatNumber: '099900015', phone: '2101234567' },
    case: { id: 'case', title: 'Ετήσια σύμβαση' },
    // The digits of the first serial are also a valid VAT number.
    equipment: [
      { model: 'Λέβητας', serial: '123-456-783' },
      { model: 'Αντλία', serial: 'SN-555.666.777-B' },
    ],
  }),
);

const isMatch = (query) => searchWords(query).every((term) => searchText.includes(term));

for (const query of [
  '123-456-783',
  '456-783',
  'SN-555.666.777-B',
  '555666777',
  '210-1234567',
  'EL099900015 λεβητας',
  'συμβαση',
]) {
  test(`the query "${query}" matches the report`, () => assert.equal(isMatch(query), true));
}

test('a number that differs in one digit does not match', () => assert.equal(isMatch('123-456-784'), false));
