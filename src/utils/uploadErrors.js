import { getErrorMessage, MESSAGES_BY_REASON } from './errorMessages';

const UPLOAD_MESSAGES_BY_CODE = {
  timeout: 'The upload took too long. Check your signal and try again.',
  payload_too_large: MESSAGES_BY_REASON.too_many_pixels,
};
const FILE_REFUSAL_STATUSES = [400, 413, 415];

export function getUploadErrorMessage(error) {
  return UPLOAD_MESSAGES_BY_CODE[error.code] ?? getErrorMessage(error);
}

/** The server refused the file itself, so sending it again cannot succeed. */
export function isFileRefused(error) {
  return FILE_REFUSAL_STATUSES.includes(error.status);
}
