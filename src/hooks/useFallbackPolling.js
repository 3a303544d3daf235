import { useIsOnline } from '../store/connectivityStore';
import { useConnectedSocket } from '../store/realtimeStore';

export const FALLBACK_POLL_INTERVAL_MS = 5000;

/** The `refetchInterval` of a query that the socket keeps live: it polls while only HTTP works. */
export function useFallbackPolling() {
  const socket = useConnectedSocket();
  const isOnline = useIsOnline();
  return isOnline && !socket ? FALLBACK_POLL_INTERVAL_MS : false;
}
