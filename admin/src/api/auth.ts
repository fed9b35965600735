import { getFailureCode } from '@mohir-usta/common/apiErrors';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { ADMINISTRATOR_QUERY_KEY, clearSession } from './createQueryClient';
import { adminGetCurrentAdministrator, adminLogin, adminLogout } from './generated/sdk.gen';
import type { AdminLoginInput, CurrentAdministrator } from './generated/types.gen';
import { useAction, type Action } from './useAction';

async function findCurrentAdministrator(): Promise<CurrentAdministrator | null> {
  try {
    return (await adminGetCurrentAdministrator()).data;
  } catch (error) {
    if (getFailureCode(error) === 'unauthenticated') return null;
    throw error;
  }
}

/** `data` is null without a session. */
export function useCurrentAdministrator(): UseQueryResult<CurrentAdministrator | null> {
  return useQuery({ queryKey: ADMINISTRATOR_QUERY_KEY, queryFn: findCurrentAdministrator });
}

export function useSignIn(): Action<AdminLoginInput> {
  return useAction((body: AdminLoginInput) => adminLogin({ body }));
}

export function useSignOut(): Action<void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => adminLogout(),
    onSuccess: () => clearSession(queryClient),
  });
}
