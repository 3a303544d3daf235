import { useQuery } from '@tanstack/react-query';
import { UNREAD_COUNTS_KEY } from '../api/conversationCache';
import { getUnreadCounts } from '../api/conversations';
import { useFallbackPolling } from './useFallbackPolling';

const NO_UNREAD_COUNTS = { messageCount: 0, alertCount: 0 };

export function useUnreadCounts() {
  const { data } = useQuery({
    queryKey: UNREAD_COUNTS_KEY,
    queryFn: getUnreadCounts,
    refetchInterval: useFallbackPolling(),
  });
  return data ?? NO_UNREAD_COUNTS;
}
