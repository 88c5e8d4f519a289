export const omitBlankValues = (values) => Object.fromEntries(Object.entries(values).filter(([, value]) => value));

/** Appends a query string to `path`. Later objects in `queries` override earlier ones; blank values are omitted. */
export function buildUrl(path, ...queries) {
  const query = new URLSearchParams(omitBlankValues(Object.assign({}, ...queries)));
  return query.size > 0 ? `${path}?${query}` : path;
}
