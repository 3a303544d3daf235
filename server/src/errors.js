const STATUS_BY_CODE = {
  validation_failed: 400,
  zip_not_found: 400,
  unauthenticated: 401,
  invalid_code: 401,
  verification_required: 403,
  forbidden: 403,
  not_found: 404,
  method_not_allowed: 405,
  pseudonym_taken: 409,
  profile_exists: 409,
  account_suspended: 409,
  application_changed: 409,
  limit_reached: 409,
  listing_removed: 409,
  listing_unavailable: 409,
  listing_under_contract: 409,
  own_listing: 409,
  member_blocked: 409,
  conversation_read_only: 409,
  stale_deal_status: 409,
  invalid_transition: 409,
  price_report_too_soon: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  storage_unavailable: 503,
};

const STORAGE_ERROR_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)|ENOSPC|EIO|EROFS|EDQUOT|EFBIG|EACCES)/;

/** A failure that the client is told about, over HTTP or in a socket acknowledgement. */
export class ApiError extends Error {
  /** @param {{ field?: string, reason?: string, retryAt?: number, cause?: Error }} details */
  constructor(code, message, { cause, ...details } = {}) {
    super(message, { cause });
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.details = details;
  }

  toBody() {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

/** @param {string} [reason] A `ValidationReason` of openapi.yaml. */
export function createValidationError(field, message, reason) {
  return new ApiError('validation_failed', message, { field, reason });
}

export function createNotFoundError(resourceName, id) {
  return new ApiError('not_found', `${resourceName} (${id}) does not exist`);
}

/** Converts anything thrown into an ApiError that reveals no internals, and logs server faults. */
export function reportError(logger, error) {
  const apiError = error instanceof ApiError ? error : wrapUnexpectedError(error);
  if (apiError.status >= 500) logger.error({ err: apiError.cause ?? apiError }, apiError.code);
  return apiError;
}

function wrapUnexpectedError(cause) {
  return STORAGE_ERROR_CODE.test(cause.code)
    ? new ApiError('storage_unavailable', `Storage failed (${cause.code})`, { cause })
    : new ApiError('internal_error', 'The server failed to handle the request', { cause });
}
