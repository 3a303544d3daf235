import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { getHistory, getHistoryKey } from '../api/conversationCache';
import { listMessages } from '../api/conversations';
import { showErrorToast } from '../store/toastStore';
import {
  addNewestPage,
  addOlderPage,
  EMPTY_HISTORY,
  hasOlderMessages,
  resetToNewestPage,
} from '../utils/messageHistory';
import { useFallbackPolling } from './useFallbackPolling';

/**
 * A thread's history: the newest page is a query, which socket events extend, and older pages load
 * on request. Each response is merged into the cache as it stands on arrival, so that an event
 * received during the request is kept. `history` is undefined during the first request.
 */
export function useMessageHistory({ id: conversationId, lastMessage }) {
  const queryClient = useQueryClient();
  const queryKey = getHistoryKey(conversationId);
  const isFirstRequestRef = useRef(true);

  const query = useQuery({
    queryKey,
    queryFn: async () => {
      // Dropping the pages of earlier visits bounds the size of the persisted cache.
      const mergePage = isFirstRequestRef.current ? resetToNewestPage : addNewestPage;
      isFirstRequestRef.current = false;
      const page = await listMessages(conversationId);
      return mergePage(getHistory(conversationId), page);
    },
    refetchInterval: useFallbackPolling(),
  });

  const olderPageRequest = useMutation({
    mutationFn: (cursor) => listMessages(conversationId, cursor),
    onSuccess: (page, cursor) => {
      queryClient.setQueryData(queryKey, (history) =>
        history?.olderCursor === cursor ? addOlderPage(history, page) : undefined,
      );
    },
    onError: showErrorToast,
  });

  // The chat list supplies the last message of a thread that was never opened on this phone.
  const fallbackHistory = lastMessage
    ? { ...EMPTY_HISTORY, messages: [lastMessage] }
    : EMPTY_HISTORY;
  const history = query.data ?? (query.isFetched ? fallbackHistory : undefined);
  const hasOlder = Boolean(history) && hasOlderMessages(history);
  // Without a cursor, only the newest page's response can supply one.
  const isLoadingOlder = history?.olderCursor ? olderPageRequest.isPending : query.isFetching;

  const loadOlder = () => {
    if (!hasOlder || isLoadingOlder) return;
    if (history.olderCursor) olderPageRequest.mutate(history.olderCursor);
    else query.refetch();
  };

  return { query, history, hasOlder, isLoadingOlder, loadOlder };
}
