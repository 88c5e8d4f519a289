const TERM_COUNTS = `
  SELECT term, count(*) AS report_count FROM report_index, string_to_table(search_text, ' ') AS term
  WHERE company_id = $companyId AND id = ANY($reportIds) GROUP BY term`;

const INCREMENT_TERMS = `
  INSERT INTO search_terms SELECT $companyId::uuid, term, report_count FROM (${TERM_COUNTS}) AS added
  ON CONFLICT (company_id, term) DO UPDATE SET report_count = search_terms.report_count + excluded.report_count`;

const DECREMENT_TERMS = `
  UPDATE search_terms SET report_count = search_terms.report_count - removed.report_count
  FROM (${TERM_COUNTS}) AS removed WHERE company_id = $companyId AND search_terms.term = removed.term
  RETURNING search_terms.term, search_terms.report_count AS "reportCount"`;

export const addSearchTerms = (query, reportIds) => query(INCREMENT_TERMS, { reportIds });

/** Terms are reference-counted: each is deleted with the last report that contains it. */
export async function removeSearchTerms(query, reportIds) {
  const rows = await query(DECREMENT_TERMS, { reportIds });
  const unusedTerms = rows.filter(({ reportCount }) => reportCount === 0).map(({ term }) => term);
  await query('DELETE FROM search_terms WHERE company_id = $companyId AND term = ANY($unusedTerms)', { unusedTerms });
}
