import assert from 'node:assert/strict';
import { test } from 'node:test';
import { taskGroupOf } from '../../../src/helpers/taskTimes.js';

const NOON = new Date('2027-03-01T12:00');

for (const [localTime, expectedGroup] of [
  ['2027-03-01T11:59', 'overdue'],
  ['2027-03-01T12:00', 'today'],
  ['2027-03-01T23:59', 'today'],
  ['2027-03-02T00:00', 'later'],
]) {
  test(`at noon on 1 March, a task due ${localTime} local time is grouped as ${expectedGroup}`, () => {
    assert.equal(taskGroupOf({ status: 'open', dueAt: new Date(localTime).toISOString() }, NOON), expectedGroup);
  });
}
