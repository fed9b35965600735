import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AccountProvider } from '../store/AccountProvider';
import { useSessionStore } from '../store/SessionProvider';
import { AppNavigator } from './AppNavigator';
import { AuthNavigator } from './AuthNavigator';

export function RootNavigator(): ReactNode {
  const session = useStore(useSessionStore(), (state) => state.session);
  return (
    <>
      <StatusBar style="dark" />
      {session ? (
        <AccountProvider key={session.token} session={session}>
          <AppNavigator />
        </AccountProvider>
      ) : (
        <AuthNavigator />
      )}
    </>
  );
}
