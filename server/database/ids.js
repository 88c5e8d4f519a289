const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** PostgreSQL throws on a malformed uuid, where a look-up should simply find nothing. */
export const isUuid = (value) => typeof value === 'string' && UUID.test(value);
