import { hasVisibleData } from '../utils/hasVisibleData';
import DetailSkeleton from './DetailSkeleton';
import ErrorState from './ErrorState';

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
  if (children && hasVisibleData(query)) return children(query.data);
  return renderFrame(
    query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton,
  );
}
