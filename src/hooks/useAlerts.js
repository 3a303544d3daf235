import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { listAlerts, markAlertsRead } from '../api/alerts';
import { invalidateResources } from '../api/queryClient';
import { useIsOnline } from '../store/connectivityStore';
import { usePagedQuery } from './usePagedQuery';
import { useUnreadCounts } from './useUnreadCounts';

export function useAlerts() {
  return usePagedQuery({ queryKey: ['alerts'], fetchPage: listAlerts });
}

export function useUnreadAlertCount() {
  return useUnreadCounts().alertCount;
}

/**
 * Marks `alerts` as read while their screen is in view. The list is not refetched, so the member
 * can still tell which ones are new.
 */
export function useMarkAlertsRead(alerts) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const newestUnreadAt = alerts?.find((alert) => !alert.isRead)?.createdAt;
  const { mutate } = useMutation({
    mutationFn: markAlertsRead,
    onSuccess: () => invalidateResources('unread-counts'),
  });

  useEffect(() => {
    if (isFocused && isOnline && newestUnreadAt) mutate(newestUnreadAt);
  }, [isFocused, isOnline, newestUnreadAt, mutate]);
}
