import { LIMITS, reportContentSchema, reportSchema, SIGNER_ROLES, WORK_TYPES } from '@fieldslip/rules';
import { number } from 'yup';
import { reportFolder } from '../../reports/reportFiles.js';
import { count, flag, id, isInside, listOf, record, text, textOrNull, timestamp } from './fields.js';
import { getContentChecksum, listFiles } from './layout.js';

const customer = record({
  id: id(),
  name: text(),
  vatNumber: textOrNull(),
  address: text(),
  phone: textOrNull(),
  email: textOrNull(),
});
const photoFiles = record({ id: id(), path: id(), printPath: id(), width: count(), height: count() });
const moment = record({ date: text(), time: text(), offset: textOrNull() });
const isPoint = (point) => Array.isArray(point) && point.length === 2 && point.every(Number.isFinite);
const mark = record({
  color: text(),
  width: number().required(),
  points: listOf(undefined, Infinity).test('points', (points) => points.every(isPoint)),
});

const customerValues = record({ name: text(), vatNumber: text(), address: text(), phone: text(), email: text() });

const form = record({
  customerId: textOrNull(),
  initialCustomer: customerValues,
  customer: customerValues,
  siteAddress: text(),
  workType: textOrNull().oneOf([...WORK_TYPES, null]),
  arrival: moment,
  departure: moment,
  diagnosis: text(),
  tasksDone: text(),
  needsAnotherVisit: flag(),
  technicianName: text(),
  equipment: listOf(record({ id: id(), model: text(), serial: text() })),
  parts: listOf(record({ id: id(), description: text(), code: text(), quantity: text() })),
  colleagues: listOf(record({ id: text(), fullName: text() })),
  photos: listOf(photoFiles.shape({ originalPath: id(), takenAt: timestamp(), caption: text(), marks: listOf(mark) })),
});

export const RECORD_SCHEMAS = {
  numbers: record({ numberKey: text(), companyId: id(), vatNumber: textOrNull(), remoteCompanyId: textOrNull() }),

  tasks: record({
    companyId: id(),
    id: text(),
    customerName: text(),
    address: text(),
    vatNumber: textOrNull(),
    phone: textOrNull(),
    workType: textOrNull(),
    caseId: textOrNull(),
    dueAt: timestamp(),
    notes: text(),
    status: text().oneOf(['open', 'done']),
  }),

  reports: record({
    companyId: id(),
    createdAt: timestamp(),
    status: text().oneOf(['signed', 'uploaded']),
    uploadState: text().oneOf(['none', 'pending', 'done']),
    document: reportSchema,
    customer,
    case: record({ title: text(), openedAt: timestamp(), status: text().oneOf(['open', 'closed']), customer }),
    colleagueIds: listOf(text(), LIMITS.rows),
    lineIds: listOf(id()),
    pdfPath: textOrNull(),
    pdfName: text(),
    images: record({
      logo: textOrNull(),
      photos: listOf(photoFiles, LIMITS.photos),
      signatures: record({ customer: id(), technician: id() }).noUnknown(),
    }),
  }),

  drafts: record({
    id: reportContentSchema.fields.id,
    companyId: id(),
    caseId: id(),
    previousReportId: textOrNull(),
    taskId: textOrNull(),
    createdAt: timestamp(),
    form,
    customerRemarks: text(),
    isCorrection: flag(),
    frozenContent: reportContentSchema.nullable().defined(),
    logoPath: textOrNull(),
    signatures: listOf(
      record({ role: text().oneOf(SIGNER_ROLES), signerName: text(), pngPath: id(), signedAt: timestamp() }),
    ),
  }),

  restoredDrafts: record({ originalId: id() }),
};

export const areDistinct = (values) => new Set(values).size === values.length;

const staysInFolder = (kind, item, reportId) =>
  listFiles(kind, item).every(({ path }) => isInside(reportFolder(reportId), path));

/** What a record of the right shape must also keep to. A report's files can never land on another's. */
export const RECORD_RULES = {
  tasks: (task, companyIds) => companyIds.has(task.companyId),
  reports: (report, companyIds) =>
    companyIds.has(report.companyId) &&
    report.contentChecksum === getContentChecksum(report.document) &&
    report.images.photos.length === report.document.photos.length &&
    staysInFolder('reports', report, report.document.id),
  drafts: (draft, companyIds) =>
    companyIds.has(draft.companyId) &&
    draft.contentChecksum === getContentChecksum(draft.frozenContent) &&
    areDistinct(draft.signatures.map(({ role }) => role)) &&
    Boolean(draft.frozenContent) === draft.signatures.some(({ role }) => role === 'customer') &&
    staysInFolder('drafts', draft, draft.id),
};
