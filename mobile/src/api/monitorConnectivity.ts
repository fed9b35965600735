import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../services/network/NetworkMonitor';
import { getReadiness } from './generated/sdk.gen';

const PROBE_INTERVAL_MS = 10_000;

/**
 * Feeds TanStack Query's online and focus states. Every API response or failure also sets the
 * online state, so a probe is needed only while offline. Returns the function that stops it.
 */
export function monitorConnectivity(networkMonitor: NetworkMonitor): () => void {
  let hasNetwork = true;

  function probeServer(): void {
    if (hasNetwork && focusManager.isFocused() && !onlineManager.isOnline()) {
      void getReadiness({ throwOnError: false, timeout: PROBE_INTERVAL_MS });
    }
  }

  onlineManager.setOnline(true);
  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
  const unsubscribeNetwork = networkMonitor.subscribe((isConnected) => {
    hasNetwork = isConnected;
    if (isConnected) probeServer();
    else onlineManager.setOnline(false);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    probeServer();
  });

  return () => {
    clearInterval(probeTimer);
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
}
