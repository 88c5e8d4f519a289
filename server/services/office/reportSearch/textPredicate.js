import { MAX_QUERY_TERM_LENGTH } from '../reportIndex/entries.js';

// A substring that occurs in at most this many reports is selective.
const MAX_SELECTIVE_MATCHES = 2000;
// For a substring that is not selective and expands to more terms than this, a scan is faster than the GIN index.
const MAX_COMMON_TERMS = 50;

const SELECT_MATCHING_TERMS = `
  SELECT term, report_count AS "reportCount" FROM search_terms
  WHERE company_id = $companyId AND term LIKE $pattern LIMIT ${MAX_SELECTIVE_MATCHES + 1}`;

const toLikePattern = (substring) => `%${substring.replace(/[\\%_]/g, '\\$&')}%`;

/**
 * Returns `{ sql, bind }` for entries whose text contains `queryTerm`. The substring is expanded to the company's whole
 * terms, which the GIN index can look up. Bind parameter names start with `bindName`.
 */
export async function buildTextPredicate(database, companyId, queryTerm, bindName) {
  const substring = [...queryTerm].slice(0, MAX_QUERY_TERM_LENGTH).join('');
  const rows = await database.select(SELECT_MATCHING_TERMS, { companyId, pattern: toLikePattern(substring) });
  const matchCount = rows.reduce((sum, { reportCount }) => sum + reportCount, 0);

  let sql = `strpos(search_text, $${bindName}) > 0`;
  if (matchCount <= MAX_SELECTIVE_MATCHES) {
    // The subquery hides the array from the planner, which overestimates many rare terms and would skip the GIN index.
    sql += ` AND string_to_array(search_text, ' ') && (SELECT $${bindName}Terms::text[])`;
  } else if (rows.length <= MAX_COMMON_TERMS) {
    sql += ` AND string_to_array(search_text, ' ') && $${bindName}Terms::text[]`;
  }
  return { sql, bind: { [bindName]: substring, [`${bindName}Terms`]: rows.map(({ term }) => term) } };
}
