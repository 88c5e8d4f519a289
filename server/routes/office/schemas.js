import { WORK_TYPES } from '@fieldslip/rules';

// These JSON schemas validate a request's structure. Yup schemas validate the values that users enter.

export const objectSchema = (properties, required = []) => ({
  type: 'object',
  additionalProperties: false,
  properties,
  required,
});

const allowBlank = (schema) => ({ anyOf: [{ const: '' }, schema] });

export const STRING = { type: 'string' };
export const UUID = { type: 'string', format: 'uuid', maxLength: 36 };
const DATE = { type: 'string', format: 'date' };

/** A Buffer, or the empty string that some clients send when no file is selected. */
export const FILE = allowBlank({ type: 'object' });

/** A redirect target: a path on this origin, never another site. */
export const LOCAL_URL = { type: 'string', pattern: '^/([a-z?][!-~]*)?$' };

export const optionalEnum = (values) => ({ type: 'string', enum: ['', ...values] });

export const stringProperties = (...names) => Object.fromEntries(names.map((name) => [name, STRING]));

export const cursorProperties = (pattern) => ({ after: { ...STRING, pattern }, before: { ...STRING, pattern } });

export const NO_INPUT = { querystring: objectSchema({}) };
export const ID_PARAM = { params: objectSchema({ id: UUID }) };
export const FOLLOW_UP_SCHEMA = {
  ...ID_PARAM,
  querystring: objectSchema({ returnTo: { ...LOCAL_URL, default: '/office' } }),
};

export const COMPANY_FIELDS = {
  ...stringProperties('name', 'vatNumber', 'address', 'phone', 'email', 'timeZone', 'encodedLogo', 'removeLogo'),
  logo: FILE,
};

export const REPORT_FILTER = {
  q: { type: 'string', maxLength: 500 },
  from: allowBlank(DATE),
  to: allowBlank(DATE),
  technician: allowBlank(UUID),
  workType: optionalEnum(WORK_TYPES),
  invoicing: optionalEnum(['open', 'invoiced', 'changed']),
  only: optionalEnum(['followUps', 'duplicates']),
  customer: UUID,
  report: UUID,
};

/** A filter limited to the reports that were indexed when its page was rendered. */
export const SNAPSHOT_FILTER = {
  ...REPORT_FILTER,
  maxEntryId: { type: 'integer', minimum: 1, maximum: Number.MAX_SAFE_INTEGER },
};
