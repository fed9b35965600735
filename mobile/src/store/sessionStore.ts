import { getFailureCode } from '@mohir-usta/common/apiErrors';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { createAuthorizationHeader } from '../api/configureApiClient';
import { logout } from '../api/generated/sdk.gen';
import type { SignInResult, User } from '../api/generated/types.gen';
import type { AppDependencies } from '../services/dependencies';
import { loadPersistedStore } from './persistedStore';

interface SessionState {
  /** Includes the last known user, so that a cold start needs no network. */
  session: SignInResult | null;
  /** The phone of a session that the server ended, to explain and prefill the next sign-in. */
  expiredPhone: string | null;
  /** Tokens of sign-outs that have not reached the server yet. */
  unrevokedTokens: string[];
}

export interface SessionStore extends StoreApi<SessionState> {
  startSession(session: SignInResult): void;
  updateUser(user: User): void;
  expireSession(): void;
  signOut(): void;
  revokeTokens(): Promise<void>;
}

export async function loadSessionStore({
  storage,
  crashReporter,
}: AppDependencies): Promise<SessionStore> {
  const persistedStore = await loadPersistedStore<SessionState>(storage, {
    key: 'session',
    version: 1,
    initialState: { session: null, expiredPhone: null, unrevokedTokens: [] },
  });
  // Memory changes first here: a full disk must block neither signing in nor signing out.
  const store = createStore(() => persistedStore.getState());
  store.subscribe(
    (state) => void persistedStore.saveState(() => state).catch(crashReporter.reportError),
  );

  async function revokeTokens(): Promise<void> {
    for (const token of store.getState().unrevokedTokens) {
      try {
        await logout({ headers: { Authorization: createAuthorizationHeader(token) } });
      } catch (error) {
        // 401 means that the session is already revoked. Otherwise the next reconnect retries.
        if (getFailureCode(error) !== 'unauthenticated') return;
      }
      store.setState(({ unrevokedTokens }) => ({
        unrevokedTokens: unrevokedTokens.filter((other) => other !== token),
      }));
    }
  }

  return {
    ...store,
    revokeTokens,
    startSession: (session) => store.setState({ session, expiredPhone: null }),
    expireSession: () =>
      store.setState(({ session }) => ({
        session: null,
        expiredPhone: session?.user.phone ?? null,
      })),
    updateUser(user) {
      const { session } = store.getState();
      if (session?.user.id === user.id)
        store.setState({ session: replaceEqualDeep(session, { ...session, user }) });
    },
    signOut() {
      const { session, unrevokedTokens } = store.getState();
      store.setState({
        session: null,
        expiredPhone: null,
        unrevokedTokens: session ? [...unrevokedTokens, session.token] : unrevokedTokens,
      });
      void revokeTokens();
    },
  };
}
