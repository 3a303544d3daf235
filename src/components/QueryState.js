import DetailSkeleton from './DetailSkeleton';
import ErrorState from './ErrorState';

// Cached data outlives a failed refetch, unless the server has withdrawn access to it.
const ACCESS_ERROR_CODES = ['not_found', 'forbidden', 'verification_required'];

/**
 * Renders `children(data)` once `query` has data, and its loading, error or offline state before.
 * `renderFrame` wraps those states, for a screen whose loaded view brings its own header. Without
 * `children` it renders only those states.
 */
export default function QueryState({
  query,
  skeleton = <DetailSkeleton />,
  renderFrame = (content) => content,
  children,
}) {
  const isAccessDenied = ACCESS_ERROR_CODES.includes(query.error?.code);
  if (children && query.data !== undefined && !isAccessDenied) return children(query.data);
  return renderFrame(
    query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton,
  );
}
