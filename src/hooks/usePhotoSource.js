import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { useIsOnline } from '../store/connectivityStore';
import { useSessionStore } from '../store/sessionStore';

/**
 * The expo-image `source` of a photo on the server. A failed load is tried again whenever the
 * access token or the connectivity changes.
 */
export function usePhotoSource(url) {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const accessToken = useSessionStore((state) => state.session?.accessToken);
  const isOnline = useIsOnline();
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);
  const attemptKey = `${url} ${accessToken} ${isOnline}`;

  const source = useMemo(
    () => ({
      uri: apiUrl + url,
      // Glide's default cache key includes the headers, so a new token would miss the cache.
      cacheKey: url,
      headers: { Authorization: `Bearer ${accessToken}` },
    }),
    [apiUrl, url, accessToken],
  );

  const handleError = () => {
    setFailedAttemptKey(attemptKey);
    // An image error carries no status. If the token has expired, this request refreshes it.
    queryClient.invalidateQueries({ queryKey: ['profile'] }, { cancelRefetch: false });
  };

  return { source, hasFailed: failedAttemptKey === attemptKey, handleError };
}
