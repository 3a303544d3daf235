import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

/** Whether the server is reachable. The latest of a NetInfo event and a request's outcome wins. */
export const useConnectivityStore = create(() => ({ isOnline: true }));

export function useIsOnline() {
  return useConnectivityStore((state) => state.isOnline);
}

export function setIsOnline(isOnline) {
  useConnectivityStore.setState({ isOnline });
  onlineManager.setOnline(isOnline);
}
