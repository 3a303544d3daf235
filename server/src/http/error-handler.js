import { ApiError, reportError } from '../errors.js';
import { SECOND_MS } from '../time.js';

// The statuses that the body parser, the router and the contract validator raise.
const CODE_BY_STATUS = {
  400: 'validation_failed',
  401: 'unauthenticated',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function convertMiddlewareError(error) {
  const code = CODE_BY_STATUS[error.status];
  if (error instanceof ApiError || !code) return error;
  const field = error.errors?.[0]?.path.match(/^\/(?:body|query|params|headers)\/([^/]+)/)?.[1];
  return new ApiError(code, error.message, { field });
}

export function createErrorHandler({ logger, clock }) {
  return (error, request, response, next) => {
    const apiError = reportError(logger, request.accessError ?? convertMiddlewareError(error));
    if (response.headersSent) return next(apiError);

    const { retryAt } = apiError.details;
    if (retryAt) response.set('Retry-After', Math.ceil((retryAt - clock.now()) / SECOND_MS));
    return response.status(apiError.status).json(apiError.toBody());
  };
}
