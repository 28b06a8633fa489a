import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onlineStore } from '@/services/connectivity';
import { probeConnection } from '@/services/system';
import { useStoreValue } from './use-store-value';

const OFFLINE_PROBE_INTERVAL_MS = 5000;

/** Keeps `onlineStore` and the query client's online and focus states current. Mount it once. */
export function useConnectivityMonitor(): void {
  const isOnline = useStoreValue(onlineStore);

  useEffect(() => {
    const networkSubscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected === false) onlineStore.setValue(false);
      else if (!onlineStore.getValue()) probeConnection();
    });
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  }, []);

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    if (isOnline) return;
    // The phone's network state can stay wrong, so only a reply proves that the connection is back.
    const timer = setInterval(probeConnection, OFFLINE_PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline]);
}
