import { hash } from 'node:crypto';
import { foldText, reportSearchText, versionOf } from '@fieldslip/rules';

export const MAX_QUERY_TERM_LENGTH = 100;

const OVERLONG_TERM = new RegExp(`\\S{${MAX_QUERY_TERM_LENGTH}}(?=(\\S{${MAX_QUERY_TERM_LENGTH}})\\S)`, 'gu');

/** A 128-bit hash of the folded texts, formatted as a UUID so that its column takes 16 bytes. */
const hashTexts = (...texts) =>
  hash('sha256', texts.map(foldText).join('\n')).replace(/(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');

/** Report numbers that look the same in print, such as Latin A1-7 and Greek Α1-7, have the same hash. */
export const hashReportNumber = (number) => hashTexts(number);

/** Identifies a customer who has no VAT number. Null for a blank `address`: a name alone identifies nobody. */
export const hashNameAndAddress = (name, address) => (foldText(address) ? hashTexts(name, address) : null);

/** The document's distinct terms. A term too long for an index key is split into overlapping substrings. */
function buildSearchText(document) {
  const terms = reportSearchText(document).replace(OVERLONG_TERM, '$&$1 ').split(' ');
  return [...new Set(terms)].join(' ');
}

const toIndexRow = ({ companyId, id, technicianId, receivedAt, document }) => ({
  company_id: companyId,
  id,
  technician_id: technicianId,
  received_at: receivedAt,
  visit_id: versionOf(document).visitId,
  revision: versionOf(document).revision,
  total_minutes: document.totalMinutes,
  signed_at: document.signedAt,
  needs_another_visit: document.needsAnotherVisit,
  arrival_at: document.arrivalAt,
  work_type: document.workType,
  number: document.number,
  number_hash: hashReportNumber(document.number),
  case_id: document.case.id,
  case_title: document.case.title,
  task_id: document.taskId,
  customer_name: document.customer.name,
  customer_vat: document.customer.vatNumber || null,
  name_address_hash: hashNameAndAddress(document.customer.name, document.customer.address),
  search_text: buildSearchText(document),
});

/** Inserts one entry per report. Returns each entry's `{ visitId, caseId, numberHash }`. */
export function insertEntries(query, reports) {
  const rows = reports.map(toIndexRow);
  const columns = Object.keys(rows[0]).join(', ');
  return query(
    `INSERT INTO report_index (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::report_index, $rows)
     RETURNING visit_id AS "visitId", case_id AS "caseId", number_hash AS "numberHash"`,
    { rows: JSON.stringify(rows) },
  );
}
