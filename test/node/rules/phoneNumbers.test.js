import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parsePhoneNumbers } from '@fieldslip/rules';

const BOTH_NUMBERS = ['2100000001', '6900000002'];
const EXPECTED_NUMBERS = {
  '210 000 0001': ['2100000001'],
  '210/0000001': ['2100000001'],
  '+30 (210) 000-0001': ['+302100000001'],
  '210–0000001': ['2100000001'],
  '210  -  0000001': ['2100000001'],
  302100000001: ['+302100000001'],
  '2100000001 (09.00-17.00)': ['2100000001'],
  '+44 20 7946 0000': ['+442079460000'],
  '2100000001 εσωτ. 123': ['2100000001'],
  '210 0000001-3': ['2100000001'],
  '2100000001, 6900000002': BOTH_NUMBERS,
  '210 0000001 / 690 0000002': BOTH_NUMBERS,
  '210-0000001 - 690-0000002': BOTH_NUMBERS,
  '2100000001 6900000002': BOTH_NUMBERS,
  '+30 2100000001 +30 6900000002': ['+302100000001', '+306900000002'],
  1550: ['1550'],
  '': [],
};

for (const [text, expected] of Object.entries(EXPECTED_NUMBERS)) {
  test(`"${text}" dials ${JSON.stringify(expected)}`, () => {
    assert.deepEqual(
      parsePhoneNumbers(text).map(({ number }) => number),
      expected,
    );
  });
}

test('a note stays in the label of the number before it', () => {
  const labels = parsePhoneNumbers('Γραφείο (210) 0000001, 6900000002 (αποθήκη)').map(({ label }) => label);

  assert.deepEqual(labels, ['Γραφείο (210) 0000001', '6900000002 (αποθήκη)']);
});
