import { TZDate } from '@date-fns/tz';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { subWeeks } from 'date-fns/subWeeks';

const toRange = (start, end) => ({ from: lightFormat(start, 'yyyy-MM-dd'), to: lightFormat(end, 'yyyy-MM-dd') });
const getWeekRange = (date) => toRange(startOfISOWeek(date), endOfISOWeek(date));
const getMonthRange = (date) => toRange(startOfMonth(date), endOfMonth(date));

/** Calendar periods around `now` in `timeZone`, each as the `{ from, to }` of a report filter. */
export function getDateRanges(timeZone, now = new Date()) {
  // Arithmetic on a TZDate calls Intl at every step, so only today's date is taken from one.
  const localNow = new TZDate(now, timeZone);
  const today = new Date(localNow.getFullYear(), localNow.getMonth(), localNow.getDate());
  return {
    thisWeek: getWeekRange(today),
    lastWeek: getWeekRange(subWeeks(today, 1)),
    thisMonth: getMonthRange(today),
    lastMonth: getMonthRange(subMonths(today, 1)),
  };
}
