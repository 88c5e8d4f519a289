// Each statement recomputes a column for whole groups of entries, so the result is independent of upload order.

// Versions are ranked as `versionOf` in rules/ specifies. An erased correction still replaces earlier revisions.
const UPDATE_STATES = `
  UPDATE report_index SET state = computed.state
  FROM (
    SELECT id, CASE
      WHEN state = 'replaced'
        OR row_number() OVER (visit ORDER BY revision DESC, signed_at DESC, id DESC) > 1
        OR revision < (
          SELECT max(revision) FROM erased_reports WHERE company_id = $companyId AND visit_id = version.visit_id)
        THEN 'replaced'
      WHEN invoiced_at IS NOT NULL THEN 'invoiced'
      WHEN bool_or(invoiced_at IS NOT NULL OR has_erased_invoiced_version) OVER visit THEN 'changed'
      ELSE 'open' END AS state
    FROM report_index AS version WHERE company_id = $companyId AND visit_id = ANY($visitIds)
    WINDOW visit AS (PARTITION BY visit_id)
  ) AS computed
  WHERE company_id = $companyId AND report_index.id = computed.id AND report_index.state <> computed.state`;

const UPDATE_FOLLOW_UP_FLAGS = `
  UPDATE report_index SET needs_follow_up = computed.flag
  FROM (
    SELECT id, needs_another_visit AND state <> 'replaced' AND row_number() OVER latest_first = 1 AS flag
    FROM report_index WHERE company_id = $companyId AND case_id = ANY($caseIds)
    WINDOW latest_first AS (
      PARTITION BY case_id ORDER BY state = 'replaced', arrival_at::timestamptz DESC, signed_at DESC, entry_id DESC)
  ) AS computed
  WHERE company_id = $companyId AND report_index.id = computed.id AND needs_follow_up <> computed.flag`;

const UPDATE_DUPLICATE_FLAGS = `
  UPDATE report_index SET has_duplicate_number = computed.flag
  FROM (
    SELECT id, count(*) OVER (PARTITION BY number_hash) > 1 AS flag
    FROM report_index WHERE company_id = $companyId AND number_hash = ANY($numberHashes)
  ) AS computed
  WHERE company_id = $companyId AND report_index.id = computed.id AND has_duplicate_number <> computed.flag`;

/** Recomputes `state` for every version of the visits in `entries`. */
export const updateStates = (query, entries) =>
  query(UPDATE_STATES, { visitIds: entries.map(({ visitId }) => visitId) });

/** Recomputes `needs_follow_up` for the cases in `entries`. It reads `state`, so call `updateStates` first. */
export const updateFollowUpFlags = (query, entries) =>
  query(UPDATE_FOLLOW_UP_FLAGS, { caseIds: entries.map(({ caseId }) => caseId) });

/** Recomputes `has_duplicate_number` for the report numbers in `entries`. */
export const updateDuplicateFlags = (query, entries) =>
  query(UPDATE_DUPLICATE_FLAGS, { numberHashes: entries.map(({ numberHash }) => numberHash) });
