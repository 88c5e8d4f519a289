export const text = { type: 'string' };
export const textOrNull = { type: ['string', 'null'] };

export const objectOf = (required, optional) => ({
  type: 'object',
  required: Object.keys(required),
  properties: { ...required, ...optional },
});

export const refusal = (description) => ({ description, ...objectOf({ code: text, message: text }) });

export const companyParams = objectOf({ companyId: text });

/** The schema of a route that takes a technician's token. */
export const withToken = (schema) => ({
  tags: ['With a token'],
  security: [{ portalToken: [] }],
  ...schema,
  response: {
    ...schema.response,
    401: refusal('The token is missing, unknown, revoked or of another company'),
    429: refusal('Too many requests with this token'),
  },
});

export const withoutToken = (schema) => ({ tags: ['Public'], ...schema });
