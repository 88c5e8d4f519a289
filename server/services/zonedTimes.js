import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** An instant in ISO 8601 at a zone's offset, which `formatDay` and `formatClock` of rules/ can read. */
export const timestampIn = (instant, timeZone) => formatISO(instant, { in: tz(timeZone) });

/** When a zone's clocks show `09:30` on `2027-02-03`. Null for no such day, or a time that summer time skips. */
export function instantAt(day, clock, timeZone) {
  const wallClock = `${day}T${clock}`;
  const instant = new Date(parseISO(wallClock, { in: tz(timeZone) }));
  return !Number.isNaN(instant.getTime()) && timestampIn(instant, timeZone).startsWith(wallClock) ? instant : null;
}
