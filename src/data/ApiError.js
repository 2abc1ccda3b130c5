/** A failed request. Without an answer from the API, `status` is 0 and `code` is `network`. */
export class ApiError extends Error {
  constructor({ status, code, message, details = null }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

const TRANSIENT_STATUSES = [0, 401, 408, 429];

/** Tells whether the same request can succeed later. */
export function isTransientError(error) {
  return TRANSIENT_STATUSES.includes(error.status) || error.status >= 500;
}
