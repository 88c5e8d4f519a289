import {
  cleanText,
  LIMITS,
  longText,
  parseClock,
  quantityProblem,
  reportContentSchema,
  shortText,
  utf8Length,
} from '@fieldslip/rules';
import { timestampOf, visitMinutes } from '../../helpers/moments.js';
import { customerFormSchema } from '../customers/customerFormSchema.js';
import { formContent, isFilledEquipment, isFilledPart } from './formContent.js';

// Leaves room for what the document adds to the form: the company, the remarks and the signatures.
const MOST_FORM_BYTES = LIMITS.documentBytes - 100 * 1024;

const [SHORT_TEXT, LONG_TEXT] = [shortText(), longText()];

function refusalBy(schema, value) {
  try {
    schema.validateSync(value);
    return null;
  } catch (error) {
    return error.message;
  }
}

function momentProblem(moment) {
  if (!moment.time.trim()) return 'timeRequired';
  if (!parseClock(moment.time)) return 'timeFormat';
  return timestampOf(moment) ? null : 'timeSkipped';
}

const tooManyRows = (rows) => rows.length > LIMITS.rows && 'tooManyRows';

const rowChecks = (name, rows, isFilled, checksOf) => [
  [name, tooManyRows(rows.filter(isFilled))],
  ...rows.flatMap((row, index) =>
    isFilled(row)
      ? Object.entries(checksOf(row)).map(([field, message]) => [`${name}[${index}].${field}`, message])
      : [],
  ),
];

// Each section answers pairs of a field's path and its message, which is falsy when all is well.
const SECTION_CHECKS = {
  customer: ({ customer, siteAddress }) => [
    ...Object.entries(customerFormSchema.fields).map(([field, schema]) => [
      `customer.${field}`,
      refusalBy(schema, customer[field]),
    ]),
    ['siteAddress', refusalBy(SHORT_TEXT, siteAddress)],
  ],
  workType: ({ workType }) => [['workType', refusalBy(reportContentSchema.fields.workType, workType)]],
  times: (form) => [
    ['arrival.time', momentProblem(form.arrival)],
    ['departure.time', momentProblem(form.departure) ?? (visitMinutes(form) < 0 && 'departureBeforeArrival')],
  ],
  work: ({ diagnosis, tasksDone }) => [
    ['diagnosis', [diagnosis, tasksDone].some(cleanText) ? refusalBy(LONG_TEXT, diagnosis) : 'workTextRequired'],
    ['tasksDone', refusalBy(LONG_TEXT, tasksDone)],
  ],
  equipment: ({ equipment }) =>
    rowChecks('equipment', equipment, isFilledEquipment, ({ model, serial }) => ({
      model: refusalBy(SHORT_TEXT, model),
      serial: refusalBy(SHORT_TEXT, serial),
    })),
  parts: (form) => [
    ...rowChecks('parts', form.parts, isFilledPart, ({ description, code, quantity }) => ({
      description: [description, code].some(cleanText) ? refusalBy(SHORT_TEXT, description) : 'partRequired',
      code: refusalBy(SHORT_TEXT, code),
      quantity: quantityProblem(quantity),
    })),
    ['parts', utf8Length(JSON.stringify(formContent(form))) > MOST_FORM_BYTES && 'reportTooLarge'],
  ],
  photos: ({ photos }) => [
    ['photos', photos.length > LIMITS.photos && 'tooManyPhotos'],
    ...photos.map(({ caption }, index) => [`photos[${index}].caption`, refusalBy(SHORT_TEXT, caption)]),
  ],
  colleagues: ({ colleagues }) => [
    ['colleagues', tooManyRows(colleagues)],
    ...colleagues.map(({ fullName }) => ['colleagues', refusalBy(SHORT_TEXT, fullName)]),
  ],
  signatures: ({ technicianName }) => [
    ['technicianName', refusalBy(reportContentSchema.fields.technician, technicianName)],
  ],
};

/** What stands between a form and the customer's signature, in screen order. A message is a `validation` key. */
export const formProblems = (form) =>
  Object.entries(SECTION_CHECKS).flatMap(([section, checksOf]) =>
    checksOf(form)
      .filter(([, message]) => message)
      .map(([path, message]) => ({ section, path, message })),
  );

/** What stands between a draft and Finalize. */
export const finalizeProblems = (form, signatures) => [
  ...formProblems(form),
  ...['customer', 'technician']
    .filter((role) => !signatures[role])
    .map((role) => ({ section: 'signatures', path: `signatures.${role}`, message: `${role}SignatureRequired` })),
];
