import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False without a network, and also on a network that cannot reach the API. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
