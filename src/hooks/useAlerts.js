import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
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
 * Marks `alerts` as read while their screen is in view. Returns `isNew(alert)`, which stays true
 * for those alerts until the screen closes.
 */
export function useMarkAlertsRead(alerts = []) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [markedIds, setMarkedIds] = useState([]);
  const unreadAlerts = alerts.filter((alert) => !alert.isRead);
  const newestUnreadAt = unreadAlerts[0]?.createdAt;

  const { mutate } = useMutation({
    mutationFn: markAlertsRead,
    onMutate: () => setMarkedIds((ids) => [...ids, ...unreadAlerts.map((alert) => alert.id)]),
    onSuccess: () => invalidateResources('alerts', 'unread-counts'),
  });

  useEffect(() => {
    if (isFocused && isOnline && newestUnreadAt) mutate(newestUnreadAt);
  }, [isFocused, isOnline, newestUnreadAt, mutate]);

  return (alert) => !alert.isRead || markedIds.includes(alert.id);
}
