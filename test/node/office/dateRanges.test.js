import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDateRanges } from '../../../server/services/office/dateRanges.js';

test('weeks and months start at midnight in the company’s time zone', () => {
  assert.deepEqual(getDateRanges('Europe/Athens', new Date('2027-02-28T22:00:00Z')), {
    thisWeek: { from: '2027-03-01', to: '2027-03-07' },
    lastWeek: { from: '2027-02-22', to: '2027-02-28' },
    thisMonth: { from: '2027-03-01', to: '2027-03-31' },
    lastMonth: { from: '2027-02-01', to: '2027-02-28' },
  });
});
