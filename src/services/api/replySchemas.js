import { isTimestamp, LIMITS, longText, nullableShortText, shortText, WORK_TYPES } from '@fieldslip/rules';
import { array, boolean, object, string } from 'yup';

const hasDistinctIds = (rows) => new Set(rows.map((row) => row?.id)).size === rows.length;
const listOf = (fields) =>
  array(object({ id: shortText().required(), ...fields }).required())
    .required()
    .test(hasDistinctIds);

export const rosterSchema = listOf({
  fullName: shortText().required(),
  isSelf: boolean().default(false),
  prefix: nullableShortText().max(LIMITS.prefix),
});

export const tasksSchema = listOf({
  customerName: shortText().defined(),
  address: shortText().ensure(),
  vatNumber: nullableShortText(),
  phone: nullableShortText(),
  workType: nullableShortText().transform((value) => (WORK_TYPES.includes(value) ? value : null)),
  caseId: nullableShortText(),
  dueAt: string().required().test(isTimestamp),
  notes: longText().ensure(),
  status: string().required().oneOf(['open', 'done']),
});

export const businessSchema = object({ name: shortText().required(), address: shortText().ensure() }).required();

/** The answer to something sent: a JSON object, or nothing. */
export const receiptSchema = object().nullable();
