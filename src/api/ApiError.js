const GATEWAY_STATUSES = [502, 503, 504];

/**
 * The one error type of the API layer. `code` is an ErrorCode of the contract, `timeout` or
 * `network_unavailable`.
 */
export class ApiError extends Error {
  /** @param {{ code: string, message?: string, field?: string, reason?: string, retryAt?: number }} body */
  constructor({ code, message = code, field, reason, retryAt }, status) {
    super(message);
    this.name = 'ApiError';
    Object.assign(this, { code, field, reason, retryAt, status });
  }
}

function isTimeout({ code, config, response }) {
  if (code === 'ECONNABORTED' || code === 'ETIMEDOUT') return true;
  // React Native on Android reports an expired timeout as a plain network error.
  return !response && Date.now() - config.sentAt >= config.timeout;
}

/** @param {import('axios').AxiosError} axiosError */
export function createApiError(axiosError) {
  const { message, response } = axiosError;
  if (response?.data?.error?.code) return new ApiError(response.data.error, response.status);
  if (isTimeout(axiosError)) return new ApiError({ code: 'timeout', message });
  // A gateway status without an error body comes from a reverse proxy that cannot reach the server.
  if (!response || GATEWAY_STATUSES.includes(response.status)) {
    return new ApiError({ code: 'network_unavailable', message });
  }
  const fallbackCode = response.status === 413 ? 'payload_too_large' : 'internal_error';
  return new ApiError({ code: fallbackCode, message }, response.status);
}
