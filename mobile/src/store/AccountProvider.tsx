import { QueryClientProvider } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import type { SignInResult } from '../api/generated/types.gen';
import { deleteQueryCache } from '../api/queryCachePersistence';
import { useLoadedValue } from '../hooks/useLoadedValue';
import { useDependencies } from '../services/dependencies';
import { AccountContext, SessionContext } from './accountContext';
import { openAccount, type Account } from './openAccount';
import { useSessionStore } from './SessionProvider';

interface AccountProviderProps {
  session: SignInResult;
  children: ReactNode;
}

/** Mount it with the session's token as `key`, so that no state passes between sessions. */
export function AccountProvider({ session, children }: AccountProviderProps): ReactNode {
  const dependencies = useDependencies();
  const sessionStore = useSessionStore();

  function closeAccount(openedAccount: Account): void {
    openedAccount.close();
    if (sessionStore.getState().session) return;
    Promise.all([deleteQueryCache(dependencies), Image.clearDiskCache()]).catch(
      dependencies.crashReporter.reportError,
    );
  }

  const account = useLoadedValue(() => openAccount(dependencies, session), closeAccount);
  const isActive = session.user.accountState === 'active';

  useEffect(() => {
    if (isActive) void account?.uploadQueue.sendItems();
  }, [account, isActive]);

  if (!account) return null;
  return (
    <SessionContext value={session}>
      <AccountContext value={account}>
        <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
      </AccountContext>
    </SessionContext>
  );
}
