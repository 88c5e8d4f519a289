import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subHours } from 'date-fns/subHours';

/** An instant in ISO 8601 at a zone's offset, which `formatDay` and `formatClock` of rules/ can read. */
export const timestampIn = (instant, timeZone) => formatISO(instant, { in: tz(timeZone) });

/** The first instant of local time `clock` (HH:mm) on `day` (YYYY-MM-DD). Null for an invalid day or a DST gap. */
export function instantAt(day, clock, timeZone) {
  const wallClock = `${day}T${clock}`;
  const parsed = new Date(parseISO(wallClock, { in: tz(timeZone) }));
  if (Number.isNaN(parsed.getTime())) return null;
  // In a DST overlap, which of the two instants parseISO returns depends on the process's time zone.
  return [subHours(parsed, 1), parsed].find((instant) => timestampIn(instant, timeZone).startsWith(wallClock)) ?? null;
}
