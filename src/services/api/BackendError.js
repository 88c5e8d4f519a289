import AppError from '../../helpers/AppError.js';

const LONGEST_REASON = 300;
const KIND_OF_STATUS = {
  401: 'unauthorized',
  404: 'notFound',
  408: 'busy',
  409: 'conflict',
  413: 'tooLarge',
  429: 'busy',
  507: 'full',
};
const TEMPORARY_KINDS = ['noAddress', 'unreachable', 'malformed', 'busy', 'full'];

/** Why a call to the backend failed. `kind` is a key under `sync.problem` in the locales. */
export default class BackendError extends AppError {
  constructor(kind, { reason = '', cause } = {}) {
    super(`sync.problem.${kind}`, { values: { reason }, cause });
    this.kind = kind;
    this.reason = reason;
    this.isTemporary = TEMPORARY_KINDS.includes(kind);
  }

  /** `body` is the parsed reply, or undefined when it was no JSON. */
  static ofRefusal(status, body) {
    const reason = typeof body?.message === 'string' ? body.message.slice(0, LONGEST_REASON) : `HTTP ${status}`;
    // A proxy's own "not found" page says nothing about what the office holds.
    if (status === 404 && body === undefined) return new BackendError('refused', { reason });
    if (status < 400) return new BackendError('malformed', { reason });
    return new BackendError(KIND_OF_STATUS[status] ?? (status >= 500 ? 'busy' : 'refused'), { reason });
  }
}
