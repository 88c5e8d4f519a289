/** A failure that the user can act on. `code` is a locale key, and `values` fill its blanks. */
export default class AppError extends Error {
  constructor(code, { values, cause } = {}) {
    super(code, { cause });
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}
