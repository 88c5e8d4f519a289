import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

const MINUTE_MS = 60000;
const SHORTEST_USUAL_VISIT = 5;
const LONGEST_USUAL_VISIT = 16 * 60;
const TIMESTAMP = /^[12]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
const TYPED_CLOCK = /^(\d{1,2}?)(?:\s*[:.,\s]?\s*(\d\d))?$/;

const twoDigits = (number) => String(number).padStart(2, '0');

/** An instant in ISO 8601, at this machine's offset. */
export const toTimestamp = (date) => formatISO(date);

export const isTimestamp = (text) => TIMESTAMP.test(text) && isValid(parseISO(text));

/** `9:30`, `09.30` and `930` as `09:30`, and `9` as `09:00`; null for anything that is no time of day. */
export function parseClock(typed) {
  const [, hours, minutes = '00'] = TYPED_CLOCK.exec(typed.trim()) ?? [];
  return Number(hours) < 24 && Number(minutes) < 60 ? `${twoDigits(hours)}:${minutes}` : null;
}

export const minutesBetween = (arrivalAt, departureAt) =>
  Math.round((Date.parse(departureAt) - Date.parse(arrivalAt)) / MINUTE_MS);

/** The message key for a visit's length, or null when it is ordinary. Only the first blocks finalizing. */
export function visitLengthNotice(minutes) {
  if (minutes < 0) return 'departureBeforeArrival';
  if (minutes < SHORTEST_USUAL_VISIT) return 'visitVeryShort';
  return minutes > LONGEST_USUAL_VISIT ? 'visitVeryLong' : null;
}

export const formatDuration = (minutes) => `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;

// These read the timestamp's own digits, so a time shows at its offset whatever the reader's zone.
export const formatDay = (timestamp) => timestamp.slice(0, 10).split('-').reverse().join('/');
export const formatClock = (timestamp) => timestamp.slice(11, 16);
export const formatDayAndClock = (timestamp) => `${formatDay(timestamp)} ${formatClock(timestamp)}`;
