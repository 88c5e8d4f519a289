import { formatClock, isTimestamp, minutesBetween, parseClock, toTimestamp } from '@fieldslip/rules';
import { parseISO } from 'date-fns/parseISO';

// A moment is a time as the form holds it: `{ date, time, offset }`. With an offset it is a known instant, also in the
// hour that repeats each autumn. A typed or picked one has none, and takes the phone's.

export const momentOfTimestamp = (timestamp) => ({
  date: timestamp.slice(0, 10),
  time: formatClock(timestamp),
  offset: timestamp.endsWith('Z') ? 'Z' : timestamp.slice(-6),
});

export const momentOf = (date) => momentOfTimestamp(toTimestamp(date));

/** The moment in ISO 8601. Null while it is unfinished, or when the clocks skipped it. */
export function timestampOf({ date, time, offset }) {
  const wallClock = `${date}T${parseClock(time)}:00`;
  if (!isTimestamp(`${wallClock}Z`)) return null;
  if (offset) return wallClock + offset;
  const timestamp = toTimestamp(parseISO(wallClock));
  return timestamp.startsWith(wallClock) ? timestamp : null;
}

/** Minutes from a form's arrival to its departure, below zero when they are the wrong way round. */
export function visitMinutes({ arrival, departure }) {
  const [arrivalAt, departureAt] = [arrival, departure].map(timestampOf);
  return arrivalAt && departureAt ? minutesBetween(arrivalAt, departureAt) : null;
}
