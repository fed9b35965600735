import { useEffect } from 'react';
import { useAccount, useCurrentUser } from '../store/accountContext';
import { NOTIFICATIONS_QUERY_KEY } from './notifications';
import { refreshQueries } from './refreshQueries';
import {
  ASSIGNED_REQUESTS_QUERY_KEY,
  OPEN_REQUESTS_QUERY_KEY,
  SERVICE_REQUESTS_QUERY_KEY,
} from './serviceRequestCache';

/** Keeps the cache current for the changes that show no banner. */
export function useLiveUpdates(): void {
  const { socket, queryClient } = useAccount();
  const isActive = useCurrentUser().accountState === 'active';

  useEffect(() => {
    // A block releases the taken requests, and the account can no longer refetch them.
    if (!isActive) queryClient.removeQueries({ queryKey: SERVICE_REQUESTS_QUERY_KEY });
  }, [isActive, queryClient]);

  useEffect(() => {
    let wasDisconnected = false;

    function recordDisconnection(): void {
      wasDisconnected = true;
    }

    /** The server does not replay the events that it emitted meanwhile. */
    function refreshAfterReconnection(): void {
      if (wasDisconnected) void queryClient.invalidateQueries();
    }

    function refreshOpenRequests(): void {
      void refreshQueries(queryClient, OPEN_REQUESTS_QUERY_KEY);
      void refreshQueries(queryClient, NOTIFICATIONS_QUERY_KEY);
    }

    function refreshAssignedRequests(): void {
      void refreshQueries(queryClient, ASSIGNED_REQUESTS_QUERY_KEY);
    }

    const listeners = [
      ['disconnect', recordDisconnection],
      ['connect_error', recordDisconnection],
      ['connect', refreshAfterReconnection],
      ['open-requests:changed', refreshOpenRequests],
      ['assigned-requests:changed', refreshAssignedRequests],
    ] as const;
    for (const [eventName, listener] of listeners) socket.on(eventName, listener);
    return () => listeners.forEach(([eventName, listener]) => socket.off(eventName, listener));
  }, [socket, queryClient]);
}
