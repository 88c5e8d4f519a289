const SELECT_GAPS = `
  SELECT prefix, technician_id AS "technicianId", lower(gap) AS first, upper(gap) - 1 AS last
  FROM received_sequences, unnest(int4multirange(range_merge(sequences)) - sequences) AS gap
  WHERE company_id = $companyId ORDER BY upper(sequences) - upper(gap), prefix LIMIT $limit`;

const SELECT_PREFIXES = `
  SELECT technician_id AS "technicianId", array_agg(prefix ORDER BY length(prefix), prefix) AS prefixes
  FROM series WHERE company_id = $companyId GROUP BY technician_id`;

/** Reads a company's report number series. */
export function createNumbering({ database }) {
  return {
    /** Ranges of missing numbers between the lowest and highest received number of each series, latest first. */
    listGaps: (companyId, limit) => database.select(SELECT_GAPS, { companyId, limit }),

    /** Returns `{ [technicianId]: prefixes }`, oldest prefix first. */
    async listPrefixes(companyId) {
      const rows = await database.select(SELECT_PREFIXES, { companyId });
      return Object.fromEntries(rows.map(({ technicianId, prefixes }) => [technicianId, prefixes]));
    },
  };
}
