import { longText, parseClock, problemTest, shortText, vatField, WORK_TYPES } from '@fieldslip/rules';
import { object, string } from 'yup';
import { instantAt } from '../services/zonedTimes.js';

const orNull = (field) =>
  field
    .transform((value) => value || null)
    .nullable()
    .default(null);

/** What a task says, whether typed into the form or read from a spreadsheet. */
export const taskFields = {
  customerName: shortText().required('customerNameRequired'),
  address: shortText().default(''),
  vatNumber: orNull(vatField()),
  phone: orNull(shortText()),
  workType: orNull(string().oneOf(WORK_TYPES, 'workTypeUnknown')),
  notes: longText().default(''),
};

const isValidDay = (day) => /^2\d{3}-\d\d-\d\d$/.test(day) && instantAt(day, '12:00', 'UTC') !== null;

/** Returns the message key for an invalid `time`, or null. */
function getTimeError(time, day, timeZone) {
  if (!time) return 'time';
  return isValidDay(day) && !instantAt(day, time, timeZone) ? 'timeSkipped' : null;
}

export const createTaskFormSchema = ({ timeZone, technicianIds }) =>
  object({
    ...taskFields,
    technicianId: orNull(string().oneOf(technicianIds, 'technicianUnknown')),
    dueDay: string().test('day', 'day', isValidDay),
    dueTime: string()
      .transform((input) => parseClock(input) ?? '')
      .test(problemTest((time, { parent }) => getTimeError(time, parent.dueDay, timeZone))),
  });
