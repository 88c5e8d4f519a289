import { longText, shortText, vatField, WORK_TYPES } from '@fieldslip/rules';
import { string } from 'yup';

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
