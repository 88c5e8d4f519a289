// Each query recomputes a column for whole groups of entries, so the result is independent of upload order.

// Versions are ranked as `versionOf` in rules/ specifies. An erased correction still replaces earlier revisions.
const SELECT_STATES = `
  SELECT id, state AS stored, CASE
    WHEN state = 'replaced'
      OR row_number() OVER (visit ORDER BY revision DESC, signed_at DESC, id DESC) > 1
      OR revision < (
        SELECT max(revision) FROM erased_reports WHERE company_id = $companyId AND visit_id = version.visit_id)
      THEN 'replaced'
    WHEN invoiced_at IS NOT NULL THEN 'invoiced'
    WHEN bool_or(invoiced_at IS NOT NULL) OVER visit
      OR EXISTS (SELECT FROM erased_invoiced_visits WHERE company_id = $companyId AND visit_id = version.visit_id)
      THEN 'changed'
    ELSE 'open' END AS computed
  FROM report_index AS version WHERE company_id = $companyId AND visit_id = ANY($visitIds)
  WINDOW visit AS (PARTITION BY visit_id)`;

const SELECT_FOLLOW_UP_FLAGS = `
  SELECT id, needs_follow_up AS stored,
    needs_another_visit AND state <> 'replaced' AND row_number() OVER latest_first = 1 AS computed
  FROM report_index WHERE company_id = $companyId AND case_id = ANY($caseIds)
  WINDOW latest_first AS (
    PARTITION BY case_id ORDER BY state = 'replaced', arrival_at::timestamptz DESC, signed_at DESC, entry_id DESC)`;

const SELECT_DUPLICATE_FLAGS = `
  SELECT id, has_duplicate_number AS stored, count(*) OVER (PARTITION BY number_hash) > 1 AS computed
  FROM report_index WHERE company_id = $companyId AND number_hash = ANY($numberHashes)`;

// Not a single UPDATE … FROM: for a company without planner statistics, that join runs in quadratic time.
async function updateColumn(query, column, selectSql, bind) {
  const changes = await query(
    `SELECT computed, array_agg(id) AS ids FROM (${selectSql}) AS entry WHERE computed <> stored GROUP BY computed`,
    bind,
  );
  for (const change of changes) {
    await query(
      `UPDATE report_index SET ${column} = $computed WHERE company_id = $companyId AND id = ANY($ids)`,
      change,
    );
  }
}

/** Recomputes `state` for every version of the visits in `entries`. */
export const updateStates = (query, entries) =>
  updateColumn(query, 'state', SELECT_STATES, { visitIds: entries.map(({ visitId }) => visitId) });

/** Recomputes `needs_follow_up` for the cases in `entries`. It reads `state`, so call `updateStates` first. */
export const updateFollowUpFlags = (query, entries) =>
  updateColumn(query, 'needs_follow_up', SELECT_FOLLOW_UP_FLAGS, { caseIds: entries.map(({ caseId }) => caseId) });

/** Recomputes `has_duplicate_number` for the report numbers in `entries`. */
export const updateDuplicateFlags = (query, entries) =>
  updateColumn(query, 'has_duplicate_number', SELECT_DUPLICATE_FLAGS, {
    numberHashes: entries.map(({ numberHash }) => numberHash),
  });
