import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDayAndClock, formatDuration, isTimestamp, parseClock, visitLengthNotice } from '@fieldslip/rules';
import fc from 'fast-check';
import { momentOf, timestampOf, visitMinutes } from '../../../src/helpers/moments.js';
import { at } from '../../support/phone.js';

process.env.TZ = 'Europe/Athens';
const SEEDED = { seed: 20270328 };

test('a time of day is read however it is typed', () => {
  const typed = fc.record({
    hours: fc.nat(23),
    minutes: fc.nat(59),
    gap: fc.constantFrom(':', '.', ',', ' ', ''),
    width: fc.constantFrom(1, 2),
  });
  fc.assert(
    fc.property(typed, ({ hours, minutes, gap, width }) => {
      const [hh, mm] = [hours, minutes].map((number) => String(number).padStart(2, '0'));
      assert.equal(parseClock(` ${String(hours).padStart(width, '0')}${gap}${mm} `), `${hh}:${mm}`);
    }),
    SEEDED,
  );
  assert.equal(parseClock('9'), '09:00');
  for (const text of ['', '24:00', '9:60', '9:3', '93', '12345', 'noon']) assert.equal(parseClock(text), null, text);
});

test('totals come from instants on the days the clocks change', () => {
  const total = (date) => formatDuration(visitMinutes({ arrival: at('02:30', date), departure: at('04:30', date) }));
  assert.deepEqual(['2027-03-28', '2027-10-31', '2027-01-07'].map(total), ['1:00', '3:00', '2:00']);
});

test('a time that the clocks skipped is no time', () => {
  assert.equal(timestampOf(at('03:30', '2027-03-28')), null);
});

test('two taps on Now are as far apart as they really were, also in the repeated hour', () => {
  const changeover = fc.constantFrom('2027-03-28T01:00:00Z', '2027-10-31T01:00:00Z').map(Date.parse);
  fc.assert(
    fc.property(changeover, fc.integer({ min: -180, max: 180 }), fc.nat(1500), (base, start, length) => {
      const [arrival, departure] = [start, start + length].map((minutes) => momentOf(new Date(base + minutes * 60000)));
      assert.equal(visitMinutes({ arrival, departure }), length);
    }),
    SEEDED,
  );
});

test('a departure after midnight counts by its own date', () => {
  assert.equal(visitMinutes({ arrival: at('23:00'), departure: at('01:15', '2027-01-08') }), 135);
  assert.equal(visitMinutes({ arrival: at('23:00'), departure: at('01:15') }), -1305);
});

test('only a visit under 5 minutes or over 16 hours is remarked on', () => {
  assert.deepEqual([-1, 0, 4, 5, 960, 961].map(visitLengthNotice), [
    'departureBeforeArrival',
    'visitVeryShort',
    'visitVeryShort',
    null,
    null,
    'visitVeryLong',
  ]);
});

test('a timestamp needs an offset, and is shown at it', () => {
  assert.equal(formatDayAndClock('2027-01-07T23:30:00-05:00'), '07/01/2027 23:30');
  assert.deepEqual(['2027-01-07T10:00:00+02:00', '2027-01-07T10:00:00', '2027-02-30T10:00:00Z'].map(isTimestamp), [
    true,
    false,
    false,
  ]);
});
