// A spreadsheet holds a wall-clock time as days since its epoch.
const DAY_MS = 86400000;
const DAYS_BEFORE_1970 = 25569;
const DAYS_BEFORE_1904 = 1462;
const YEAR_9000 = 2593224;

/** The number for `2027-01-07T10:30`, or for a day alone. */
export const serialOf = (day, clock = '00:00') => Date.parse(`${day}T${clock}Z`) / DAY_MS + DAYS_BEFORE_1970;

/** `2027-01-07 10:30`, with no time at midnight, and with no day for a time alone. */
export function serialText(serial, countsFrom1904) {
  if (!(serial >= 0 && serial < YEAR_9000)) return String(serial);
  const days = serial + (countsFrom1904 ? DAYS_BEFORE_1904 : 0) - DAYS_BEFORE_1970;
  // Half a second more, because 10:30 is often stored as 10:29:59.999.
  const [day, clock] = new Date(days * DAY_MS + 500).toISOString().slice(0, 16).split('T');
  if (serial < 1) return clock;
  return clock === '00:00' ? day : `${day} ${clock}`;
}
