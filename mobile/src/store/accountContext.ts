import { createContext } from 'react';
import type { SignInResult, User } from '../api/generated/types.gen';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Account } from './openAccount';

export const SessionContext = createContext<SignInResult | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useSession(): SignInResult {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useCurrentUser(): User {
  return useSession().user;
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
