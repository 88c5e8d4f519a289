import { isTimestamp, LIMITS, longText, shortText, WORK_TYPES } from '@fieldslip/rules';
import { array, boolean, object, string } from 'yup';

const textOrNull = () =>
  shortText()
    .transform((value) => value || null)
    .nullable()
    .default(null);
const hasDistinctIds = (rows) => new Set(rows.map((row) => row?.id)).size === rows.length;
const listOf = (fields) =>
  array(object({ id: shortText().required(), ...fields }).required())
    .required()
    .test(hasDistinctIds);

export const rosterSchema = listOf({
  fullName: shortText().required(),
  isSelf: boolean().default(false),
  prefix: textOrNull().max(LIMITS.prefix),
});

export const tasksSchema = listOf({
  customerName: shortText().defined(),
  address: shortText().ensure(),
  vatNumber: textOrNull(),
  phone: textOrNull(),
  workType: textOrNull().transform((value) => (WORK_TYPES.includes(value) ? value : null)),
  caseId: textOrNull(),
  dueAt: string().required().test(isTimestamp),
  notes: longText().ensure(),
  status: string().required().oneOf(['open', 'done']),
});

export const businessSchema = object({ name: shortText().required(), address: shortText().ensure() }).required();

/** The answer to something sent: a JSON object, or nothing. */
export const receiptSchema = object().nullable();
