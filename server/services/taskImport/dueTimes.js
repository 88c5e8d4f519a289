import { foldText, isTimestamp, parseClock } from '@fieldslip/rules';
import { isExists } from 'date-fns/isExists';
import { el } from 'date-fns/locale/el';
import { enGB } from 'date-fns/locale/en-GB';
import { rowProblem } from '../tables/rowProblem.js';
import { serialText } from '../tables/serialDates.js';
import { instantAt } from '../zonedTimes.js';

const DEFAULT_CLOCK = '09:00';
const LONGEST_SPELLING = 80;
const SHORTEST_ABBREVIATION = 3;
// A date cell that has lost its format shows the spreadsheet's serial number. 50327 may mean 5/03/27 instead.
const SERIAL_DATE = /^\d(?!0[1-9]|1[0-2])\d{4}([.,]\d+)?$/;
const LEADING_NUMBERS = /^(\D*)(\d\d?)([ /.-]+)(\d\d?)(?=[ /.-])/;

const namesOf = (unit, count) =>
  Array.from({ length: count }, (_, index) =>
    [el, enGB].flatMap(({ localize }) =>
      ['formatting', 'standalone'].map((context) => foldText(localize[unit](index, { width: 'wide', context }))),
    ),
  );
const MONTHS = namesOf('month', 12);
const WEEKDAYS = namesOf('day', 7);

/** The one entry that has a name starting with this word, counted from 1; 0 for none or several (`Ιου`). */
function numberOf(word, entries) {
  const start = foldText(word);
  const matches = entries.filter((names) => names.some((name) => name.startsWith(start)));
  return start.length >= SHORTEST_ABBREVIATION && matches.length === 1 ? entries.indexOf(matches[0]) + 1 : 0;
}

const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th|ης?)?`;
const NAMED_MONTH = String.raw`(?<month>\p{L}+)`;
const MONTH = String.raw`(?<month>\d{1,2}|\p{L}+)`;
const GAP = String.raw`[\s/.,\p{Pd}]+`;
const CLOCK = String.raw`\.?(?:(?:T|[\s,\p{Pd}]+(?:at |στις |ώρα )?)(?<clock>\d.*))?`;
const SPELLINGS = [
  String.raw`(?<year>\d{4})${GAP}${MONTH}${GAP}${DAY}`,
  String.raw`${DAY}${GAP}${MONTH}${GAP}(?<year>\d{4})`,
  // A short year needs the same separator twice, or the hour of `5/3 10` would pass for one.
  String.raw`${DAY}(?<gap>[ /.\-])${MONTH}\k<gap>(?<year>\d\d)`,
  String.raw`${NAMED_MONTH}${GAP}${DAY}${GAP}(?<year>\d{4})`,
  String.raw`(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)`,
].map((spelling) => new RegExp(`^${spelling}${CLOCK}$`, 'iu'));

const withoutWeekday = (text) =>
  text.replace(/^(\p{L}+)[\s.,]+/u, (all, word) => (numberOf(word, WEEKDAYS) ? '' : all));

/** Returns `{ day: '2027-03-25', clock }`, where `clock` is the text after the date, or null for an invalid date. */
function parseDay(text) {
  if (SERIAL_DATE.test(text)) return parseDay(serialText(Number(text.replace(',', '.'))));
  const plain = withoutWeekday(text.replace(/\s+/g, ' '));
  const parts =
    plain.length <= LONGEST_SPELLING && SPELLINGS.map((spelling) => spelling.exec(plain)).find(Boolean)?.groups;
  if (!parts) return null;
  const year = Number(parts.year.padStart(4, '20'));
  const month = (Number(parts.month) || numberOf(parts.month, MONTHS)) - 1;
  if (year < 2000 || year > 2099 || !isExists(year, month, Number(parts.day))) return null;
  return { day: new Date(Date.UTC(year, month, parts.day)).toISOString().slice(0, 10), clock: parts.clock };
}

const parseMonthFirstDay = (text) => parseDay(text.replace(LEADING_NUMBERS, '$1$4$3$2'));

/**
 * Returns the `dates` that cannot be trusted to be day first. That is none, unless some date is valid only month first
 * and none is valid only day first.
 */
export function findAmbiguousDates(dates) {
  const readings = [...new Set(dates)]
    .map((date) => ({ date, dayFirst: parseDay(date)?.day, monthFirst: parseMonthFirstDay(date)?.day }))
    .filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
  const isMonthFirst = readings.some(({ dayFirst }) => !dayFirst) && readings.every(({ monthFirst }) => monthFirst);
  return new Set(isMonthFirst ? readings.map(({ date }) => date) : []);
}

/** Also `14:30:00`, `2:30 PM` and `2:30 μ.μ.`, as spreadsheets write times. */
function parseSheetClock(text) {
  const [, digits, half] = /^([\d:.,\s]{1,12})([ap]\.?m\.?|[πμ]\.?μ\.?)?$/iu.exec(text) ?? [];
  const clock = digits && parseClock(digits.trim().replace(/^(\d\d?[:.]\d\d)[:.][0-5]\d(\.\d+)?$/, '$1'));
  if (!clock || !half) return clock ?? null;
  const hours = Number(clock.slice(0, 2));
  const isAfterNoon = /^[pμ]/iu.test(half);
  if (hours > 12) return isAfterNoon ? clock : null;
  return parseClock(`${(hours % 12) + (isAfterNoon ? 12 : 0)}${clock.slice(2)}`);
}

/** A row's date and time cells as `{ dueAt }` or `{ problem }`. Dates are day first, in the company's time zone. */
export function readDueTime({ date, time }, timeZone) {
  const wrong = (...details) => ({ problem: rowProblem(...details) });
  if (!date) return wrong('date', 'dateMissing', '');
  const timestamp = date.replace(' ', 'T');
  if (isTimestamp(timestamp)) return time ? wrong('time', 'twoTimes', date) : { dueAt: new Date(timestamp) };

  const parsed = parseDay(date);
  const clockInDate = parsed?.clock && parseSheetClock(parsed.clock);
  if (!parsed || clockInDate === null) return wrong('date', 'date', date);
  const clockInColumn = time && parseSheetClock(time);
  if (clockInColumn === null) return wrong('time', 'time', time);

  // Midnight is how programs write a date that has no time.
  const clocks = new Set([clockInDate !== '00:00' && clockInDate, clockInColumn].filter(Boolean));
  if (clocks.size > 1) return wrong('time', 'twoTimes', date);
  const [clock = DEFAULT_CLOCK] = clocks;
  const dueAt = instantAt(parsed.day, clock, timeZone);
  return dueAt ? { dueAt } : wrong('time', 'timeSkipped', clock);
}
