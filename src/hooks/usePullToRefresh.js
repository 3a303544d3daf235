import { useState } from 'react';

/** Returns RefreshControl props whose spinner shows for a pull only, not a background refetch. */
export function usePullToRefresh(refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };

  return { refreshing: isRefreshing, onRefresh: handleRefresh };
}
