const ACCESS_ERROR_CODES = ['not_found', 'forbidden', 'verification_required'];

/** A query's cached data outlives a failed refetch, unless the server has withdrawn access to it. */
export function hasVisibleData({ data, error }) {
  return data !== undefined && !ACCESS_ERROR_CODES.includes(error?.code);
}
