// $increment is 1 for added reports and -1 for removed ones. Returns the terms whose count has reached zero.
const UPDATE_TERM_COUNTS = `
  WITH updated AS (
    INSERT INTO search_terms
      SELECT $companyId::uuid, term, $increment * count(*) FROM report_index, string_to_table(search_text, ' ') AS term
      WHERE company_id = $companyId AND id = ANY($reportIds) GROUP BY term
    ON CONFLICT (company_id, term) DO UPDATE SET report_count = search_terms.report_count + excluded.report_count
    RETURNING term, report_count
  )
  SELECT term FROM updated WHERE report_count = 0`;

export const addSearchTerms = (query, reportIds) => query(UPDATE_TERM_COUNTS, { reportIds, increment: 1 });

/** Terms are reference-counted: each is deleted with the last report that contains it. */
export async function removeSearchTerms(query, reportIds) {
  const unusedTerms = (await query(UPDATE_TERM_COUNTS, { reportIds, increment: -1 })).map(({ term }) => term);
  await query('DELETE FROM search_terms WHERE company_id = $companyId AND term = ANY($unusedTerms)', { unusedTerms });
}
