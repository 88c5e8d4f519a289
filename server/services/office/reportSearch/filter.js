import { searchWords } from '@fieldslip/rules';
import { buildTextPredicate } from './textPredicate.js';

/** Each predicate binds the filter value of the same name. */
const VALUE_PREDICATES = {
  technician: 'technician_id = $technician',
  workType: 'work_type = $workType',
  from: 'arrival_at >= $from',
  to: `arrival_at < $to || 'T24'`,
  report: 'id = $report',
  maxEntryId: 'entry_id <= $maxEntryId',
  afterEntryId: 'entry_id > $afterEntryId',
};

// A replaced entry whose first replacement was indexed after $maxEntryId.
const REPLACED_AFTER_SNAPSHOT = `state = 'replaced'
  AND visit_id IN (
    SELECT visit_id FROM report_index WHERE company_id = $companyId AND entry_id > $maxEntryId AND state <> 'replaced')
  AND NOT EXISTS (
    SELECT FROM report_index AS newer
    WHERE newer.company_id = $companyId AND newer.visit_id = report_index.visit_id AND newer.entry_id <= $maxEntryId
      AND (newer.revision, newer.signed_at, newer.id)
        > (report_index.revision, report_index.signed_at, report_index.id))`;

const STATE_BEFORE_REPLACEMENT = `CASE WHEN invoiced_at IS NOT NULL THEN 'invoiced' ELSE (
  SELECT state FROM report_index AS latest
  WHERE latest.company_id = $companyId AND latest.visit_id = report_index.visit_id AND latest.state <> 'replaced') END`;

/** Applies the SQL `comparison` to an entry's state, ignoring corrections indexed after `filter.maxEntryId`. */
export const buildStatePredicate = (filter, comparison) =>
  filter.maxEntryId
    ? `(state ${comparison} OR ${REPLACED_AFTER_SNAPSHOT} AND ${STATE_BEFORE_REPLACEMENT} ${comparison})`
    : `state ${comparison}`;

/** The predicate for each value of the `only` filter. */
const SUBSET_PREDICATES = {
  duplicates: 'has_duplicate_number',
  // A task that was created after the report and is done is the follow-up, even if its report has not been uploaded.
  followUps: `needs_follow_up AND NOT EXISTS (
    SELECT FROM tasks WHERE tasks.company_id = report_index.company_id AND tasks.case_id = report_index.case_id
      AND (status = 'open' OR status = 'done' AND created_at > received_at))`,
};

/** Translates a report filter to SQL on `report_index`. Lists, exports and invoicing all use it. */
export function createReportFilter({ database, customers }) {
  /**
   * Returns `{ sql, bind }` for a WHERE clause. `filter.customer` is the id of any report of that customer, and
   * `filter.maxEntryId` excludes reports indexed after a page was rendered.
   */
  async function buildWhereClause(companyId, filter) {
    const predicates = ['company_id = $companyId'];
    const bind = { ...filter, companyId };

    for (const [name, predicate] of Object.entries(VALUE_PREDICATES)) {
      if (filter[name]) predicates.push(predicate);
    }
    if (filter.invoicing) predicates.push(buildStatePredicate(filter, '= $invoicing'));
    if (filter.only) predicates.push(SUBSET_PREDICATES[filter.only]);
    if (filter.customer) {
      predicates.push('id = ANY($customerReportIds)');
      bind.customerReportIds = (await customers.findByReport(companyId, filter.customer))?.reportIds ?? [];
    }
    for (const [index, queryTerm] of searchWords(filter.q ?? '').entries()) {
      const predicate = await buildTextPredicate(database, companyId, queryTerm, `text${index}`);
      predicates.push(predicate.sql);
      Object.assign(bind, predicate.bind);
    }
    return { sql: predicates.join(' AND '), bind };
  }

  return { buildWhereClause };
}
