import { QueryCache, QueryClient } from '@tanstack/react-query';
import { showToast } from '../store/toastStore';

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** A screen keeps its cached data when a refetch fails. The offline banner covers a lost connection. */
function reportFailedRefetch(error, query) {
  const isServerFault = error.code === 'timeout' || error.status >= 500;
  if (isServerFault && query.isActive() && query.state.data !== undefined) {
    showToast("Couldn't refresh. Showing what was saved.", 'error');
  }
}

// `networkMode: 'always'` sends a request even when NetInfo reports offline, because NetInfo can be
// wrong, and makes it fail with an error that a screen can show instead of pausing.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: reportFailedRefetch }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      gcTime: CACHE_MAX_AGE_MS,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Refetches every query whose key starts with one of `resourceNames`, without waiting for it. */
export function invalidateResources(...resourceNames) {
  queryClient.invalidateQueries({
    predicate: (query) => resourceNames.includes(query.queryKey[0]),
  });
}
