import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { probeServer } from '../api/client';
import { setIsOnline, useIsOnline } from '../store/connectivityStore';

export const PROBE_INTERVAL_MS = 3000;

// Only `isConnected` is read. By default, NetInfo on iOS also polls a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Follows NetInfo and the app's foreground state, and polls the server while it is unreachable. */
export function useConnectivityMonitor() {
  const isOnline = useIsOnline();

  useEffect(
    () => NetInfo.addEventListener(({ isConnected }) => setIsOnline(isConnected !== false)),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isOnline) return undefined;
    const intervalId = setInterval(() => {
      if (focusManager.isFocused()) probeServer();
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isOnline]);
}
