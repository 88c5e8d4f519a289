/** A request that the API turns down, answered as `{ code, message }`. */
export class Refusal extends Error {
  constructor(statusCode, code, message, options) {
    super(message, options);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export const invalidField = (field, problem) => new Refusal(400, 'invalid', `${field}: ${problem}`);

export const tooLarge = (field, bytes) => new Refusal(413, 'tooLarge', `${field}: over the limit of ${bytes} bytes`);

export const notFound = (message) => new Refusal(404, 'notFound', message);

export const unauthorized = () =>
  new Refusal(401, 'unauthorized', 'The token is missing, unknown, revoked or of another company.');
