import { onlineManager } from '@tanstack/react-query';
import { createContext, useEffect, useLayoutEffect, type ReactNode } from 'react';
import { configureApiClient } from '../api/configureApiClient';
import { monitorConnectivity } from '../api/monitorConnectivity';
import { useLoadedValue } from '../hooks/useLoadedValue';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useDependencies, type AppDependencies } from '../services/dependencies';
import { loadSessionStore, type SessionStore } from './sessionStore';

const SessionStoreContext = createContext<SessionStore | null>(null);

async function restoreSession(dependencies: AppDependencies): Promise<SessionStore> {
  const sessionStore = await loadSessionStore(dependencies);
  configureApiClient({
    apiOrigin: dependencies.apiOrigin,
    getToken: () => sessionStore.getState().session?.token,
    onSessionExpired: sessionStore.expireSession,
  });
  return sessionStore;
}

/** Renders its children once the stored session is loaded and the API client can use it. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const sessionStore = useLoadedValue(() => restoreSession(dependencies));

  useLayoutEffect(() => {
    if (sessionStore) return monitorConnectivity(dependencies.networkMonitor);
  }, [sessionStore, dependencies.networkMonitor]);

  useEffect(() => {
    void sessionStore?.revokeTokens();
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) void sessionStore?.revokeTokens();
    });
  }, [sessionStore]);

  return sessionStore && <SessionStoreContext value={sessionStore}>{children}</SessionStoreContext>;
}

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionStoreContext, 'SessionStoreContext');
}
