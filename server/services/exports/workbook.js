import { formatClock } from '@fieldslip/rules';
import { serialOf } from '../tables/serialDates.js';
import { xlsxStream } from './xlsxStream.js';

const MOST_CHARACTERS_IN_CELL = 32767;

// From the timestamp's own digits, so the sheet shows what the PDF shows whatever the server's zone.
const dayOf = (timestamp) => serialOf(timestamp.slice(0, 10));
const dayAndClockOf = (timestamp) => serialOf(timestamp.slice(0, 10), formatClock(timestamp));

function listOf(texts) {
  const list = texts.join(', ');
  return list.length > MOST_CHARACTERS_IN_CELL ? `${list.slice(0, MOST_CHARACTERS_IN_CELL - 1)}…` : list;
}

const equipmentText = ({ model, serial }) => (model && serial ? `${model} (${serial})` : model || serial);

// Each column is its heading's key, its kind, its width and how to get its value.
const REPORT_COLUMNS = [
  ['number', 'text', 12, ({ document }) => document.number],
  ['date', 'day', 12, ({ document }) => dayOf(document.arrivalAt)],
  ['customer', 'text', 34, ({ document }) => document.customer.name],
  ['vatNumber', 'digits', 13, ({ document }) => document.customer.vatNumber],
];

const createInvoicingColumn = (translate) => [
  'invoicing',
  'text',
  24,
  ({ invoicing }) => translate(`common.invoicing.${invoicing}`),
];

const createVisitColumns = (translate) => [
  ...REPORT_COLUMNS,
  ['address', 'text', 34, ({ document }) => document.customer.address],
  ['site', 'text', 24, ({ document }) => document.siteAddress],
  ['workType', 'text', 16, ({ document }) => translate(`common.workType.${document.workType}`)],
  ['arrival', 'dayAndClock', 17, ({ document }) => dayAndClockOf(document.arrivalAt)],
  ['departure', 'dayAndClock', 17, ({ document }) => dayAndClockOf(document.departureAt)],
  ['hours', 'hours', 8, ({ document }) => document.totalMinutes / 60],
  ['technician', 'text', 24, ({ document }) => document.technician],
  ['colleagues', 'text', 24, ({ document }) => listOf(document.colleagues)],
  createInvoicingColumn(translate),
  ['replaces', 'text', 13, ({ document }) => document.correction && document.previous.number],
  ['diagnosis', 'text', 44, ({ document }) => document.diagnosis],
  ['tasksDone', 'text', 44, ({ document }) => document.tasksDone],
  ['equipment', 'text', 34, ({ document }) => listOf(document.equipment.map(equipmentText))],
  ['remarks', 'text', 30, ({ document }) => document.customerRemarks],
  ['phone', 'digits', 15, ({ document }) => document.customer.phone],
  ['email', 'text', 26, ({ document }) => document.customer.email],
];

const createPartColumns = (translate) => [
  ...REPORT_COLUMNS,
  ['partCode', 'digits', 16, (_, part) => part.code],
  ['partDescription', 'text', 44, (_, part) => part.description],
  ['quantity', 'number', 11, (_, part) => part.quantity],
  createInvoicingColumn(translate),
];

/** Reports as an .xlsx stream with a sheet of visits and one of parts. Each of `reports` is `{ document, invoicing }`. */
export function workbookStream(reports, { t }) {
  const translations = {};
  const translate = (key) => (translations[key] ??= t(key));

  const sheet = (name, columns, itemsOf) => ({
    name: t(`export.sheet.${name}`),
    columns: columns.map(([key, kind, width]) => ({ heading: t(`export.column.${key}`), kind, width })),
    rowsOf: (report) => itemsOf(report).map((item) => columns.map(([, , , valueOf]) => valueOf(report, item))),
  });

  return xlsxStream(
    [
      sheet('visits', createVisitColumns(translate), (report) => [report]),
      sheet('parts', createPartColumns(translate), ({ document }) => document.parts),
    ],
    reports,
  );
}
