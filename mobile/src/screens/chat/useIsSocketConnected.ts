import { useCallback, useSyncExternalStore } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccount } from '../../store/accountContext';

/** Also false offline, when a half-open socket still reports that it is connected. */
export function useIsSocketConnected(): boolean {
  const { socket } = useAccount();
  const isOnline = useIsOnline();
  const subscribeToSocket = useCallback(
    (listener: () => void) => {
      socket.on('connect', listener).on('disconnect', listener);
      return () => socket.off('connect', listener).off('disconnect', listener);
    },
    [socket],
  );
  return useSyncExternalStore(subscribeToSocket, () => socket.connected) && isOnline;
}
