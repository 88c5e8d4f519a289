import { array, boolean, number, object, string } from 'yup';
import { longText, shortText, vatField } from './fields.js';
import { LIMITS } from './limits.js';
import { isTimestamp, minutesBetween } from './times.js';
import { WORK_TYPES } from './workTypes.js';

export const REPORT_FORMAT = 1;
export const LANGUAGES = Object.freeze(['el', 'en']);
export const SIGNER_ROLES = Object.freeze(['customer', 'technician']);

const uuid = () =>
  string()
    .required()
    .matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i, 'uuid');
const opaqueId = () => shortText().min(1);
const timestamp = () =>
  string().required().test({ name: 'timestamp', message: 'timestamp', skipAbsent: true, test: isTimestamp });
const counter = () => number().required().integer().min(1).max(LIMITS.sequence);
const rowsOf = (row) => array(row.defined()).required().max(LIMITS.rows, 'tooManyRows');

// Yup runs a field's tests even when its neighbours are invalid, so these trust no neighbour's type.
const spansVisit = (minutes, { parent }) => minutes === minutesBetween(parent.arrivalAt, parent.departureAt);
const hasBothTimes = ({ arrivalAt, departureAt }) => typeof arrivalAt === 'string' && typeof departureAt === 'string';
const describesWork = (tasksDone, { parent }) =>
  [parent.diagnosis, tasksDone].some((text) => typeof text === 'string' && text.trim() !== '');
const followsSeries = (value, { parent: { prefix, sequence } }) =>
  typeof prefix !== 'string' || typeof sequence !== 'number' || value === `${prefix}${sequence}`;
const hasBothRoles = (signatures) =>
  signatures?.length === SIGNER_ROLES.length &&
  SIGNER_ROLES.every((role) => signatures.some((signature) => signature?.role === role));

/** What the customer reads and signs: the report before it has a number and signatures. */
export const reportContentSchema = object({
  format: number().required().oneOf([REPORT_FORMAT]),
  id: uuid(),
  language: string().required().oneOf(LANGUAGES),
  company: object({
    name: shortText().required('companyNameRequired'),
    vatNumber: shortText().defined(),
    address: shortText().defined(),
    phone: shortText().defined(),
    email: shortText().defined(),
  }).required(),
  customer: object({
    name: shortText().matches(/\S/, 'customerNameRequired').defined(),
    vatNumber: vatField().nullable(),
    address: shortText().defined(),
    phone: shortText().nullable(),
    email: shortText().nullable(),
  }).required(),
  siteAddress: shortText().nullable(),
  case: object({ id: opaqueId().required(), title: shortText().defined() }).required(),
  previous: object({ id: uuid(), number: shortText().required() }).nullable(),
  correction: object({ originalId: uuid(), revision: counter() })
    .nullable()
    .test('replaces', 'correctionNeedsPrevious', (correction, { parent }) => !correction || Boolean(parent.previous)),
  taskId: opaqueId().nullable(),
  workType: string().required('workTypeRequired').oneOf(WORK_TYPES, 'workTypeRequired'),
  arrivalAt: timestamp(),
  departureAt: timestamp(),
  totalMinutes: number()
    .required()
    .min(0, 'departureBeforeArrival')
    .test('span', 'totalMismatch', (minutes, context) => !hasBothTimes(context.parent) || spansVisit(minutes, context)),
  diagnosis: longText().defined(),
  tasksDone: longText().defined().test('work', 'workTextRequired', describesWork),
  needsAnotherVisit: boolean().required(),
  equipment: rowsOf(object({ model: shortText().defined(), serial: shortText().defined() })),
  parts: rowsOf(
    object({
      description: shortText().defined(),
      code: shortText().nullable(),
      quantity: number().required('quantity').moreThan(0, 'quantity').max(LIMITS.quantity, 'quantity'),
    }),
  ),
  photos: rowsOf(object({ id: uuid(), takenAt: timestamp(), caption: shortText().defined() })).max(
    LIMITS.photos,
    'tooManyPhotos',
  ),
  technician: shortText().required('technicianNameRequired'),
  colleagues: rowsOf(shortText()),
  customerRemarks: longText().defined(),
})
  .required()
  .strict();

/** The report document in format 1. It is checked as it stands: nothing is cast, and unknown fields pass. */
export const reportSchema = reportContentSchema.shape({
  number: shortText().required().test('series', 'numberMismatch', followsSeries),
  prefix: shortText().defined(),
  sequence: counter(),
  signatures: rowsOf(
    object({
      role: string().required().oneOf(SIGNER_ROLES),
      signerName: shortText().required('signerNameRequired'),
      signedAt: timestamp(),
    }),
  ).test('roles', 'bothSignaturesRequired', hasBothRoles),
  signedAt: timestamp(),
});

/**
 * Which visit a report is a version of, and its rank there. The version that counts has the highest revision;
 * between two phones' corrections, the later `signedAt` and then the greater id decide.
 */
export const versionOf = ({ id, correction }) => ({
  visitId: correction?.originalId ?? id,
  revision: correction?.revision ?? 0,
});
