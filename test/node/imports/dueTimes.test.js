import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDueTime } from '../../../server/services/taskImport/dueTimes.js';

function read(date, time = '') {
  const { dueAt, problem } = readDueTime({ date, time }, 'Europe/Athens');
  return dueAt?.toISOString().slice(0, 16) ?? problem.message.split('.').at(-1);
}

test('a date is day first in every usual spelling, and due at nine without a time', () => {
  const spellings = `5/3/2027 | 05/03/2027 | 5-3-2027 | 05.03.2027 | 5/3/27 | 5 / 3 / 2027 | 2027-03-05 | 2027/3/5 | 20270305
    | 5 Μαρτίου 2027 | 5 ΜΑΡΤΙΟΥ 2027 | 5η Μαρτίου 2027 | 05-Μαρ-27 | Παρασκευή, 5 Μαρτίου 2027 | Παρ 5/3/2027
    | 5 March 2027 | 5th Mar. 2027 | March 5, 2027 | Friday, March 5, 2027 | 05/03/2027 00:00:00`;
  for (const date of spellings.split(/\s+\| /)) assert.equal(read(date), '2027-03-05T07:00', date);
  assert.equal(read('1 Μαΐου 2027'), '2027-05-01T06:00');
});

test('a time may stand in its own column or after the date', () => {
  for (const time of ['14:30', '14.30', '1430', '14:30:00', '2:30 μ.μ.', '2:30 ΜΜ', '2:30:00 PM', '2.30pm']) {
    assert.equal(read('5/3/2027', time), '2027-03-05T12:30', time);
    assert.equal(read(`5/3/2027 ${time}`), '2027-03-05T12:30', time);
  }
  assert.equal(read('5/3/2027', '12:15 π.μ.'), '2027-03-04T22:15');
  assert.equal(read('2027-03-05T14:30'), '2027-03-05T12:30');
  assert.equal(read('2027-03-05T14:30:00+01:00'), '2027-03-05T13:30');
  assert.equal(read('5/7/2027', '14:30'), '2027-07-05T11:30');
});

test('nothing is guessed', () => {
  for (const date of [
    '5/3',
    '5/3 10',
    '03/25/2027',
    '30/02/2027',
    '5 Ιου 2027',
    'αύριο',
    '5/3/1927',
    '5/3/2027 25:00',
  ]) {
    assert.equal(read(date), 'date', date);
  }
  assert.equal(read(''), 'dateMissing');
  for (const time of ['9.3', '24:00', 'πρωί', '14:30 πμ']) assert.equal(read('5/3/2027', time), 'time', time);
  assert.equal(read('5/3/2027 10:00', '11:00'), 'twoTimes');
  assert.equal(read('28/3/2027', '3:30'), 'timeSkipped');
});
