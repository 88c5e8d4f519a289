import { formatDayAndClock, toTimestamp } from '@fieldslip/rules';
import { isSameDay } from 'date-fns/isSameDay';

export const TASK_GROUPS = ['overdue', 'today', 'later', 'done'];

export function taskGroupOf({ status, dueAt }, now) {
  if (status === 'done') return 'done';
  if (new Date(dueAt) < now) return 'overdue';
  return isSameDay(dueAt, now) ? 'today' : 'later';
}

/** An instant on the phone's own clock, whatever offset it came with. */
export const localDayAndClock = (instant) => formatDayAndClock(toTimestamp(new Date(instant)));
