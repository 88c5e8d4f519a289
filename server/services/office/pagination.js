export const PAGE_SIZE = 50;

/**
 * Builds one page from a keyset query that fetched up to PAGE_SIZE + 1 rows, forward from the cursor `after` or
 * backward from the cursor `before`. `previousCursor` and `nextCursor` are undefined if there is no such page.
 */
export function buildPage(fetchedRows, { after, before }, encodeCursor) {
  const rows = fetchedRows.slice(0, PAGE_SIZE);
  if (rows.length === 0) return { rows };
  if (before) rows.reverse();

  const hasMoreRows = fetchedRows.length > PAGE_SIZE;
  const hasPreviousPage = before ? hasMoreRows : Boolean(after);
  const hasNextPage = before ? true : hasMoreRows;
  return {
    rows,
    previousCursor: hasPreviousPage ? encodeCursor(rows[0]) : undefined,
    nextCursor: hasNextPage ? encodeCursor(rows.at(-1)) : undefined,
  };
}
