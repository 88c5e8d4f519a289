import { TZDate } from '@date-fns/tz';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { DEFAULT_TIME_ZONE } from '../../server/services/companies.js';

/** `hour` o'clock in the demo companies' time zone, `dayOffset` business days from today. */
export const getBusinessTime = (dayOffset, hour) =>
  setHours(startOfDay(addBusinessDays(TZDate.tz(DEFAULT_TIME_ZONE), dayOffset)), hour);
